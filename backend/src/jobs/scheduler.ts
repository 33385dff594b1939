import type { Context } from '../services/context';

export interface Job {
  name: string;
  everyMs: number;
  /** Does one batch of what is due, and says whether more may be waiting. Safe on several servers at once. */
  run(context: Context): Promise<boolean>;
}

export interface Scheduler {
  /** Runs every job, in order, until nothing is due. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** Each job polls by itself, so a slow mail server never delays an alarm. */
export function startScheduler(context: Context, jobs: readonly Job[]): Scheduler {
  let stopped = false;

  const lanes = jobs.map((job) => {
    let current = Promise.resolve();
    let timer: NodeJS.Timeout | undefined;
    let failing = false;
    const drain = async (): Promise<void> => {
      try {
        // SQLite answers without yielding, so requests get their turn between batches.
        while (!stopped && (await job.run(context))) await new Promise(setImmediate);
        failing = false;
      } catch (err) {
        if (!failing) context.log.error({ err, job: job.name }, 'job failed and will be retried');
        failing = true;
      }
    };
    const run = (): Promise<void> => (current = current.then(drain));
    const poll = async (): Promise<void> => {
      await run();
      if (!stopped) timer = setTimeout(() => void poll(), job.everyMs);
    };
    void poll();
    return { run, finish: () => current.then(() => clearTimeout(timer)) };
  });

  return {
    async runDue() {
      for (const lane of lanes) await lane.run();
    },
    async stop() {
      stopped = true;
      await Promise.all(lanes.map((lane) => lane.finish()));
    },
  };
}
