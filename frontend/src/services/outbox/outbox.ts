import { retryDelayMs } from '@campus/domain/rules/delivery';
import type { ReportDetail } from '@campus/domain/schemas/report';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import { createSignal, type Signal, type Unsubscribe } from '@/utils/signal';
import { accountRecords } from '../storage/records';
import type { Exclusive, KeyValueStore } from '../storage/types';
import {
  dueNow,
  isFinished,
  nextDueAt,
  nextStep,
  queued,
  queuedReportSchema,
  type QueuedReport,
  type WrittenReport,
} from './item';
import { takeStep, type StepContext, type Outcome } from './steps';

interface OutboxSetup extends StepContext {
  store: KeyValueStore;
  exclusive: Exclusive;
  after: (ms: number, run: () => void) => Unsubscribe;
}

export interface Outbox {
  /** Newest first. Undefined until read from disk. */
  items: StoreApi<QueuedReport[] | undefined>;
  /** From 0 to 1, by photo name, while uploading. */
  progress: StoreApi<Partial<Record<string, number>>>;
  /** Report ids by `clientId`, for what was delivered since launch. */
  deliveredAs: StoreApi<Partial<Record<string, string>>>;
  onConfirmed: Signal<ReportDetail>['listen'];
  /** Resolves once the report is on disk, before any request. A repeated `clientId` adds nothing. */
  add: (report: WrittenReport) => Promise<void>;
  /** Changes an item, or with null discards it and its photos, and goes on sending. */
  change: (clientId: string, change: Outcome['change']) => Promise<void>;
  /** Takes an item out of the queue and leaves its photos, for a draft that now holds them. */
  release: (clientId: string) => Promise<void>;
  /** Tries everything at once, whatever the back-off. Resolves when nothing more is due. */
  sendNow: () => Promise<void>;
  stop: () => void;
}

/** Gives the item as it stands on disk when its turn comes. */
type Start = () => Promise<QueuedReport | null>;

/** One account's queue. The disk is the truth: other tabs and background tasks work on it too. */
export function createOutbox(setup: OutboxSetup): Outbox {
  const { exclusive, now } = setup;
  const records = accountRecords(setup.store, setup.userId, 'outbox', queuedReportSchema);
  const items = createStore<QueuedReport[] | undefined>(() => undefined);
  const progress: Outbox['progress'] = createStore(() => ({}));
  const deliveredAs: Outbox['deliveredAs'] = createStore(() => ({}));
  const confirmed = createSignal<ReportDetail>();
  const timers = new Map<string, Unsubscribe>();
  const added = new Map<string, Promise<void>>();
  let stopped = false;

  const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> => exclusive(`outbox/${setup.userId}`, work);
  const publish = (all: QueuedReport[]): void =>
    items.setState(
      all.sort((a, b) => b.writtenAt - a.writtenAt),
      true,
    );
  const reload = (): Promise<void> => inTurn(async () => publish(await records.all()));

  function write(
    clientId: string,
    change: (item: QueuedReport | null) => QueuedReport | null,
  ): Promise<QueuedReport | null> {
    return inTurn(async () => {
      const before = await records.get(clientId);
      const changed = change(before);
      const after = changed && isFinished(changed, now()) ? null : changed;
      if (changed?.delivered) deliveredAs.setState({ [clientId]: changed.delivered.reportId });
      if (after !== before) await (after ? records.set(clientId, after) : records.remove(clientId));

      const others = (items.getState() ?? (await records.all())).filter((item) => item.clientId !== clientId);
      publish(after ? [...others, after] : others);
      for (const { name } of before?.photos ?? []) {
        if (!after?.photos.some((photo) => photo.name === name)) inBackground(setup.photos.remove(name));
      }
      return after;
    });
  }

  function wakeIn(clientId: string, ms: number): void {
    timers.get(clientId)?.();
    timers.delete(clientId);
    if (!stopped && ms < Infinity)
      timers.set(
        clientId,
        setup.after(Math.max(0, ms), () => inBackground(advance(clientId))),
      );
  }

  async function takeDueSteps(clientId: string, start: Start): Promise<number> {
    let item = await start();
    for (let step; item && !stopped && (step = nextStep(item, now()));) {
      const name = step.kind === 'upload' ? step.photo.name : undefined;
      const report = (fraction?: number): void => void (name && progress.setState({ [name]: fraction }));
      report(0);
      const outcome: Outcome = await takeStep(item, step, setup, report);
      if (outcome.report) confirmed.emit(outcome.report);
      item = await write(clientId, (current) => current && outcome.change(current));
      report(undefined);
    }
    return item ? nextDueAt(item, now()) - now() : Infinity;
  }

  /** Each report has its own line, so that a slow or refused one holds back no other. */
  function advance(clientId: string, start: Start = () => write(clientId, (item) => item)): Promise<void> {
    return exclusive(`sending/${clientId}`, async () => {
      // Only storage can fail here. The item is then still on disk, as it was.
      wakeIn(clientId, await takeDueSteps(clientId, start).catch(() => retryDelayMs(2)));
    });
  }

  return {
    items,
    progress,
    deliveredAs,
    onConfirmed: confirmed.listen,

    add: (report) => {
      const { clientId } = report;
      // Stored within its sending turn, so that the request follows with no second trip to the disk.
      const adding =
        added.get(clientId) ??
        new Promise<void>((resolve, reject) => {
          const store: Start = () => {
            const storing = write(clientId, (existing) => existing ?? queued(report, now()));
            storing.then(() => resolve(), reject);
            return storing;
          };
          advance(clientId, store).catch(reject);
        });
      added.set(clientId, adding);
      adding.catch(() => added.delete(clientId));
      return adding;
    },

    change: async (clientId, change) => {
      await write(clientId, (item) => item && change(item));
      inBackground(advance(clientId));
    },

    release: async (clientId) => {
      await inTurn(() => records.remove(clientId));
      await reload();
    },

    sendNow: async () => {
      await reload();
      await Promise.all(
        (items.getState() ?? []).map(({ clientId }) =>
          advance(clientId, () => write(clientId, (item) => item && dueNow(item))),
        ),
      );
    },

    stop: () => {
      stopped = true;
      timers.forEach((cancel) => cancel());
    },
  };
}
