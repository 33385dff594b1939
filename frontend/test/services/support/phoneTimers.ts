import { vi } from 'vitest';

/** The server shares this process, and keeps its own timers. */
const APP_CODE = /frontend\/src|@tanstack|(socket|engine)\.io-client/;

/** Android runs no JavaScript timer in the background: those that fall due wait for the app's return. */
export function installTimers(isFrozen: () => boolean) {
  const owed = new Map();
  let process = 0;

  for (const name of ['setTimeout', 'setInterval'] as const) {
    const real = globalThis[name];
    vi.stubGlobal(name, (run, ms, ...args) => {
      if (!APP_CODE.test(new Error().stack.split('\n')[2])) return real(run, ms, ...args);
      const owner = process;
      const timer = real(() => {
        if (owner !== process) clearInterval(timer);
        else if (isFrozen()) owed.set(timer, () => run(...args));
        else run(...args);
      }, ms);
      return timer;
    });
  }
  for (const name of ['clearTimeout', 'clearInterval'] as const) {
    const real = globalThis[name];
    vi.stubGlobal(name, (timer) => (owed.delete(timer), real(timer)));
  }

  return {
    thaw() {
      for (const [timer, run] of owed) if (owed.delete(timer)) run();
    },
    /** Timers die with their process. */
    kill() {
      process++;
      owed.clear();
    },
  };
}
