import { readFile } from 'node:fs/promises';
import { MINUTE } from '../domain/src/rules/time';
import sharp from 'sharp';
import { SMALL_PHONE } from './support/browser';
import { expect, expectAccessible, test } from './support/fixtures';
import { IPHONE } from './support/safari';

const geolocation = { latitude: 49.26671, longitude: -123.25519, accuracy: 8 };
const LINK = 'https://www.openstreetmap.org/?mlat=49.26671&mlon=-123.25519&zoom=17';
const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Stands in for the apps that a browser opens: `handed` lists each link followed and each share. */
async function otherApps(page, { webShare }) {
  await page.evaluate(`
    window.handed = [];
    const click = HTMLAnchorElement.prototype.click;
    HTMLAnchorElement.prototype.click = function () { this.download ? click.call(this) : handed.push(this.href); };
    delete Navigator.prototype.canShare;
    if (${webShare}) {
      navigator.canShare = () => true;
      navigator.share = async ({ text, files = [] }) => {
        if (window.dismissShare) throw new DOMException('Share canceled', 'AbortError');
        handed.push({ text, types: files.map(({ type }) => type) });
      };
    }`);
  return () => page.evaluate('handed');
}

test('Acceptance 10: Need Help by email opens with the text, link and map, is logged, and never reaches the server', async ({
  campus,
  open,
}) => {
  await campus.admin.call('createPlace', {
    params: campus.params,
    body: { name: 'Gym', lat: 49.2672, lon: -123.2545 },
  });
  const page = await open(campus.reporter, '/', { geolocation });
  const traffic = [];
  page
    .context()
    .on(
      'request',
      (request) =>
        request.url().startsWith('http') && traffic.push(`${request.method()} ${request.url()} ${request.postData()}`),
    );
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => traffic.push(String(payload))));
  await page.goto('/check-in');
  const handed = await otherApps(page, { webShare: true });

  await page.getByRole('radio', { name: 'Need Help' }).click();
  await expect(page.getByText('does not reach campus security')).toBeVisible();
  await page.getByLabel('Note (optional)').fill('Twisted my ankle');
  await page.getByTestId('map-marker-report').waitFor();
  await expectAccessible(page, 'check-in-help');
  await button(page, 'Email').click();
  await expect
    .poll(handed)
    .toEqual([{ text: `I'm here and I need help\nTwisted my ankle\n${LINK}`, types: ['image/png'] }]);
  await button(page, 'Done').click();

  await page.reload();
  await expect(page.getByText(/Opened in the share sheet.*Twisted my ankle/s)).toBeVisible();
  expect(traffic.some((line) => line.includes('/me/news'))).toBe(true);
  expect(traffic.filter((line) => /ankle|need.{1,3}help|49\.266|123\.255/i.test(line))).toEqual([]);
});

