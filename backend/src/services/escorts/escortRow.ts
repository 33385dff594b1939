import { deskRank } from '@campus/domain/rules/escortDeskOrder';
import { nextDueAt, type Alarm, type EscortState, type TrailPoint } from '@campus/domain/rules/escortState';
import { DAY } from '@campus/domain/rules/time';
import type { EscortRow } from '../../database/tables';
import type { Context } from '../context';

/** The columns that are set at the start and that no event changes. */
type FixedColumn =
  'id' | 'orgId' | 'userId' | 'clientId' | 'destLat' | 'destLon' | 'destName' | 'expectedMinutes' | 'startedAt';

export function lastPointOf({ lastPoint }: EscortRow): TrailPoint | null {
  return lastPoint === null ? null : (JSON.parse(lastPoint) as TrailPoint);
}

function alarmOf(row: EscortRow): Alarm | null {
  if (row.alarmReason === null || row.alarmRaisedAt === null) return null;
  return {
    reason: row.alarmReason,
    raisedAt: row.alarmRaisedAt,
    escalateAt: row.escalateAt,
    acknowledged: row.acknowledgedAt === null ? null : { at: row.acknowledgedAt, by: row.acknowledgedById },
    walkerSafeAt: row.walkerSafeAt,
    closedAt: row.closedAt,
    note: row.note,
  };
}

export function rowToState(row: EscortRow): EscortState {
  return {
    status: row.status,
    deadline: row.deadline,
    endedAt: row.endedAt,
    heardAt: row.heardAt,
    signalLost: row.signalLost === 1,
    lastPoint: lastPointOf(row),
    alarm: alarmOf(row),
    helpPresses: JSON.parse(row.helpPresses) as number[],
    safePressedAt: row.safePressedAt,
  };
}

/** The columns that hold a state, and those derived from it for the desk's list and the jobs to search by. */
export function stateToRow(state: EscortState, settings: Context['settings']): Omit<EscortRow, FixedColumn> {
  const { alarm, endedAt, lastPoint } = state;
  return {
    status: state.status,
    deadline: state.deadline,
    endedAt,
    heardAt: state.heardAt,
    signalLost: state.signalLost ? 1 : 0,
    lastPoint: lastPoint && JSON.stringify(lastPoint),
    alarmReason: alarm?.reason ?? null,
    alarmRaisedAt: alarm?.raisedAt ?? null,
    escalateAt: alarm?.escalateAt ?? null,
    acknowledgedAt: alarm?.acknowledged?.at ?? null,
    acknowledgedById: alarm?.acknowledged?.by ?? null,
    walkerSafeAt: alarm?.walkerSafeAt ?? null,
    closedAt: alarm?.closedAt ?? null,
    note: alarm?.note ?? null,
    helpPresses: JSON.stringify(state.helpPresses),
    safePressedAt: state.safePressedAt,
    watchRank: deskRank(state),
    dueAt: nextDueAt(state),
    trailDiscardAt: endedAt !== null && !alarm ? endedAt + settings.TRAIL_RETENTION_DAYS * DAY : null,
  };
}
