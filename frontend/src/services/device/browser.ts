import { Platform } from 'react-native';

interface Browser {
  system: 'ios' | 'android' | 'other';
  /** Opened from its own icon, with no address bar. */
  installed: boolean;
}

function detect(): Browser {
  const { userAgent, maxTouchPoints } = navigator;
  // An iPad calls itself a Mac.
  const ios = /iPhone|iPad/.test(userAgent) || (userAgent.includes('Macintosh') && maxTouchPoints > 1);
  return {
    system: ios ? 'ios' : userAgent.includes('Android') ? 'android' : 'other',
    installed: matchMedia('(display-mode: standalone)').matches,
  };
}

/** Null in the phone apps. */
export const browser: Browser | null = Platform.OS === 'web' ? detect() : null;

/** Such a tab has no notifications, and loses its storage when seldom used. */
export const inIosTab = browser?.system === 'ios' && !browser.installed;
