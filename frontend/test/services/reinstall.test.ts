import { afterEach, expect, test, vi } from 'vitest';
import device from '../released/device.json';
import { createEscortPhone } from './support/escortPhone';

const { session } = device.read;

/** A phone with no signal, as release 0.1.0 left it. */
async function releasedPhone(os = 'ios') {
  const phone = await createEscortPhone({ url: 'http://localhost' }, session, { os });
  phone.signal = false;
  phone.disk = new Map(Object.entries(device.disk));
  phone.keychain = new Map(Object.entries(device.keychain));
  return phone;
}

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
});

test('a reinstall on iOS starts signed out and stays so, and the next sign-in lasts', async () => {
  const phone = await releasedPhone();
  phone.disk.clear();
  await phone.launch('background');
  expect(await Promise.all([phone.app.restoreSession(), phone.app.restoreSession()])).toEqual([null, null]);
  expect(phone.keychain.has('session')).toBe(false);

  await phone.launch('active');
  expect(await phone.app.restoreSession()).toBeNull();
  await phone.app.saveSession(session);
  await phone.launch('active');
  expect(await phone.app.restoreSession()).toMatchObject(session);
});

test('an upgrade stays signed in, even if it had stored nothing but its format', async () => {
  const phone = await releasedPhone();
  phone.disk = new Map([['format', device.disk.format]]);
  await phone.launch('active');
  expect(await phone.app.restoreSession()).toMatchObject(session);
});

test('a launch before the first unlock is not taken for a reinstall', async () => {
  const phone = await releasedPhone();
  phone.unlockedOnce = false;
  await phone.launch('background');
  await expect(phone.app.restoreSession()).rejects.toThrow();
  phone.unlockedOnce = true;
  expect(await phone.app.restoreSession()).toMatchObject(session);
});

test('nor are records that cannot be read while the keychain can', async () => {
  const phone = await releasedPhone();
  await phone.launch('background');
  vi.spyOn(phone.disk, 'keys').mockImplementationOnce(() => {
    throw new Error('Failed to read storage file.');
  });
  await phone.app.restoreSession().catch(() => {});
  expect(await phone.app.restoreSession()).toMatchObject(session);
  expect(phone.keychain.has('session')).toBe(true);
});

test('Android, whose keystore goes with the app, stays signed in if it loses its records', async () => {
  const phone = await releasedPhone('android');
  phone.disk.clear();
  await phone.launch('active');
  expect(await phone.app.restoreSession()).toMatchObject(session);
});
