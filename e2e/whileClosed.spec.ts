import { MINUTE, SECOND } from '@campus/domain/rules/time';
import { SMALL_PHONE } from './support/browser';
import { expect, expectAccessible, test } from './support/fixtures';

test.use({ serverOptions: { smtp: true } });

test('a reporter asks for mail, closes the tab, and follows the link to the reply', async ({
  server,
  campus,
  open,
}) => {
  const page = await open(campus.reporter, '/settings', { viewport: SMALL_PHONE });
  await expect(page.getByText('Nothing arrives while this tab is closed')).toBeVisible();
  const mailSwitch = page.getByRole('switch', { name: 'Email me about replies' });

  await page.route('**/me', (route) => route.abort());
  await mailSwitch.click();
  await expect(page.getByText('The server could not be reached')).toBeVisible();
  await expect(mailSwitch).not.toBeChecked();
  await page.unroute('**/me');
  await mailSwitch.click();
  await expect(mailSwitch).toBeChecked();
  await expectAccessible(page, 'settings-while-closed');
  await page.goto('about:blank');

  const { id } = await campus.sendReport();
  await campus.dispatcher.call('postMessage', { params: { id }, body: { text: 'Officer en route' } });
  await server.advance(2 * MINUTE + SECOND);
  const mails = () => server.mails.filter(({ subject }) => subject.includes('reply'));
  await expect.poll(() => mails().map(({ to }) => to)).toEqual([campus.reporter.user.email]);
  expect(JSON.stringify(mails())).not.toMatch(/Officer|doors/);

  await page.goto(mails()[0].text.match(/http\S+\/reports\/\S+/)[0]);
  await expect(page.getByText('Officer en route', { exact: true })).toBeInViewport();
});
