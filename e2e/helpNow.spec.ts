import type { Page } from '@playwright/test';
import { HERE, SMALL_PHONE } from './support/browser';
import { button } from './support/desk';
import { pointOn } from './support/doubleTap';
import { expect, expectAccessible, test } from './support/fixtures';
import { readyForOffline } from './support/reportForm';

const onPhone = { viewport: SMALL_PHONE, hasTouch: true, isMobile: true };
const helpButton = (page: Page) => page.getByRole('button', { name: /^I need help now/ });
const thread = (page: Page) => page.getByRole('heading', { name: 'Your report' });
const sent = async ({ reporter, params }) => (await reporter.call('listReports', { params })).items;

test.beforeEach(({ campus: { admin, params } }) =>
  admin.call('updateOrg', { params, body: { securityPhone: '604 555 0100', emergencyPhone: '911' } }),
);

/** Puts a finger on the button, and returns what moves and lifts it. */
async function touch(page: Page) {
  const { x, y } = await pointOn(helpButton(page));
  const browser = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [{ x, y }]);
  return { move: (dx, dy) => send('touchMove', [{ x: x + dx, y: y + dy }]), lift: () => send('touchEnd', []) };
}

async function hold(page: Page) {
  const finger = await touch(page);
  await thread(page).waitFor();
  await finger.lift();
}

test('a hold sends one urgent report with the position, until that one is deleted', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/', onPhone);
  for (const name of [/^Report a Problem/, /^I need help now/, 'Call 911'])
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'home-help');
  await hold(page);
  await expect(button(page, 'Call 911')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => sent(campus))
    .toMatchObject([
      { text: 'I need help now', categoryName: 'Help now', urgent: true, destination: 'security', lat: HERE.latitude },
    ]);
  expect(await page.evaluate('String(getSelection())')).toBe('');
  await expectAccessible(page, 'help-sent');

  const [first] = await sent(campus);
  await button(page, 'Back').click();
  await hold(page);
  await expect(page).toHaveURL(new RegExp(first.id));
  expect(await sent(campus)).toHaveLength(1);

  await button(page, 'Delete report').click();
  await button(page, 'Delete').click();
  await hold(page);
  await expect.poll(async () => (await sent(campus)).filter(({ id }) => id !== first.id)).toHaveLength(1);
});

test('a tap, half a hold and a swipe send nothing, and a shaking thumb does', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/icon-192.png', onPhone);
  await page.clock.install();
  await page.goto('/');
  await helpButton(page).click({ trial: true });
  await page.clock.pauseAt((await page.evaluate<number>('Date.now()')) + 5000);
  const pass = async (ms) => {
    for (let passed = 0; passed < ms; passed += 100) await page.clock.runFor(100);
  };
  const filled = async () =>
    (await page.getByTestId('hold-progress').boundingBox()).width / (await helpButton(page).boundingBox()).width;

  await helpButton(page).tap();
  await expect(helpButton(page)).toContainText('Hold for a second');
  await pass(5000);

  let finger = await touch(page);
  await pass(700);
  expect(await filled()).toBeGreaterThan(0.2);
  const menuOpens = await helpButton(page).evaluate((element) =>
    element.dispatchEvent(new MouseEvent('contextmenu', { bubbles: true, cancelable: true })),
  );
  expect(menuOpens).toBe(false);
  if (process.env.SCREENSHOTS_DIR) await page.screenshot({ path: `${process.env.SCREENSHOTS_DIR}/help-holding.png` });
  await finger.lift();
  await pass(1500);

  for (const [dx, dy] of [
    [60, 0],
    [0, -60],
  ]) {
    finger = await touch(page);
    await pass(200);
    await finger.move(dx, dy);
    await pass(1500);
    await finger.lift();
  }
  expect(await filled()).toBe(0);
  await expect(thread(page)).toHaveCount(0);
  expect(await sent(campus)).toEqual([]);

  await page.clock.resume();
  finger = await touch(page);
  await finger.move(14, 0);
  await thread(page).waitFor();
});

test('with no signal and no location it waits in the queue, once, beside the call buttons', async ({
  campus,
  open,
}) => {
  const page = await open(campus.reporter, '/', { ...onPhone, permissions: [], colorScheme: 'dark' });
  await readyForOffline(page);
  await page.context().setOffline(true);
  await hold(page);
  await expect(page.getByText('Will send when online')).toBeVisible();
  await expect(button(page, 'Call 911').last()).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'help-queued-dark');
  await page.goto('/');
  await hold(page);
  await page.context().setOffline(false);
  await expect(page.getByRole('listitem', { name: 'Delivered: yes' })).toBeVisible();
  expect(await sent(campus)).toMatchObject([{ urgent: true, locationOff: true }]);
});

test('a keyboard confirms in place of holding, and the button needs an urgent category', async ({ campus, open }) => {
  const turnOff = async (which) => {
    for (const { id } of campus.categories.filter(which))
      await campus.admin.call('updateCategory', { params: { id }, body: { active: false } });
  };
  await turnOff(({ name }) => name === 'Help now');
  const page = await open(campus.reporter);
  await helpButton(page).press('Enter');
  await expectAccessible(page, 'help-confirm');
  expect(await sent(campus)).toEqual([]);
  await button(page, 'Alert security now').click();
  await expect.poll(() => sent(campus)).toMatchObject([{ categoryName: 'Threat or assault', urgent: true }]);

  await button(page, 'Back').click();
  await helpButton(page).waitFor();
  await turnOff(({ urgent }) => urgent);
  await expect(helpButton(page)).toHaveCount(0);
});
