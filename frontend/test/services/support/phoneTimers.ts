import { vi } from 'vitest';

/** The server shares this process, and keeps its own timers. */
const APP_CODE = /frontend\/src|@tanstack|(socket|engine)\.io-client/;

/** Android runs no JavaScript timer in the background: those that fall due wait for the app's return. */
export function installTimers(isFrozen: () => boolean) {
  const owed = new Map();
  const pending = new Map();
  let process = 0;

  for (const name of ['setTimeout', 'setInterval'] as const) {
    const real = globalThis[name];
    vi.stubGlobal(name, (run, ms, ...args) => {
      const caller = new Error().stack.split('\n')[2];
      if (!APP_CODE.test(caller)) return real(run, ms, ...args);
      const owner = process;
      const fire = () => {
        pending.delete(timer);
        if (owner !== process) clearInterval(timer);
        else if (isFrozen()) owed.set(timer, () => run(...args));
        else run(...args);
      };
      const timer = real(fire, ms);
      // The socket's heartbeat goes by the server's timers, which cannot be hurried.
      if (name === 'setTimeout' && !caller.includes('.io-client')) pending.set(timer, { at: Date.now() + ms, fire });
      return timer;
    });
  }
  for (const name of ['clearTimeout', 'clearInterval'] as const) {
    const real = globalThis[name];
    vi.stubGlobal(name, (timer) => (owed.delete(timer), pending.delete(timer), real(timer)));
  }

  return {
    thaw() {
      for (const [timer, run] of owed) if (owed.delete(timer)) run();
    },
    /** For when the test has moved the clock. */
    runDue() {
      for (const [timer, { at, fire }] of [...pending]) {
        if (at > Date.now() || !pending.has(timer)) continue;
        clearTimeout(timer);
        fire();
      }
    },
    /** Timers die with their process. */
    kill() {
      process++;
      owed.clear();
    },
  };
}
