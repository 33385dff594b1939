import { expect, it, vi } from 'vitest';
import { queuedReportSchema } from '@/services/outbox/item';
import { cacheOn } from '@/services/storage/cacheOn';
import { NotSaved, StoreUnavailable } from '@/services/storage/failures';
import { upgradeStorage } from '@/services/storage/format';
import { accountRecords, eraseAccountRecords } from '@/services/storage/records';
import { isOnlyInMemory, unsaved } from '@/services/storage/unsaved';
import { withMemory } from '@/services/storage/withMemory';

function storeWith(entries) {
  const disk = new Map(Object.entries(entries));
  return {
    disk,
    get: async (key) => disk.get(key) ?? null,
    set: async (key, value) => void disk.set(key, value),
    remove: async (key) => void disk.delete(key),
    keys: async () => [...disk.keys()],
  };
}

// As format 1 stores it. Every later release must open this.
const FORMAT_1_REPORT =
  '{"clientId":"0b0e7b0e-1c1f-4c59-9a51-6f1d3c1a2b3c","orgId":"o","categoryId":"c","categoryName":"Medical","destination":"security","text":"Someone is hurt","anonymous":true,"location":{"lat":49.2,"lon":-123.2,"accuracyM":12,"source":"gps","at":1799222400000},"locationNote":"floor 2","locationOff":false,"failures":2,"retryAt":1799222435000,"refusal":null,"writtenAt":1799222400000,"photos":[{"failures":0,"retryAt":0,"refusal":null,"name":"p","fileRef":null,"attached":false}],"wantsFixUntil":0,"delivered":null}';

const outboxIn = (store, userId) => accountRecords(store, userId, 'outbox', queuedReportSchema);

it('opens a report queued in format 1, whole, beside a damaged record that it leaves on disk', async () => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const store = storeWith({ format: '1', 'account/u/outbox/a': FORMAT_1_REPORT, 'account/u/outbox/b': '{"clie' });
  await upgradeStorage(store);
  expect(await outboxIn(store, 'u').all()).toEqual([JSON.parse(FORMAT_1_REPORT)]);
  expect(store.disk.has('account/u/outbox/b')).toBe(true);
});

it('runs each migration once, and resumes after one that was cut short', async () => {
  const store = storeWith({ format: '1' });
  const [first, second] = [vi.fn(), vi.fn().mockRejectedValueOnce(new Error('killed'))];
  await expect(upgradeStorage(store, [first, second])).rejects.toThrow('killed');
  await upgradeStorage(store, [first, second]);
  expect([first.mock.calls.length, second.mock.calls.length, store.disk.get('format')]).toEqual([1, 2, '3']);
});

it('refuses data from a newer release and leaves it alone', async () => {
  const store = storeWith({ format: '99' });
  await expect(upgradeStorage(store)).rejects.toThrow('newer version');
  expect(store.disk.get('format')).toBe('99');
});

it('keeps accounts apart', async () => {
  const store = storeWith({ 'account/u/outbox/a': FORMAT_1_REPORT, 'account/u2/outbox/a': FORMAT_1_REPORT });
  await eraseAccountRecords(store, 'u');
  expect([(await outboxIn(store, 'u').all()).length, (await outboxIn(store, 'u2').all()).length]).toEqual([0, 1]);
});

function breakable(entries) {
  const { disk, ...calls } = storeWith(entries);
  const timers = [];
  const device = {
    disk,
    error: null,
    async mend() {
      device.error = null;
      timers.splice(0).forEach((run) => run());
      await new Promise((resolve) => setImmediate(resolve));
    },
  };
  const failing = Object.entries(calls).map(([name, call]) => [
    name,
    (...args) => (device.error ? Promise.reject(device.error) : call(...args)),
  ]);
  const after = (_, run) => timers.push(run);
  return { device, store: withMemory(Object.fromEntries(failing), { assumeMissing: 'ifLikely', after }) };
}

it('goes on from memory while the disk fails, says what is not saved, and writes it when the disk is back', async () => {
  const { device, store } = breakable({ 'r/kept': '1', 'r/changed': '1', 'r/removed': '1' });
  await Promise.all((await store.keys()).map(store.get));
  device.error = new Error('closed');
  for (const change of [
    () => store.set('r/new', '2'),
    () => store.set('r/changed', '2'),
    () => store.remove('r/removed'),
  ])
    await expect(change()).rejects.toBeInstanceOf(NotSaved);
  const expected = { 'r/kept': '1', 'r/changed': '2', 'r/new': '2' };
  expect(await store.keys()).toEqual(Object.keys(expected));
  expect(await Promise.all(Object.keys(expected).map(store.get))).toEqual(Object.values(expected));
  const lost = () => ['kept', 'changed', 'new'].filter((id) => isOnlyInMemory(unsaved.getState(), [id]));
  expect(lost()).toEqual(['new']);

  await device.mend();
  expect([Object.fromEntries(device.disk), lost()]).toEqual([expected, []]);
});

it('never takes a failed read for an empty store', async () => {
  const { device, store } = breakable({ queue: 'report' });
  device.error = new Error('unreadable');
  await expect(store.keys()).rejects.toThrow('unreadable');
  await expect(store.get('queue')).rejects.toThrow('unreadable');
});

it('starts empty on a store that will not open, and overwrites nothing that it turns out to hold', async () => {
  const { device, store } = breakable({ changed: 'old', removed: 'old' });
  device.error = new StoreUnavailable(null);
  expect(await Promise.all(['changed', 'removed', 'new'].map(store.get))).toEqual([null, null, null]);
  await Promise.allSettled([store.set('changed', 'new'), store.remove('removed'), store.set('new', 'new')]);
  await device.mend();
  expect(Object.fromEntries(device.disk)).toEqual({ changed: 'old', removed: 'old', new: 'new' });
  expect(await store.get('changed')).toBe('new');
});

it('gives a slow read of the cache what was stored meanwhile', async () => {
  const cache = cacheOn(storeWith({}));
  const [read] = await Promise.all([cache.get('places'), cache.set('places', 'downloaded')]);
  expect(read).toBe('downloaded');
});
