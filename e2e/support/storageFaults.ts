import type { Page } from '@playwright/test';

type Fault = 'full' | 'lost' | 'unreadable' | 'unopenable' | null;

/** Lets a test break the page's IndexedDB, from its next load on. `fault` is how that load finds it. */
export async function withBreakableStorage(page: Page, fault: Fault = null) {
  await page.addInitScript(`{
    const state = (window.storageFaults = { fault: ${JSON.stringify(fault)}, connections: new Set() });
    const guard = (type, method, faults, name) => {
      const real = type.prototype[method];
      type.prototype[method] = function (...args) {
        if (type === IDBDatabase) state.connections.add(this);
        if (faults.includes(state.fault)) throw new DOMException('Storage failed', name);
        return real.apply(this, args);
      };
    };
    guard(IDBFactory, 'open', ['lost', 'unopenable'], 'UnknownError');
    guard(IDBDatabase, 'transaction', ['lost'], 'InvalidStateError');
    guard(IDBObjectStore, 'put', ['full'], 'QuotaExceededError');
    guard(IDBObjectStore, 'get', ['unreadable'], 'UnknownError');
  }`);
  await page.reload();
  return {
    set: (next: Fault) => page.evaluate(`storageFaults.fault = ${JSON.stringify(next)}`),
    /** As Safari does: with no event. */
    close: () => page.evaluate('storageFaults.connections.forEach((connection) => connection.close())'),
  };
}

export async function forbidStorage(page: Page, how: 'missing' | 'throwing') {
  await page.addInitScript(`{
    const denied = () => new DOMException('Access is denied', 'SecurityError');
    if (${how === 'missing'}) delete window.indexedDB;
    else IDBFactory.prototype.open = () => { throw denied(); };
    LockManager.prototype.request = () => Promise.reject(denied());
  }`);
  await page.reload();
}
