import { browser, inIosTab } from './browser';

export type Permission = 'location' | 'notifications' | 'camera';

export const HOME_SCREEN_STEPS = 'tap Share (it may be under •••), then “Add to Home Screen”';

const ON_IOS: Record<Permission, string> = {
  location:
    'To change this, open Settings › Privacy & Security › Location Services, and allow “Safari Websites” or your browser. Then open this app afresh.',
  notifications: inIosTab
    ? `A tab can’t show them. To get them, ${HOME_SCREEN_STEPS}, and sign in from the new icon.`
    : 'To change this, open Settings › Notifications, and choose this app.',
  camera: 'To change this, find Safari or your browser in Settings, and allow Camera. Then open this app afresh.',
};

/** Where a browser keeps the switch for a permission, since a page cannot open it. */
export function settingsAdvice(permission: Permission): string {
  if (browser?.system === 'ios') return ON_IOS[permission];
  if (!browser?.installed) return 'To change this, open your browser’s site settings from the icon beside the address.';
  return browser.system === 'android'
    ? 'To change this, touch and hold this app’s icon, and choose Site settings or App info.'
    : 'To change this, open this app’s settings from the menu at the top of its window.';
}