test('with no share sheet, links carry the words to the contacts, and the saved map shows the pin', async ({
  campus,
  open,
}) => {
  const page = await open(campus.reporter, '/check-in', { geolocation, viewport: SMALL_PHONE });
  await page.getByTestId('map-marker-report').waitFor();
  await expectAccessible(page, 'check-in');
  await button(page, 'Add a contact').click();
  for (const [name, phone, email] of [
    ['Mum', '+1 (604) 555-0100', 'Mum@Example.org'],
    ['Sam', '', 'sam@example.org'],
  ]) {
    await button(page, 'Add a contact').click();
    for (const [label, value] of Object.entries({ Name: name, Phone: phone, Email: email }))
      await page.getByRole('textbox', { name: label }).fill(value);
    await button(page, 'Save contact').click();
  }
  await button(page, 'Edit Sam').waitFor();
  await button(page, 'Back').click();
  const handed = await otherApps(page, { webShare: false });
  await page.getByRole('checkbox', { name: 'Sam' }).click();
  await page.getByLabel('Note (optional)').fill('Tea & cake? bcc=x #1');

  await button(page, 'Email').click();
  const download = page.waitForEvent('download');
  await button(page, 'Save map image').click();
  const png = await readFile(await (await download).path());
  if (process.env.SCREENSHOTS_DIR) await sharp(png).toFile(`${process.env.SCREENSHOTS_DIR}/check-in-image.png`);
  await expectAccessible(page, 'check-in-opened');
  for (const channel of ['SMS', 'Twitter/X', 'Facebook']) {
    await button(page, 'Done').click();
    await button(page, channel).click();
    await page.getByText(`Opened in ${channel}`, { exact: true }).waitFor();
  }

  const text = `I'm here and OK\nTea & cake? bcc=x #1\n${LINK}`;
  const links = (await handed()).map((href) => [href.split('?')[0], Object.fromEntries(new URL(href).searchParams)]);
  expect(links).toEqual([
    ['mailto:mum@example.org', { subject: "I'm here and OK", body: text.replaceAll('\n', '\r\n') }],
    ['sms:+16045550100', { body: text }],
    ['https://x.com/intent/tweet', { text }],
    ['https://www.facebook.com/sharer/sharer.php', { u: LINK }],
  ]);

  const { width, height } = await sharp(png).metadata();
  const solidPixelsAt = async (left, top) => {
    const pixels = await sharp(png).extract({ left, top, width: 60, height: 60 }).removeAlpha().raw().toBuffer();
    let count = 0;
    for (let at = 0; at < pixels.length; at += 3) {
      const colour = pixels.subarray(at, at + 3);
      if (Math.max(...colour) - Math.min(...colour) > 120) count++;
    }
    return count;
  };
  expect(await solidPixelsAt((width >> 1) - 30, (height >> 1) - 45)).toBeGreaterThan(200);
  expect(await solidPixelsAt(0, 0)).toBe(0);
});

test('offline and with location off, the last known position goes with its age', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/check-in', { geolocation });
  await page.getByTestId('map-marker-report').waitFor();
  await page.context().clearPermissions();
  await page.clock.setFixedTime(Date.now() + 3 * 60 * MINUTE + MINUTE);
  await page.reload();
  await page.getByTestId('map-marker-report').waitFor();
  await page.context().setOffline(true);
  const handed = await otherApps(page, { webShare: true });
  await button(page, 'SMS').click();
  await expect.poll(handed).toMatchObject([{ text: `I'm here and OK\nLast known position, 3 hours ago: ${LINK}` }]);
});

test('a check-in needs no position, refuses a long note, and is not logged when cancelled', async ({
  campus,
  open,
}) => {
  const page = await open(campus.reporter, '/check-in', { permissions: [], colorScheme: 'dark' });
  const handed = await otherApps(page, { webShare: true });
  await page.getByLabel('Note (optional)').fill('x'.repeat(201));
  await expect(page.getByRole('alert')).toHaveText('The note can be at most 200 characters.');
  await expect(button(page, 'SMS')).toBeDisabled();
  await page.getByLabel('Note (optional)').fill('');
  await expectAccessible(page, 'check-in-no-location');

  await page.evaluate('window.dismissShare = true');
  await button(page, 'SMS').click();
  await expect(page.getByText('Not sent')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText('No check-ins yet')).toBeVisible();

  await page.evaluate('window.dismissShare = false');
  await button(page, 'SMS').click();
  await expect.poll(handed).toEqual([{ text: "I'm here and OK\nLocation unavailable", types: [] }]);
});

test('an iPhone gets several numbers in the form of link that it reads', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/check-in', { geolocation, ...IPHONE });
  await page.getByTestId('map-marker-report').waitFor();
  await button(page, 'Add a contact').click();
  for (const [name, phone] of Object.entries({ Mum: '+1 604 555 0100', Sam: '604 555 0101' })) {
    await button(page, 'Add a contact').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.getByRole('textbox', { name: 'Phone' }).fill(phone);
    await button(page, 'Save contact').click();
  }
  await button(page, 'Edit Sam').waitFor();
  await button(page, 'Back').click();
  const handed = await otherApps(page, { webShare: true });
  await button(page, 'SMS').click();
  await expect.poll(handed).toHaveLength(1);
  expect(decodeURIComponent((await handed())[0])).toBe(
    `sms://open?addresses=+16045550100,6045550101&body=I'm here and OK\n${LINK}`,
  );
});
