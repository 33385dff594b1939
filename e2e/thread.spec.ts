import type { Page } from '@playwright/test';
import type { Campus } from '../backend/test/support/campus';
import { makePhoto } from '../backend/test/support/photos';
import { DESK, SMALL_PHONE } from './support/browser';
import { button, messageBox, messagesOf, paneOf, queueOf, recordSignals, reply } from './support/desk';
import { expect, expectAccessible, test } from './support/fixtures';

const atDesk = { viewport: DESK };
const HERE = { lat: 49.26665, lon: -123.255125 };

async function upload({ reporter, params }: Campus, width = 1200, height = 900) {
  return (await reporter.call('uploadPhoto', { params, file: await makePhoto({ width, height }) })).fileRef;
}

async function giveFile(page: Page, how: 'paste' | 'drop', bytes: Buffer) {
  await page.evaluate(
    ({ how, bytes }) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], 'photo.png', { type: 'image/png' }));
      document.dispatchEvent(
        how === 'paste' ? new ClipboardEvent(how, { clipboardData: data }) : new DragEvent(how, { dataTransfer: data }),
      );
    },
    { how, bytes: [...bytes] },
  );
}

test('Acceptance 5: a reply and a new status reach the reporter by push and live in the thread', async ({
  campus,
  open,
}) => {
  const { id } = await campus.sendReport();
  const phone = await open(campus.reporter, `/reports/${id}`);
  await expect(messageBox(phone)).toBeVisible();
  const signals = await recordSignals(phone);
  const desk = await open(campus.dispatcher, '/console', atDesk);
  await queueOf(desk).getByText('Someone is trying doors').click();
  await reply(desk, 'Officer en route');
  await expect(messagesOf(phone)).toContainText('Officer en route');
  await button(desk, 'Acknowledge').click();

  await expect(messagesOf(phone)).toContainText('Dana Dispatcher set the status to Acknowledged');
  const quiet = { silent: true, data: { link: `/reports/${id}` } };
  await expect.poll(signals).toMatchObject({
    sounds: [],
    notices: [
      { title: 'New reply to your report', ...quiet },
      { title: 'Your report was updated', ...quiet },
    ],
  });
  expect(JSON.stringify(await signals())).not.toMatch(/Officer|doors/);

  await button(phone, 'I cannot talk').click();
  await expect(messagesOf(desk)).toContainText(/Riley Reporter.*I cannot talk/);
  await expectAccessible(phone, 'thread-reporter');
});

test('staff read the text as typed, the place and the times, and see photos as they arrive', async ({
  campus,
  open,
}) => {
  await campus.admin.call('createPlace', { params: campus.params, body: { name: 'Koerner Library', ...HERE } });
  const text = 'Tall, red jacket 👀\n  <b>north</b> door & **stairs**\nשלום';
  const fileRefs = [await upload(campus), await upload(campus, 900, 1200)];
  const place = { ...HERE, accuracyM: 12, locationNote: 'floor 2', writtenAgoMs: 14 * 60_000 + 1000 };
  const { id } = await campus.sendReport({ text, fileRefs, expectedPhotos: 4, ...place });
  const desk = await open(campus.admin, `/console/reports/${id}`, atDesk);
  const pane = paneOf(desk);

  expect(await pane.getByText('red jacket').innerText()).toBe(text);
  await expect(pane).toContainText(/Koerner Library, floor 2 · ±12 m · written 1[45] min ago/);
  await expect(pane).toContainText(/Written .*, arrived /);
  await expect(pane).toContainText('2 of 4 photos arriving');
  await expect(pane.getByTestId('map-marker-report')).toBeVisible();
  await expect(pane.getByAltText('Photo 2')).toBeVisible();
  await expectAccessible(desk, 'desk-thread');
  await desk.emulateMedia({ colorScheme: 'dark' });
  await desk.setViewportSize(SMALL_PHONE);
  await expectAccessible(desk, 'desk-thread-phone');

  for (const left of ['1 of 4 photos arriving', 'Photo 4']) {
    await campus.reporter.call('attachPhoto', { params: { id }, body: { fileRef: await upload(campus) } });
    await expect(pane.getByText(left).or(pane.getByAltText(left))).toBeVisible();
  }
  await expect(pane).not.toContainText('arriving');
  await button(desk, 'Back to the queue').click();
  await expectAccessible(desk, 'desk-queue-phone');
});

test('a poor fix, no location and a hidden name are said so', async ({ campus, open }) => {
  await campus.sendReport({ text: 'Vague', ...HERE, accuracyM: 900 });
  await campus.sendReport({ text: 'Hidden', locationOff: true, anonymous: true });
  const desk = await open(campus.dispatcher, '/console', atDesk);
  await queueOf(desk).getByText('Vague').click();
  await expect(paneOf(desk)).toContainText('Approximate · ±900 m');
  await queueOf(desk).getByText('Hidden').click();
  await expect(paneOf(desk)).toContainText(/Location off.*Name hidden/);
  await expect(desk.getByText('Riley')).toHaveCount(0);
});

