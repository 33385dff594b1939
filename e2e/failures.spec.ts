import type { Page } from '@playwright/test';
import { createCampus } from '../backend/test/support/campus';
import { makePhoto } from '../backend/test/support/photos';
import { HERE, SMALL_PHONE } from './support/browser';
import { expect, expectAccessible, signInWithCode, test } from './support/fixtures';
import { choosePhotos, fillReport, readyForOffline, sendButton } from './support/reportForm';
import { forbidStorage, withBreakableStorage } from './support/storageFaults';

const ROUTABLE = { serviceWorkers: 'block', viewport: SMALL_PHONE } as const;
const SEND = '**/orgs/*/reports';
const LISTS = /\/orgs\/[^/]+\/reports(\?|\/counts)/;

const queueOf = async ({ admin, params }) =>
  (await admin.call('listReports', { params, query: { scope: 'queue' } })).items;
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const step = (page: Page, name: string) => page.getByRole('listitem', { name });
const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function write(page: Page, words: string, photos = 0) {
  await page.getByRole('button', { name: 'Report a Problem' }).click();
  await fillReport(page, words);
  if (photos > 0) await choosePhotos(page, ...(await Promise.all(Array.from({ length: photos }, () => makePhoto()))));
}

async function send(page: Page, words: string, photos = 0) {
  await write(page, words, photos);
  await sendButton(page).click();
}

async function startWalk(page: Page) {
  await page.getByRole('button', { name: 'Escort Me' }).click();
  await button(page, 'Choose destination').click();
  await page.getByRole('group', { name: 'Tap it to place the pin' }).click({ position: { x: 120, y: 200 } });
  for (const name of ['Use this location', 'Continue', 'Start escort']) await button(page, name).click();
  await button(page, 'Help').waitFor();
}

async function expectHelpArrives(page: Page, { reporter }) {
  await button(page, 'Help').click();
  await expect.poll(async () => (await reporter.call('listMyEscorts')).items[0].status).toBe('alarm');
}

/** The server takes each Send, and its reply never arrives. */
const loseReplies = (page: Page) => page.route(SEND, (route) => route.fetch().then(() => route.abort()));

async function blockSocket(page: Page) {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
}

test.describe('when storage fails', () => {
  for (const fault of ['closed', 'lost', 'full'] as const) {
    test(`a report with its photo, and Help, are sent from a store that is ${fault}`, async ({ campus, open }) => {
      const page = await open(campus.reporter);
      const storage = await withBreakableStorage(page);
      const fail = () => (fault === 'closed' ? storage.close() : storage.set(fault));
      await startWalk(page);
      await fail();
      await expectHelpArrives(page, campus);

      await button(page, 'Back').click();
      await write(page, 'He has a knife', 1);
      await fail();
      await expect(text(page, /could not save/)).toHaveCount(0);
      await sendButton(page).click();
      await expect.poll(() => queueOf(campus)).toMatchObject([{ text: 'He has a knife', photos: [{}] }]);
      await expect(step(page, 'Delivered: yes')).toBeVisible();
      await expect(step(page, 'Saved on this phone: yes')).toHaveCount(fault === 'closed' ? 1 : 0);
      await expect(text(page, /could not save/)).toHaveCount(0);
    });
  }

  test('a report that is neither sent nor saved says so, and is saved once there is room', async ({ campus, open }) => {
    const page = await open(campus.reporter, '/', ROUTABLE);
    const storage = await withBreakableStorage(page);
    await page.route(SEND, (route) => route.abort());
    await storage.set('full');
    await send(page, 'Broken window', 1);
    await expect(text(page, 'is not sent, and this phone could not save it')).toBeInViewport();
    await expect(step(page, 'Saved on this phone: not yet')).toBeVisible();
    await expectAccessible(page, 'report-unsaved');

    await storage.set(null);
    await expect(step(page, 'Saved on this phone: yes')).toBeVisible();
    await expect(text(page, /could not save/)).toHaveCount(0);
    await page.goto('/icon-192.png');
    await page.unrouteAll();
    await page.goto('/');
    await expect.poll(() => queueOf(campus)).toMatchObject([{ text: 'Broken window', photos: [{}] }]);
  });

  for (const how of ['missing', 'throwing'] as const) {
    test(`with IndexedDB ${how} and locks refused, one signs in, reports and walks`, async ({
      server,
      campus,
      open,
    }) => {
      const page = await open(null);
      await forbidStorage(page, how);
      await signInWithCode(page, server, campus.reporter.user.email);
      await button(page, 'Continue').click();
      await send(page, 'By the gym', 1);
      await expect.poll(() => queueOf(campus)).toMatchObject([{ text: 'By the gym', photos: [{}] }]);
      await expect(step(page, 'Delivered: yes')).toBeVisible();
      await expect(step(page, 'Saved on this phone: yes')).toHaveCount(0);
      await button(page, 'Back').click();
      await startWalk(page);
      await page.context().setGeolocation({ ...HERE, latitude: HERE.latitude + 0.0002 });
      await expect.poll(async () => (await campus.reporter.call('listMyEscorts')).items[0].lastPoint).not.toBeNull();
      await expectHelpArrives(page, campus);
    });
  }

  test('a store that opens late gives back its session and its queue', async ({ campus, open }) => {
    const page = await open(campus.reporter, '/', ROUTABLE);
    await page.route(SEND, (route) => route.abort());
    await send(page, 'Waiting');
    await expect(text(page, 'Will send when online')).toBeVisible();
    const storage = await withBreakableStorage(page, 'unopenable');
    await expect(button(page, 'Send code')).toBeVisible();
    await page.unrouteAll();
    await storage.set(null);
    await expect.poll(() => queueOf(campus)).toMatchObject([{ text: 'Waiting' }]);
    await expect(step(page, 'Delivered: yes')).toBeVisible();
  });

  test('a read error signs nobody out', async ({ campus, open }) => {
    const page = await open(campus.reporter);
    const storage = await withBreakableStorage(page, 'unreadable');
    await expect(text(page, 'This could not be loaded')).toBeVisible();
    await storage.set(null);
    await button(page, 'Try again').click();
    await expect(page.getByRole('button', { name: 'Report a Problem' })).toBeVisible();
  });
});

