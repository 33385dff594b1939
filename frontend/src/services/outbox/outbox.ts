import { retryDelayMs } from '@campus/domain/rules/delivery';
import type { Report, ReportDetail } from '@campus/domain/schemas/report';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { inBackground } from '@/utils/inBackground';
import { createSignal, type Signal, type Unsubscribe } from '@/utils/signal';
import { goOnUnsaved } from '../storage/failures';
import { accountRecords } from '../storage/records';
import type { Exclusive, KeyValueStore } from '../storage/types';
import {
  discarded,
  dueNow,
  isFinished,
  nextDueAt,
  nextStep,
  queued,
  queuedReportSchema,
  withDelivery,
  type QueuedReport,
  type WrittenReport,
} from './item';
import { takeStep, type StepContext, type Outcome } from './steps';

interface OutboxSetup extends StepContext {
  store: KeyValueStore;
  exclusive: Exclusive;
  after: (ms: number, run: () => void) => Unsubscribe;
  /** Stores the server's copy, before the queue lets go of its own. */
  keepReceipt?: (report: ReportDetail) => Promise<void>;
}

export interface Outbox {
  userId: string;
  /** Newest first. Undefined until read from disk. */
  items: StoreApi<QueuedReport[] | undefined>;
  /** From 0 to 1, by photo name, while uploading. */
  progress: StoreApi<Partial<Record<string, number>>>;
  /** Report ids by `clientId`, for what was delivered since launch. */
  deliveredAs: StoreApi<Partial<Record<string, string>>>;
  onConfirmed: Signal<ReportDetail>['listen'];
  /** Resolves once the report is on disk, or in memory if the disk fails, before any request. A repeated `clientId` adds nothing. */
  add: (report: WrittenReport) => Promise<void>;
  /** Changes an item, or with null removes it and its photos, and goes on sending. */
  change: (clientId: string, change: Outcome['change']) => Promise<void>;
  /** Gives up a report that the server has not confirmed. */
  discard: (clientId: string) => Promise<void>;
  /** Takes the server's copy of a report as its confirmation, for when the reply to Send was lost. */
  markDelivered: (report: Report) => Promise<void>;
  /** Reads one of the user's reports, and marks it delivered if the queue is waiting to hear of it. */
  recognize: (reportId: string) => Promise<void>;
  /** Takes an item out of the queue and leaves its photos, for a draft that now holds them. */
  release: (clientId: string) => Promise<void>;
  /** Tries everything at once, whatever the back-off. Resolves when nothing more is due. */
  sendNow: () => Promise<void>;
  stop: () => void;
}

/** Gives the item as it stands on disk when its turn comes. */
type Start = () => Promise<QueuedReport | null>;

/** The name of the timer that reads the queue again after a failed read. */
const WHOLE_QUEUE = 'all';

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
      all.filter((item) => !item.discarded).sort((a, b) => b.writtenAt - a.writtenAt),
      true,
    );
  const reload = (): Promise<QueuedReport[]> =>
    inTurn(async () => {
      const all = await records.all();
      publish(all);
      return all;
    });

  function write(
    clientId: string,
    change: (item: QueuedReport | null) => QueuedReport | null,
    read = records.get,
  ): Promise<QueuedReport | null> {
    return inTurn(async () => {
      const before = await read(clientId);
      const changed = change(before);
      const after = changed && isFinished(changed, now()) ? null : changed;
      if (changed?.delivered) deliveredAs.setState({ [clientId]: changed.delivered.reportId });
      if (after !== before) await (after ? records.set(clientId, after) : records.remove(clientId)).catch(goOnUnsaved);

      const others = (items.getState() ?? (await records.all().catch(() => []))).filter(
        (item) => item.clientId !== clientId,
      );
      publish(after ? [...others, after] : others);
      for (const { name } of before?.photos ?? []) {
        if (!after?.photos.some((photo) => photo.name === name)) inBackground(setup.photos.remove(name));
      }
      return after;
    });
  }

  function wakeIn(name: string, ms: number, wake = () => advance(name)): void {
    timers.get(name)?.();
    timers.delete(name);
    if (!stopped && ms < Infinity)
      timers.set(
        name,
        setup.after(Math.max(0, ms), () => inBackground(wake())),
      );
  }

  async function confirm(report: ReportDetail): Promise<void> {
    confirmed.emit(report);
    await setup.keepReceipt?.(report);
  }

  async function takeDueSteps(clientId: string, start: Start): Promise<number> {
    let item = await start();
    for (let step; item && !stopped && (step = nextStep(item, now()));) {
      const name = step.kind === 'upload' ? step.photo.name : undefined;
      const report = (fraction?: number): void => void (name && progress.setState({ [name]: fraction }));
      report(0);
      const outcome: Outcome = await takeStep(item, step, setup, report);
      if (outcome.report) await confirm(outcome.report);
      item = await write(clientId, (current) => current && outcome.change(current));
      report(undefined);
    }
    return item ? nextDueAt(item, now()) - now() : Infinity;
  }

  /** Each report has its own line, so that a slow or refused one holds back no other. */
  function advance(clientId: string, start: Start = () => write(clientId, (item) => item)): Promise<void> {
    return exclusive(`sending/${clientId}`, async () => {
      // Only a read can fail here. The item is then still on disk, as it was.
      wakeIn(clientId, await takeDueSteps(clientId, start).catch(() => retryDelayMs(2)));
    });
  }

  async function change(clientId: string, how: Outcome['change']): Promise<void> {
    await write(clientId, (item) => item && how(item));
    inBackground(advance(clientId));
  }

  const markDelivered = (report: Report): Promise<void> =>
    change(report.clientId, (item) => (item.delivered ? item : withDelivery(item, report)));

  async function sendNow(): Promise<void> {
    const all = await reload().catch(() => {
      wakeIn(WHOLE_QUEUE, retryDelayMs(1), sendNow);
      return items.getState() ?? [];
    });
    await Promise.all(
      all.map(({ clientId }) => advance(clientId, () => write(clientId, (item) => item && dueNow(item)))),
    );
  }

  return {
    userId: setup.userId,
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
            // The id is new, so a disk that cannot be read has nothing under it.
            const read: typeof records.get = (id) => records.get(id).catch(() => null);
            const storing = write(clientId, (existing) => existing ?? queued(report, now()), read);
            storing.then(() => resolve(), reject);
            return storing;
          };
          advance(clientId, store).catch(reject);
        });
      added.set(clientId, adding);
      adding.catch(() => added.delete(clientId));
      return adding;
    },

    change,
    discard: (clientId) => change(clientId, discarded),
    markDelivered,

    recognize: async (id) => {
      const report = await setup.api('getReport', { asUser: setup.userId, params: { id } });
      if (!items.getState()?.some(({ clientId, delivered }) => clientId === report.clientId && !delivered)) return;
      await confirm(report);
      await markDelivered(report);
    },

    release: async (clientId) => {
      await inTurn(() => records.remove(clientId).catch(goOnUnsaved));
      await reload();
    },

    sendNow,

    stop: () => {
      stopped = true;
      timers.forEach((cancel) => cancel());
    },
  };
}
