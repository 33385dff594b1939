import { HOUR, MINUTE, SECOND } from '../domain/src/rules/time';
import { DESK } from './support/browser';
import { button, messageBox, messagesOf, queueOf, recordSignals, setVisible } from './support/desk';
import { expect, test } from './support/fixtures';

const atDesk = { viewport: DESK };
const unrouted = { serviceWorkers: 'block' } as const;
const say = (who, { id }, text) => who.call('postMessage', { params: { id }, body: { text } });
const handOver = (who, { id }, destination) => who.call('handOverReport', { params: { id }, body: { destination } });

function emergency(campus, title, lifeMs = HOUR) {
  const expiresAt = new Date(Date.now() + lifeMs).toISOString();
  return campus.dispatcher.call('sendAlert', {
    params: campus.params,
    body: { title, body: 'Stay inside.', severity: 'emergency', expiresAt },
  });
}

/** Reloads the page behind a proxy for its sockets. `mode` says what becomes of new ones, and `kill` silences those that are open. */
async function proxySockets(page, mode: 'pass' | 'block' = 'pass') {
  const open = [];
  const proxy = {
    mode,
    kill: () => open.forEach((link) => (link.dead = true)),
    connected: () => open.some((link) => link.up),
  };
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (proxy.mode === 'block') return socket.close();
    const [server, link] = [socket.connectToServer(), { dead: false, up: false }];
    open.push(link);
    socket.onMessage((data) => link.dead || server.send(data));
    server.onMessage((data) => {
      link.up ||= String(data).startsWith('40');
      if (!link.dead) socket.send(data);
    });
  });
  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  if (mode === 'pass') await expect.poll(proxy.connected).toBe(true);
  await page.waitForLoadState('networkidle');
  return proxy;
}

/** Gives the page a tray that works with no permission, and returns the titles that stand in it. */
async function fakeTray(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.evaluate(`{
    window.tray = new Map();
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
    ServiceWorkerRegistration.prototype.showNotification = async (title, { tag }) => void tray.set(tag, title);
    ServiceWorkerRegistration.prototype.getNotifications = async ({ tag }) => [{ close: () => tray.delete(tag) }];
  }`);
  return () => page.evaluate('[...tray.values()]');
}

test('with WebSocket blocked, an emergency still arrives, and the app does not claim to be offline', async ({
  campus,
  open,
}) => {
  const phone = await open(campus.reporter);
  await proxySockets(phone, 'block');
  await emergency(campus, 'Lockdown');
  await expect(phone.getByRole('button', { name: /Lockdown/ }).first()).toBeInViewport({ timeout: 40 * SECOND });
  await expect(phone.getByText('No connection')).toHaveCount(0);
});

test('a failed read is shown, is not marked read, and is made again by itself', async ({ campus, open }) => {
  const report = await campus.sendReport();
  const phone = await open(campus.reporter, `/reports/${report.id}`, unrouted);
  const desk = await open(campus.dispatcher, '/', { ...atDesk, ...unrouted });
  await expect(desk.getByRole('tab', { name: 'Console, 1 waiting' })).toBeVisible();
  await messageBox(phone).waitFor();
  const badGateway = (route) => route.fulfill({ status: 502, body: 'Bad Gateway' });
  await phone.route('**/messages*', badGateway);
  await desk.route('**/counts', badGateway);

  await say(campus.dispatcher, report, 'Stay where you are');
  await Promise.all([
    desk.waitForResponse((reply) => reply.status() === 502),
    campus.sendReport({}, campus.facilities),
  ]);
  await expect(phone.getByText('Some messages may be missing.')).toBeInViewport();
  expect((await campus.reporter.call('getReport', { params: { id: report.id } })).unreadByReporter).toBe(true);

  await Promise.all([phone.unrouteAll(), desk.unrouteAll()]);
  await expect(messagesOf(phone)).toContainText('Stay where you are');
  await expect(phone.getByText('Some messages may be missing.')).toHaveCount(0);
  await expect(desk.getByRole('tab', { name: 'Console, 2 waiting' })).toBeVisible();
});

test('a reply, a hand-over and a report that came during an outage are each announced, with a sound', async ({
  server,
  campus,
  open,
}) => {
  const [answered, taken, handed] = [
    await campus.sendReport(),
    await campus.sendReport(),
    await campus.sendReport({ destination: 'facilities' }),
  ];
  for (const { id } of [answered, handed])
    await campus.admin.call('changeStatus', { params: { id }, body: { status: 'acknowledged' } });
  const desk = await open(campus.dispatcher, '/console', atDesk);
  await expect(desk.getByRole('tab', { name: 'Console, 1 waiting' })).toBeVisible();
  const tray = await fakeTray(desk);
  await desk.context().setOffline(true);
  await server.restart(MINUTE);
  const signals = await recordSignals(desk);

  await say(campus.reporter, answered, 'He has a knife');
  await handOver(campus.facilities, handed, 'security');
  // As many are waiting as before.
  await campus.admin.call('changeStatus', { params: { id: taken.id }, body: { status: 'acknowledged' } });
  await campus.sendReport();
  await desk.context().setOffline(false);
  await expect
    .poll(tray)
    .toEqual(['New reply from a reporter', 'Report handed to Security', 'New report for Security']);
  expect((await signals()).sounds).toEqual([expect.stringContaining('chime')]);
});

