import { expect, type Locator, type Page } from '@playwright/test';

export const DOUBLE_TAPS = [
  { by: 'mouse', gapMs: 0 },
  { by: 'touch', gapMs: 120 },
  { by: 'mouse', gapMs: 280 },
  { by: 'touch', gapMs: 400 },
];

const STEP_MS = 40;

/** Opens the app with a clock that `twice` can step, so that a slow machine cannot stretch a gap. */
export async function openWithClock(open, user, path = '/', options = {}): Promise<Page> {
  const page = await open(user, '/icon-192.png', options);
  await page.clock.install();
  await page.goto(path);
  return page;
}

/** Acts, lets `gapMs` pass, acts again, and leaves time for any harm to show. */
export async function twice(page: Page, gapMs: number, act: (second: boolean) => Promise<void>) {
  await page.clock.pauseAt((await page.evaluate<number>('Date.now()')) + 3000);
  await page.clock.runFor(1000);
  await act(false);
  for (let passed = 0; passed < gapMs; passed += STEP_MS) {
    await page.clock.runFor(STEP_MS);
    await page.waitForTimeout(STEP_MS);
  }
  await act(true);
  await page.clock.resume();
  await page.waitForTimeout(700);
}

/** A point within the control, as fractions of its width and height. */
export async function pointOn(control: Locator, [across, down] = [0.5, 0.5]) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width * across, y: y + height * down };
}

export function tapAt(page: Page, { x, y }, by = 'touch') {
  return by === 'touch' ? page.touchscreen.tap(x, y) : page.mouse.click(x, y);
}

/** Two taps on one point of the screen, whatever lies there by the second. */
export async function doubleTap(control: Locator, { by, gapMs }, within?: [number, number]) {
  await expect(control).toBeEnabled();
  const point = await pointOn(control, within);
  await twice(control.page(), gapMs, () => tapAt(control.page(), point, by));
}
