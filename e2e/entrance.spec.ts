import { expect, expectAccessible, signInWithCode, test } from './support/fixtures';

test('Acceptance 1: the creator of an organization becomes its admin and gets the Console', async ({
  server,
  open,
}) => {
  const page = await open(null);
  await page.getByRole('button', { name: 'Send code' }).waitFor();
  await expectAccessible(page, 'sign-in');
  await signInWithCode(page, server, ' Founder@Example.edu ');
  await page.getByLabel('Your name').fill('Ada');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Join code').waitFor();
  await expectAccessible(page, 'join');
  await page.getByRole('button', { name: 'Create an organization' }).click();
  await page.getByLabel('Organization name').fill('North Campus');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await expect(page.getByText('Tells security where to go')).toBeVisible();
  await expectAccessible(page, 'permissions');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('tab', { name: 'Console' })).toBeVisible();
  const founder = await server.signIn('founder@example.edu');
  expect((await founder.call('listOrgs')).items).toMatchObject([{ name: 'North Campus', role: 'admin' }]);
});

test('bad input is named beside its field and stays there', async ({ server, campus, open }) => {
  const page = await open(null);
  await page.getByLabel('Email', { exact: true }).fill('riley at example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expect(page.getByLabel('Email', { exact: true })).toHaveValue('riley at example');

  await signInWithCode(page, server, 'riley@example.edu');
  await page.getByLabel('Your name').fill('Riley');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Join code').fill('AAAA-AAAA');
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('No organization has that join code');

  await page.getByLabel('Join code').fill(campus.org.joinCode.toLowerCase().replace(/^..../, '$& '));
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Console' })).toHaveCount(0);
});

test('a session that the server has ended leads to Sign-in', async ({ campus, open }) => {
  const page = await open(campus.reporter);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await campus.reporter.call('signOut');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
