import { expect } from '@playwright/test';
import { By, type WebDriver, type WebElement } from 'selenium-webdriver';

export type Tab = ReturnType<typeof tabOf>;

const PATIENCE = { timeout: 45_000, intervals: [100, 250] };

/** Runs in the page: the control with those words in its name, once it is enabled, uncovered and in view. */
const FIND_CONTROL = `
  const [selector, name] = arguments;
  const nameOf = (element) =>
    (element.getAttribute('aria-label') ?? element.innerText);
  const named = [...document.querySelectorAll(selector)].filter((element) => nameOf(element).includes(name));
  // The shortest name is the closest match.
  return named.sort((a, b) => nameOf(a).length - nameOf(b).length).find((element) => {
    if (element.closest('[aria-disabled=true], [aria-busy=true], [aria-hidden=true]')) return false;
    element.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });`;

/** Runs in the page. WebDriver calls it a click even if the control has moved away meanwhile. */
const NOTE_CLICK = `
  const [control] = arguments;
  window.landed = false;
  control.addEventListener('click', () => (window.landed = control.ariaDisabled !== 'true'), { capture: true, once: true });`;

/** The app in a WebDriver session. Each action waits as a person would. */
export function tabOf(driver: WebDriver) {
  const read = <Value>(expression: string): Promise<Value> => driver.executeScript(`return ${expression}`);

  const withControl = (selector: string, name: string, act: (control: WebElement) => Promise<void>) =>
    expect(async () => {
      const control = await driver.executeScript(FIND_CONTROL, selector, name);
      expect(control, `A control named “${name}”`).toBeTruthy();
      await act(control);
    }).toPass(PATIENCE);

  const press = (name: string) =>
    withControl('button, a, [role=button], [role=radio], [role=tab]', name, async (control) => {
      await driver.executeScript(NOTE_CLICK, control);
      await control.click();
      await expect.poll(() => read('window.landed'), { timeout: 5_000 }).toBe(true);
    });

  return {
    driver,
    read,
    press,
    type: (label: string, text: string) => withControl('input, textarea', label, (it) => it.sendKeys(text)),
    shows: (text: string) => expect.poll(() => read('document.body.innerText'), PATIENCE).toContain(text),

    /** WebDriver's own refresh goes past the service worker. */
    async reload() {
      await driver.executeScript('window.stale = true; setTimeout(() => location.reload())');
      await expect(async () => expect(await read('"stale" in window')).toBe(false)).toPass(PATIENCE);
    },

    /** WebDriver cannot answer a file dialog, but can fill the input that would have opened it. */
    async chooseFile(button: string, path: string) {
      await driver.executeScript('HTMLInputElement.prototype.click = function () { this.hidden = false; }');
      await press(button);
      await expect(() => driver.findElement(By.css('input[type=file]')).sendKeys(path)).toPass(PATIENCE);
    },

    async recordWakeLock() {
      await driver.executeScript(`
        const { request } = WakeLock.prototype;
        WakeLock.prototype.request = async function (type) {
          return (window.lock = await request.call(this, type));
        };`);
      return () => read('window.lock?.released === false');
    },

    /** Notes each sound that really advances aloud, where any tab of the app can read it. */
    async recordSounds() {
      await driver.executeScript(`
        const { play } = HTMLMediaElement.prototype;
        HTMLMediaElement.prototype.play = function () {
          this.ontimeupdate = () => {
            if (!this.muted && !this.paused && this.currentTime > 0)
              localStorage['heard ' + this.src.match(/chime|siren/)] = document.visibilityState;
          };
          return play.call(this);
        };`);
      /** Whether the page was visible or hidden when that sound last played. */
      return (sound: 'chime' | 'siren') => read(`localStorage.getItem('heard ${sound}')`);
    },
  };
}
