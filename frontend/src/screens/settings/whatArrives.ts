import { LISTEN_AFTER_EXCHANGE_MS } from '@campus/domain/rules/reachability';
import { MINUTE } from '@campus/domain/rules/time';
import { Platform } from 'react-native';
import { browser, inIosTab } from '@/services/device/browser';

const ON_ESCORT = 'During an escort it checks about once a minute.';

function inBrowser({ installed, system }: NonNullable<typeof browser>): string[] {
  const name = installed ? 'this app' : 'this tab';
  return [
    `Nothing arrives while ${name} is closed, and unsent reports wait until you open it again.`,
    inIosTab
      ? 'You see replies and alerts only while it is on screen.'
      : system === 'other'
        ? 'Left open behind other windows, it gets replies and alerts until the browser or the computer puts it to sleep.'
        : 'Your phone also pauses it soon after you leave it or lock the screen.',
  ];
}

/** What reaches this kind of device while the app is closed. Each sentence is a promise that `services/background` keeps. */
export function whatArrives(): string[] {
  if (browser) return inBrowser(browser);
  if (Platform.OS === 'ios')
    return [
      'Replies and alerts usually wait until you open the app. iOS lets it check only now and then, and never after you swipe it away.',
      ON_ESCORT,
      'An unsent report is tried for about 30 seconds after you leave, and again at each check.',
    ];
  return [
    `The app stays connected while a report is unsent, and for ${LISTEN_AFTER_EXCHANGE_MS / MINUTE} minutes after you send a report or a reply. Its notification then says “Staying connected”.`,
    ON_ESCORT,
    'Otherwise replies and alerts wait until Android lets it check: 15 minutes at best, and sometimes hours.',
  ];
}
