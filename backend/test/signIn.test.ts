import { DAY, MINUTE } from '@campus/domain/rules/time';
import { expect, test } from 'vitest';
import { createCampus, uniqueEmail } from './support/campus';
import { serverForFile } from './support/serverForFile';
import { startWalk } from './support/walks';

const server = await serverForFile();

async function askForCode(email = uniqueEmail()) {
  expect(await server.signedOut.request('requestCode', { body: { email } })).toMatchObject({
    status: 204,
    body: undefined,
  });
  const code = server.codeFor(email);
  const verify = async (guess: string) =>
    (await server.signedOut.request('verifyCode', { body: { email, code: guess } })).status;
  return { email, code, right: () => verify(code), wrong: () => verify(code === '000000' ? '000001' : '000000') };
}

const times = <T>(count: number, act: () => Promise<T>) => Promise.all(Array.from({ length: count }, act));

test('a code lasts ten minutes', async () => {
  const [early, late] = [await askForCode(), await askForCode()];
  await server.advance(9 * MINUTE);
  expect(await early.right()).toBe(200);
  await server.advance(MINUTE);
  expect(await late.right()).toBe(400);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries at once, the right code gives %i', async (tries, status) => {
  const { right, wrong } = await askForCode();
  expect(await times(tries, wrong)).toEqual(Array(tries).fill(400));
  expect(await right()).toBe(status);
});

test('a code works once, also when sent several times at once', async () => {
  const { right } = await askForCode();
  expect((await times(4, right)).sort()).toEqual([200, 400, 400, 400]);
  expect(await right()).toBe(400);
});

test('new codes do not give endless tries, and other addresses are not held up', async () => {
  const email = uniqueEmail();
  for (let round = 0; round < 4; round++) await times(5, (await askForCode(email)).wrong);
  expect(await (await askForCode(email)).right()).toBe(429);
  expect(await (await askForCode()).right()).toBe(200);
});

test('an address is one account whatever its case and outer spaces', async () => {
  const email = uniqueEmail();
  const { user } = await server.signIn(email);
  expect(user).toMatchObject({ email, named: false });
  expect((await server.signIn(` ${email.toUpperCase()} `)).user).toEqual(user);
});

test('codes and tokens are neither stored nor logged as they are', async () => {
  const { token, user } = await server.signIn(uniqueEmail());
  const { email, code } = await askForCode();
  const rows = [
    await server.db.selectFrom('sessions').select('id').where('userId', '=', user.id).executeTakeFirstOrThrow(),
    await server.db.selectFrom('sign_in_codes').select('codeHash').where('email', '=', email).executeTakeFirstOrThrow(),
  ];
  for (const secret of [token, code]) expect(JSON.stringify(rows)).not.toContain(secret);
  expect(server.logs.join()).not.toContain(token);
});

test('a session slides with use, and ends after 90 days without', async () => {
  const [busy, idle] = [await server.signIn(uniqueEmail()), await server.signIn(uniqueEmail())];
  await server.advance(89 * DAY);
  await busy.call('getMe');
  await server.advance(2 * DAY);
  expect([(await busy.request('getMe')).status, (await idle.request('getMe')).status]).toEqual([200, 401]);
});

test('a session never ends during an escort', async () => {
  const { reporter, facilities, params } = await createCampus(server);
  const escort = await startWalk(reporter, params);
  await server.advance(91 * DAY);
  expect((await facilities.request('getMe')).status).toBe(401);
  expect((await reporter.call('callForHelp', { params: escort })).alarm?.reason).toBe('help');
  await reporter.call('declareSafe', { params: escort });
  expect((await reporter.request('getMe')).status).toBe(200);
});
