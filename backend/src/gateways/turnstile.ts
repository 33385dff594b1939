import type { Server } from 'node:http';

/** In the order in which they are let through. */
const LANES = ['socket', 'catchUp'] as const;
const PER_TURN = 16;
const LONGEST_PAUSE_MS = 50;

/** Resolves when work that can wait may go ahead. */
export type Turnstile = (lane: (typeof LANES)[number]) => Promise<void>;

/**
 * Node accepts one connection for each turn of its event loop. When a whole campus reconnects, turns grow long and
 * a call for Help stands in the kernel's queue behind thousands of phones. So work that can wait is let through a
 * little at a time, and hardly at all while connections are still coming in.
 */
export function createTurnstile(server: Server): Turnstile {
  const waiting = { socket: [] as (() => void)[], catchUp: [] as (() => void)[] };
  const foremost = (): (() => void)[] | undefined =>
    LANES.map((lane) => waiting[lane]).find(({ length }) => length > 0);
  let accepting = false;
  let openedAt = 0;
  server.on('connection', () => (accepting = true));

  function turn(): void {
    const overdue = performance.now() - openedAt > LONGEST_PAUSE_MS;
    if (overdue) openedAt = performance.now();
    // Now and then every lane moves, so that none can be starved.
    const moving = overdue ? Object.values(waiting) : accepting ? [] : [foremost() ?? []];
    for (const lane of moving) for (const proceed of lane.splice(0, PER_TURN)) proceed();
    accepting = false;
    if (foremost()) setImmediate(turn);
  }

  return (lane) =>
    new Promise((proceed) => {
      if (!foremost()) setImmediate(turn);
      waiting[lane].push(proceed);
    });
}
