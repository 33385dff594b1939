import type { Page } from '@playwright/test';

let done = false;

/**
 * Makes every click and tap scroll first. Playwright checks a control and only then scrolls it to the middle, which
 * may be where it last pressed. The app takes that for a second tap, and says so by `aria-disabled` too late.
 */
export function scrollBeforePressing(page: Page) {
  if (done) return;
  done = true;
  const locator = Object.getPrototypeOf(page.locator('body'));
  for (const name of ['click', 'tap']) {
    const press = locator[name];
    locator[name] = async function (options) {
      await this.waitFor({ timeout: options?.timeout });
      // If the element has been replaced meanwhile, the press finds the new one.
      await this.scrollIntoViewIfNeeded({ timeout: 1000 }).catch(() => undefined);
      return press.call(this, options);
    };
  }
}