test.describe('a delivered report stays listed and counted', () => {
  async function expectListed(page: Page) {
    await expect(text(page, '1 open report')).toBeVisible();
    await openTab(page, 'My Reports');
    await expect(page.getByRole('button', { name: 'Broken window' })).toContainText('Submitted');
  }

  async function openWithEmptyList(open, campus, options?) {
    const page = await open(campus.reporter, '/reports', options);
    await expect(text(page, 'No reports yet')).toBeVisible();
    await openTab(page, 'Home');
    await expect(text(page, 'No open reports')).toBeVisible();
    return page;
  }

  for (const [link, handle] of Object.entries({ dropped: (route) => route.abort(), slow: () => {} })) {
    test(`when the link is ${link} just after it`, async ({ campus, open }) => {
      const page = await openWithEmptyList(open, campus, ROUTABLE);
      await page.route(LISTS, handle);
      await send(page, 'Broken window');
      await expect(step(page, 'Delivered: yes')).toBeVisible();
      await button(page, 'Back').click();
      await expectListed(page);
    });
  }

  test('after a restart with no signal, before the cache was saved', async ({ campus, open }) => {
    const page = await openWithEmptyList(open, campus);
    await readyForOffline(page);
    await write(page, 'Broken window');
    await page.evaluate(`{
      const put = IDBObjectStore.prototype.put;
      IDBObjectStore.prototype.put = function (value, key) {
        if (!key.startsWith('queries/')) return put.call(this, value, key);
      };
    } 0`);
    await sendButton(page).click();
    await expect(step(page, 'Delivered: yes')).toBeVisible();
    await page.context().setOffline(true);
    await page.goto('/');
    await expectListed(page);
  });
});

test.describe('when the reply to Send is lost', () => {
  test('the event confirms the report, and its photo follows', async ({ campus, open }) => {
    const page = await open(campus.reporter, '/', ROUTABLE);
    await loseReplies(page);
    await page.route(LISTS, (route) => route.abort());
    await send(page, 'Help', 1);
    await expect(step(page, 'Delivered: yes')).toBeVisible();
    await expect.poll(() => queueOf(campus)).toMatchObject([{ photos: [{}] }]);
  });

  test('a list confirms it', async ({ campus, open }) => {
    const page = await open(campus.reporter, '/', ROUTABLE);
    await blockSocket(page);
    await loseReplies(page);
    await send(page, 'Help');
    await expect.poll(() => queueOf(campus)).toHaveLength(1);
    await button(page, 'Back').click();
    await openTab(page, 'My Reports');
    await expect(page.getByRole('button', { name: 'Help' })).toContainText('Submitted');
    await openTab(page, 'Home');
    await expect(text(page, 'not fully sent')).toHaveCount(0);
  });

  test('news of an answer confirms it, and never stands beside "has not reached security"', async ({
    campus,
    open,
  }) => {
    const page = await open(campus.reporter, '/', ROUTABLE);
    await page.clock.install();
    await blockSocket(page);
    await loseReplies(page);
    await page.route(LISTS, (route) => route.abort());
    await send(page, 'Help');
    await expect(text(page, 'Will send when online')).toBeVisible();
    await button(page, 'Back').click();
    await page.clock.fastForward(10_000);
    await expect(text(page, 'has not reached security')).toBeVisible();

    let release;
    const held = new Promise((resolve) => (release = resolve));
    const [{ id }] = await queueOf(campus);
    await page.route(`**/reports/${id}`, (route) => held.then(() => route.continue()));
    await campus.dispatcher.call('postMessage', { params: { id }, body: { text: 'Officer en route' } });
    await page.goto('/');
    await expect(text(page, 'Staff have answered your report.')).toBeVisible();
    await expect(text(page, 'has not reached security')).toHaveCount(0);
    release();
    await expect(text(page, 'not fully sent')).toHaveCount(0);
  });

  test('discarding it leaves no photos arriving', async ({ campus, open }) => {
    const page = await open(campus.reporter, '/', ROUTABLE);
    await blockSocket(page);
    await loseReplies(page);
    await page.route(LISTS, (route) => route.abort());
    await send(page, 'Help', 2);
    await expect.poll(() => queueOf(campus)).toMatchObject([{ expectedPhotos: 2 }]);
    await button(page, 'Discard report').click();
    await button(page, 'Discard').click();
    await expect(page.getByRole('button', { name: 'Report a Problem' })).toBeVisible();
    await expect(text(page, 'not fully sent')).toHaveCount(0);
    await page.unroute(LISTS);
    await page.reload();
    await expect.poll(() => queueOf(campus)).toMatchObject([{ expectedPhotos: 0, photos: [] }]);
  });
});

