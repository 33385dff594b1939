import { expect, expectAccessible, test } from './support/fixtures';

for (const [where, path] of [
  ['sign-in', '/'],
  ['settings', '/settings'],
]) {
  test(`the privacy page opens from ${where}, past the service worker`, async ({ campus, open }) => {
    const page = await open(where === 'settings' ? campus.reporter : null, path);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const link = page.getByRole('button', { name: 'Privacy' });
    await link.scrollIntoViewIfNeeded();
    await expectAccessible(page, `privacy-from-${where}`);
    const [tab] = await Promise.all([page.context().waitForEvent('page'), link.click()]);
    await expect(tab.getByRole('heading', { name: 'Who sees what' })).toBeInViewport();
    expect(await tab.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(true);
    await expectAccessible(tab, 'privacy');
  });
}