test('an emergency is taken back when it expires, or has ended while the phone was offline', async ({
  server,
  campus,
  open,
}) => {
  const phone = await open(campus.reporter, '/settings');
  await phone.getByText('Sign out').waitFor();
  const tray = await fakeTray(phone);
  const lockdown = await emergency(campus, 'Lockdown');
  await emergency(campus, 'Gas leak', 8 * SECOND);
  await expect.poll(tray).toEqual(['Emergency: Lockdown', 'Emergency: Gas leak']);
  await expect.poll(tray).toEqual(['Emergency: Lockdown']);
  await expect(phone.getByText('Gas leak').filter({ visible: true })).toHaveCount(0);

  await phone.context().setOffline(true);
  await server.restart();
  await campus.dispatcher.call('endAlert', { params: { id: lockdown.id } });
  await phone.context().setOffline(false);
  await expect.poll(tray).toEqual([]);
  await expect(phone.getByText('Lockdown')).toHaveCount(0);
});

test('an open thread has its messages after going away and back, and loses a deleted name', async ({
  campus,
  open,
}) => {
  const report = await campus.sendReport();
  await campus.dispatcher.call('changeStatus', { params: { id: report.id }, body: { status: 'acknowledged' } });
  await say(campus.reporter, report, 'By the gym');
  await say(campus.dispatcher, report, 'On our way');
  const colleague = await campus.addMember('dispatcher', 'Casey Colleague');
  const desk = await open(colleague, `/console/reports/${report.id}`, atDesk);
  const phone = await open(campus.reporter, `/reports/${report.id}`);
  await expect(messagesOf(desk)).toContainText('By the gym');
  await handOver(campus.admin, report, 'facilities');
  await expect(desk.getByText('This report is not available')).toBeVisible();
  await handOver(campus.admin, report, 'security');
  await expect(messagesOf(desk)).toContainText('By the gym');

  await expect(messagesOf(phone)).toContainText('Dana Dispatcher');
  await campus.dispatcher.call('deleteMe');
  for (const page of [desk, phone]) {
    await expect(messagesOf(page)).toContainText('Deleted user');
    await expect(messagesOf(page)).not.toContainText('Dana');
  }
});

test('a new name reaches a second device', async ({ campus, open }) => {
  const phone = await open(campus.reporter, '/settings');
  await expect(phone.getByText('Riley Reporter')).toBeVisible();
  await campus.reporter.call('updateMe', { body: { displayName: 'Riley Renamed' } });
  await expect(phone.getByText('Riley Renamed')).toBeVisible();
});

test('a demotion made while offline takes the queue away on reconnecting', async ({ server, campus, open }) => {
  await campus.sendReport();
  const desk = await open(campus.dispatcher, '/console', atDesk);
  await expect(queueOf(desk)).toContainText('Someone is trying doors');
  // What is spread over a minute comes last.
  await desk.evaluate('Math.random = () => 0.99; 0');
  await desk.context().setOffline(true);
  await server.restart();
  await campus.admin.call('changeRole', {
    params: { ...campus.params, userId: campus.dispatcher.user.id },
    body: { role: 'reporter' },
  });
  await desk.context().setOffline(false);
  await expect(desk.getByRole('tab', { name: /Console/ })).toHaveCount(0);
  await expect(desk.getByText('Someone is trying doors')).toHaveCount(0);
});

test('a socket that died in a pocket is replaced on waking, so the next alert is not late', async ({
  campus,
  open,
}) => {
  const phone = await open(campus.reporter);
  const proxy = await proxySockets(phone);
  await setVisible(phone, false);
  proxy.kill();
  await setVisible(phone, true);
  await phone.waitForTimeout(SECOND);
  await emergency(campus, 'Lockdown');
  await expect(phone.getByRole('button', { name: /Lockdown/ }).first()).toBeVisible();
});

test('a phone that is an hour fast shows a live emergency as live, also after a start with no signal', async ({
  campus,
  open,
}) => {
  await emergency(campus, 'Lockdown', 30 * MINUTE);
  const phone = await open(campus.reporter, '/settings');
  await phone.clock.setSystemTime(Date.now() + HOUR);
  await phone.goto('/alerts');
  const card = phone.getByRole('article', { name: 'Lockdown' });
  await expect(phone.getByText('1 active alert')).toBeVisible();
  await expect(card).toContainText(/just now.*Until/);
  await phone.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.waitForTimeout(2 * SECOND);
  await phone.context().setOffline(true);
  await phone.reload();
  await expect(card).toContainText(/just now.*Until/);
});

test('a desk that is an hour slow sends the life that was typed, and counts the wait', async ({ campus, open }) => {
  await campus.sendReport();
  const desk = await open(campus.dispatcher, '/settings', atDesk);
  await desk.clock.setSystemTime(Date.now() - HOUR);
  await desk.goto('/console');
  await expect(queueOf(desk)).toContainText(/Waiting [1-9]\d* s/);
  await desk.getByRole('radio', { name: 'Alert' }).click();
  await desk.getByLabel('Title').fill('Icy paths');
  await desk.getByLabel('Message', { exact: true }).fill('Take care.');
  await desk.getByLabel('Expires after').fill('0.5');
  await button(desk, 'Review and send').click();
  await desk.getByRole('button', { name: /^Send to/ }).click();
  await expect(desk.getByText('was sent.')).toBeVisible();
  const [{ expiresAt, createdAt }] = (await campus.admin.call('listAlerts', { params: campus.params })).items;
  expect(Math.round((Date.parse(expiresAt) - Date.parse(createdAt)) / MINUTE)).toBe(30);
});