test('"not fully sent" leads to a card that says which photo, and why', async ({ campus, open }) => {
  await campus.sendReport({ text: 'Another one' });
  const page = await open(campus.reporter, '/', ROUTABLE);
  await page.route('**/orgs/*/photos', (route) => route.abort());
  await write(page, 'Broken window');
  await choosePhotos(page, Buffer.from('not a photo'), await makePhoto());
  await sendButton(page).click();
  await expect(step(page, 'Delivered: yes')).toBeVisible();
  await button(page, 'Back').click();
  await text(page, '1 report not fully sent').click();
  const card = page.getByRole('button', { name: 'Broken window' });
  await expect(card).toContainText('Photo 1 was not sent. This file is not a photo');
  await expect(card).toContainText('Photo 2 has not been sent yet.');
  await expect(card).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'my-reports-unsent-photos');
  await card.click();
  await expect(button(page, 'Discard Photo 1')).toBeVisible();
});

test.describe('a report that is still queued is mentioned', () => {
  async function openWithQueuedReport(open, campus) {
    const page = await open(campus.reporter, '/', ROUTABLE);
    await page.route(SEND, (route) => route.abort());
    await send(page, 'Private matter');
    await expect(text(page, 'Will send when online')).toBeVisible();
    await button(page, 'Back').click();
    return page;
  }
  const remove = ({ admin, params, reporter }) =>
    admin.call('removeMember', { params: { ...params, userId: reporter.user.id } });

  test('at sign-in when the session ends, with nothing of it or its writer', async ({ server, campus, open }) => {
    const page = await openWithQueuedReport(open, campus);
    await campus.reporter.call('signOut');
    await button(page, 'Send code').waitFor();
    await expect(page.getByRole('alert')).toContainText(
      '1 report on this phone has not been sent. To send it, sign in',
    );
    await expect(button(page, 'Send code')).toBeInViewport({ ratio: 1 });
    for (const secret of ['Private matter', 'Suspicious', 'Riley', campus.reporter.user.email])
      await expect(page.locator('body')).not.toContainText(secret);
    await expectAccessible(page, 'sign-in-unsent');

    await signInWithCode(page, server, campus.dispatcher.user.email);
    await button(page, 'Continue').click();
    await page.getByRole('tab', { name: 'Home' }).waitFor();
    await expect(text(page, /not been sent|not fully sent/)).toHaveCount(0);
  });

  test('on Join your campus when its writer is removed, and goes when they join again', async ({ campus, open }) => {
    const page = await openWithQueuedReport(open, campus);
    await remove(campus);
    await page.getByLabel('Join code').waitFor();
    const refused = page.waitForResponse(SEND);
    await page.unrouteAll();
    await page.reload();
    await refused;
    await expect(page.getByRole('alert')).toContainText('has not been sent: you are no longer a member of its campus');
    await expectAccessible(page, 'join-unsent');
    await page.getByLabel('Join code').fill(campus.org.joinCode);
    await button(page, 'Join').click();
    await expect.poll(() => queueOf(campus)).toMatchObject([{ text: 'Private matter' }]);
  });

  test('on Home of the writer’s other campus', async ({ server, campus, open }) => {
    const page = await openWithQueuedReport(open, campus);
    const south = await createCampus(server, 'South Campus');
    await campus.reporter.call('joinOrg', { body: { joinCode: south.org.joinCode } });
    await remove(campus);
    await expect(text(page, 'South Campus')).toBeVisible();
    await expect(text(page, 'you are no longer a member of its campus')).toBeInViewport();
    await expectAccessible(page, 'home-unsent-elsewhere');
    await button(page, 'Open').click();
    await page.getByRole('button', { name: 'Private matter' }).click();
    await button(page, 'Discard report').click();
    await button(page, 'Discard').click();
    await expect(text(page, 'No reports yet')).toBeVisible();
  });
});
