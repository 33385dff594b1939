import { Refusal } from '@campus/domain/contract/errors';
import { escortTransition, type EscortEffect, type EscortEvent } from '@campus/domain/rules/escortTransition';
import type { Db, EscortRow } from '../../database/tables';
import { findEscort, insertPoints, lockEscort, saveEscort, type NamedEscort } from '../../repository/escorts';
import { queueMail } from '../../repository/mailQueue';
import type { Context } from '../context';
import { found } from '../organizations/access';
import { announceEscort } from './announceEscort';
import { rowToState, stateToRow } from './escortRow';

/** Gives the event once the escort is locked, so that what it checks or looks up still holds at the save. */
export type EventSource = (escort: EscortRow, tx: Db) => EscortEvent | Promise<EscortEvent>;

async function carryOut(context: Context, tx: Db, escort: EscortRow, effect: EscortEffect, now: number): Promise<void> {
  const { id, orgId } = escort;
  switch (effect.type) {
    case 'storePoints':
      return insertPoints(
        tx,
        effect.points.map((point) => ({ ...point, escortId: id })),
      );
    case 'mailStaff':
      if (context.mailer) await queueMail(tx, 'alarm', { id, orgId }, now);
  }
}

/** Runs an event through the escort's rules, one at a time across all servers, then saves and announces the outcome. */
export async function applyEscortEvent(context: Context, id: string, eventFor: EventSource): Promise<NamedEscort> {
  const { escort, announcements } = await context.db.transaction().execute(async (tx) => {
    await lockEscort(tx, id);
    const row = found(await findEscort(tx, id));
    const event = await eventFor(row, tx);
    const now = context.clock.now();
    const before = rowToState(row);
    const outcome = escortTransition(before, event, now);
    if ('refusal' in outcome) throw new Refusal(outcome.refusal.code, outcome.refusal.message);

    const { state, effects, announcements } = outcome;
    for (const effect of effects) await carryOut(context, tx, row, effect, now);
    // A tick always saves, since a stale due time would bring the job back to this escort for ever.
    if (state === before && event.type !== 'tick') return { escort: row, announcements };
    await saveEscort(tx, id, stateToRow(state, context.settings));
    return { escort: found(await findEscort(tx, id)), announcements };
  });
  announceEscort(context, escort, announcements);
  return escort;
}
