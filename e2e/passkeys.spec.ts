import { expect, expectAccessible, test } from './support/fixtures';

test('a passkey is added, signs its owner in, and stops working once removed', async ({ campus, open }) => {
  const page = await open(campus.reporter, '/settings/passkeys');
  const dialogs = [];
  page.on('dialog', (dialog) => dialogs.push(dialog.message()) && dialog.dismiss());
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const press = (name) => page.getByRole('button', { name }).click();
  const confirm = (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  const signOutAndUsePasskey = async () => {
    await page.goto('/settings');
    await press('Sign out');
    await confirm('Sign out');
    await press('Use a passkey');
  };

  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await press('Add a passkey');
  await expect(page.getByText('Not used yet')).toBeVisible();
  await press('Add a passkey');
  await expect(page.getByRole('alert')).toContainText('already has a passkey');
  await expectAccessible(page, 'passkeys');

  await signOutAndUsePasskey();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(campus.reporter.user.email)).toBeVisible();
  await press('Passkeys');
  await expect(page.getByText('Last used')).toBeVisible();

  await press('Remove the passkey');
  await confirm('Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await signOutAndUsePasskey();
  await expect(page.getByRole('alert')).toContainText('could not be verified');
  expect(dialogs).toEqual([]);
});