test('the viewer zooms, swipes and closes', async ({ campus, open }) => {
  const { id } = await campus.sendReport({ fileRefs: [await upload(campus), await upload(campus)] });
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  await button(desk, 'Photo 2').click();
  await expect(desk.getByText('Photo 2 of 2')).toBeVisible();
  await button(desk, 'Previous photo').click();
  await expect(desk.getByText('Photo 1 of 2')).toBeVisible();
  const photo = desk.getByAltText('Photo at full size').first();
  await expect(photo).toBeInViewport();
  await expectAccessible(desk, 'photo-viewer');

  await desk.mouse.move(1150, 400);
  await desk.mouse.down();
  await desk.mouse.move(100, 400, { steps: 12 });
  await desk.mouse.up();
  await expect(desk.getByText('Photo 2 of 2')).toBeVisible();

  const widest = () =>
    desk
      .getByAltText('Photo at full size')
      .evaluateAll((all) => Math.max(...all.map((one) => one.getBoundingClientRect().width)));
  const fitted = await widest();
  await expect(async () => {
    await desk.mouse.dblclick(640, 400, { delay: 30 });
    await expect.poll(widest, { timeout: 2000 }).toBeGreaterThan(fitted * 2);
  }).toPass();
  await desk.keyboard.press('Escape');
  await expect(desk.getByText('Photo 2 of 2')).toHaveCount(0);
});

test('a photo is sent from paste, drop, the gallery or the camera, and a bad file is named', async ({
  campus,
  open,
}) => {
  const { id } = await campus.sendReport();
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  const png = await makePhoto({ width: 2000, height: 1000, format: 'png' });
  await messageBox(desk).fill('Is this the door?');
  await giveFile(desk, 'drop', Buffer.from('not a photo'));
  await expect(paneOf(desk).getByRole('alert')).toContainText('not a photo that can be read');

  const ways = [
    () => giveFile(desk, 'paste', png),
    () => giveFile(desk, 'drop', png),
    async () => {
      const chooser = desk.waitForEvent('filechooser');
      await button(desk, 'Choose from the gallery').click();
      await (await chooser).setFiles({ name: 'door.png', mimeType: 'image/png', buffer: png });
    },
    async () => {
      await button(desk, 'Open the camera').click();
      await desk.waitForFunction(() => document.querySelector('video')?.readyState === 4);
      await button(desk, 'Take photo').click();
    },
  ];
  for (const [sent, give] of ways.entries()) {
    await give();
    await expect(button(desk, 'Remove photo')).toBeVisible();
    await button(desk, 'Send message').click();
    await expect(messagesOf(desk).getByAltText('Photo from Dana Dispatcher')).toHaveCount(sent + 1);
  }
  const { items } = await campus.reporter.call('listMessages', { params: { id } });
  expect(items[0]).toMatchObject({ text: 'Is this the door?', photo: { width: 1600, height: 800 } });
  await expect(messagesOf(desk).getByAltText('Photo from Dana Dispatcher').last()).toBeInViewport();
  await expectAccessible(desk, 'desk-photos');
});

test('typed text survives another thread and a refusal, and a retry posts once', async ({ campus, open }) => {
  const { id } = await campus.sendReport({ text: 'First' });
  await campus.sendReport({ text: 'Second' });
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  await messageBox(desk).fill('Stay inside');
  await queueOf(desk).getByText('Second').click();
  await expect(messageBox(desk)).toHaveValue('');
  await queueOf(desk).getByText('First').click();
  await expect(messageBox(desk)).toHaveValue('Stay inside');

  await desk.context().setOffline(true);
  await messageBox(desk).press('Enter');
  await expect(paneOf(desk).getByRole('alert')).toContainText('Not sent');
  await expect(messageBox(desk)).toHaveValue('Stay inside');
  await desk.context().setOffline(false);
  await expect(desk.getByText('No connection')).toHaveCount(0);

  // The message arrives, but neither its answer nor the thread that lists it comes back.
  await desk.route(/\/messages/, async (route) => route.fetch().then(() => route.abort()));
  await button(desk, 'Send message').click();
  await expect.poll(async () => (await campus.reporter.call('listMessages', { params: { id } })).items).toHaveLength(1);
  await expect(paneOf(desk).getByRole('alert').filter({ hasText: 'Not sent' })).toBeVisible();
  await desk.route('**/messages', (route) => (route.request().method() === 'POST' ? route.continue() : route.abort()));
  await button(desk, 'Send message').click();
  await expect(messagesOf(desk)).toContainText('Stay inside');
  await expect(messageBox(desk)).toHaveValue('');
  expect((await campus.reporter.call('listMessages', { params: { id } })).items).toHaveLength(1);

  await messageBox(desk).fill('😀'.repeat(1001));
  await expect(paneOf(desk).getByRole('alert')).toContainText('at most 1,000 characters');
  await expect(button(desk, 'Send message')).toBeDisabled();
});

test('a withdrawn report leaves the desk and says so', async ({ campus, open }) => {
  const { id } = await campus.sendReport();
  const desk = await open(campus.dispatcher, `/console/reports/${id}`, atDesk);
  await expect(paneOf(desk)).toContainText('trying doors');
  await campus.reporter.call('deleteReport', { params: { id } });
  await expect(paneOf(desk)).toContainText('Withdrawn');
  await expect(desk.getByText('trying doors')).toHaveCount(0);
  await expect(button(desk, 'Acknowledge')).toHaveCount(0);
});
