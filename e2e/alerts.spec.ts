import { HOUR, MINUTE } from '../domain/src/rules/time';
import { createCampus } from '../backend/test/support/campus';
import { DESK, SMALL_PHONE } from './support/browser';
import { expect, expectAccessible, test } from './support/fixtures';

const broadcast = (campus, title, severity = 'warning', lifeMs = HOUR) =>
  campus.dispatcher.call('sendAlert', {
    params: campus.params,
    body: { title, body: 'Follow the signs.', severity, expiresAt: new Date(Date.now() + lifeMs).toISOString() },
  });
const sentAlerts = async (campus) => (await campus.admin.call('listAlerts', { params: campus.params })).items;
const button = (page, name) => page.getByRole('button', { name });

/** Lists the titles that the app has given to the system's notification tray, across reloads. */
async function watchTray(page) {
  const titles = [];
  await page.exposeFunction('onNotification', (title) => titles.push(title));
  const watch = `ServiceWorkerRegistration.prototype.showNotification = async (title) => void onNotification(title);
    Object.defineProperty(Notification, 'permission', { value: 'granted' });`;
  await page.addInitScript(watch);
  await page.evaluate(watch);
  return titles;
}

async function compose(page, title) {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Message', { exact: true }).fill('Classes move to the Library.');
  await button(page, 'Review and send').click();
}

test('Acceptance 7: a warning reaches both reporters, tops the Alerts tab and greys out at expiry', async ({
  campus,
  open,
}) => {
  const title = 'South Building closed – no heat';
  const phones = [
    await open(campus.reporter, '/alerts'),
    await open(await campus.addMember(), '/alerts', { viewport: SMALL_PHONE }),
  ];
  const trays = await Promise.all(phones.map(watchTray));
  await expect(phones[0].getByText('No alerts', { exact: true })).toBeVisible();
  await expectAccessible(phones[0], 'alerts-empty');
  await broadcast(campus, 'Lot B is full', 'info', 8 * HOUR);

  const desk = await open(campus.dispatcher, '/console/alert', { viewport: DESK });
  await desk.getByRole('radio', { name: 'Warning' }).click();
  await desk.getByLabel('Expires after').fill('4');
  await expectAccessible(desk, 'compose-alert');
  await compose(desk, title);
  await button(desk, 'Send to 5 members').waitFor();
  await expectAccessible(desk, 'compose-alert-confirm');
  await button(desk, 'Send to 5 members').click();
  await expect(desk.getByText(`“${title}” was sent.`)).toBeVisible();
  const [sent] = await sentAlerts(campus);
  expect(sent.severity).toBe('warning');
  expect((Date.parse(sent.expiresAt) - Date.parse(sent.createdAt)) / HOUR).toBeCloseTo(4, 1);

  for (const [index, phone] of phones.entries()) {
    await expect.poll(() => trays[index]).toEqual(['Lot B is full', title]);
    const top = phone.getByRole('article').first();
    await expect(top).toContainText(title);
    await expect(top).not.toContainText('Expired');
    const ground = () => top.locator('> *').evaluate((card) => getComputedStyle(card).backgroundColor);
    const before = await ground();
    await phone.clock.setFixedTime(Date.now() + 4 * HOUR + MINUTE);
    await expect(top).toContainText('Expired');
    expect(await ground()).not.toBe(before);
  }
  await expectAccessible(phones[1], 'alerts');
});

test('a retried send makes one alert, and End now takes it off Home', async ({ campus, open }) => {
  const phone = await open(campus.reporter);
  const desk = await open(campus.dispatcher, '/console/alert', { viewport: SMALL_PHONE, serviceWorkers: 'block' });
  await compose(desk, 'x'.repeat(81));
  await expect(desk.getByRole('alert')).toHaveText('The title can be at most 80 characters.');
  await expectAccessible(desk, 'compose-alert-phone');
  await compose(desk, 'Wrong building');
  await desk.route('**/orgs/*/alerts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(desk, /^Send to/).click();
  await expect(desk.getByRole('alert')).toContainText('did not confirm');
  await button(desk, /^Send to/).click();
  await expect(desk.getByText('was sent.')).toBeVisible();
  expect(await sentAlerts(campus)).toHaveLength(1);

  await expect(button(phone, /Info.*Wrong building/)).toBeVisible();
  await button(desk, 'End now').click();
  await button(desk, 'End alert').click();
  await expect(button(phone, /Info.*Wrong building/)).toHaveCount(0);
  await phone.getByRole('tab', { name: 'Alerts' }).click();
  await expect(phone.getByRole('article')).toContainText('Expired');
  await expect(button(phone, 'End now')).toHaveCount(0);
});

test('a phone that was away hears once of each unexpired alert, from all its organizations', async ({
  server,
  campus,
  open,
}) => {
  const south = await createCampus(server, 'South Campus');
  await campus.reporter.call('joinOrg', { body: { joinCode: south.org.joinCode } });
  const phone = await open(campus.reporter);
  const tray = await watchTray(phone);
  await broadcast(campus, 'Heard live');
  await expect.poll(() => tray).toEqual(['Heard live']);

  await phone.context().setOffline(true);
  await server.restart();
  const over = await broadcast(campus, 'Over already');
  await campus.dispatcher.call('endAlert', { params: { id: over.id } });
  await broadcast(south, 'Gas leak', 'emergency');
  await broadcast(campus, 'Newer, but minor', 'info');
  await phone.context().setOffline(false);
  const heard = ['Heard live', 'Emergency: Gas leak', 'Newer, but minor'];
  await expect.poll(() => tray).toEqual(heard);

  await phone.reload();
  await expect(button(phone, /South Campus.*Gas leak/)).toBeVisible();
  await expect(button(phone, /Newer, but minor/)).toHaveCount(0);
  await expectAccessible(phone, 'home-emergency');
  await broadcast(campus, 'After the reload');
  await expect.poll(() => tray).toEqual([...heard, 'After the reload']);
});

test('the notification preference mutes a warning and never an emergency', async ({ campus, open }) => {
  const phone = await open(campus.reporter, '/settings');
  const tray = await watchTray(phone);
  await phone.getByRole('switch', { name: /All notifications/ }).click();
  await phone.getByRole('tab', { name: 'Alerts' }).click();
  await broadcast(campus, 'Icy paths');
  await phone.getByRole('article', { name: 'Icy paths' }).waitFor();
  await broadcast(campus, 'Shelter in place', 'emergency');
  await expect.poll(() => tray).toEqual(['Emergency: Shelter in place']);
});

test('alerts that cannot be loaded say so, and load on a retry', async ({ campus, open }) => {
  const phone = await open(campus.reporter, '/', { serviceWorkers: 'block' });
  await phone.route('**/me/alerts*', (route) => route.abort());
  await phone.getByRole('tab', { name: 'Alerts' }).click();
  await expect(phone.getByText('This could not be loaded')).toBeVisible();
  await expectAccessible(phone, 'alerts-error');
  await phone.unrouteAll();
  await button(phone, 'Try again').click();
  await expect(phone.getByText('No alerts', { exact: true })).toBeVisible();
});
