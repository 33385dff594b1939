import { expect, it, vi } from 'vitest';
import { queuedReportSchema } from '@/services/outbox/item';
import { upgradeStorage } from '@/services/storage/format';
import { accountRecords, eraseAccountRecords } from '@/services/storage/records';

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
