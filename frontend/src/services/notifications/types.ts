import type { Unsubscribe } from '@/utils/signal';

export type Channel = 'emergency' | 'desk-alarm' | 'escort' | 'escort-overdue' | 'escort-silent' | 'alerts' | 'updates';

export interface Notice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** Shown in place of the body inside the app, and never given to the system. */
  preview?: string;
  /** The organization's name. */
  source?: string;
  /** The app has a screen of its own for it. */
  trayOnly?: true;
  /** It tells of a failure, so no preference mutes it. */
  failure?: true;
  channel: Channel;
  /** The app path that a tap opens. */
  link: string;
}

/** The system's notification tray. */
export interface Notifier {
  prepare: () => Promise<void>;
  isAllowed: () => Promise<boolean>;
  askPermission: () => Promise<boolean>;
  /** Now, or after a delay that a phone keeps even while the app is not running. */
  show: (notice: Notice, afterMs?: number) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  onOpen: (listener: (link: string) => void) => Unsubscribe;
}

export interface PushGateway {
  register: () => Promise<string>;
  onReceive: (listener: (notice: Notice) => void) => Unsubscribe;
  onOpen: (listener: (link: string) => void) => Unsubscribe;
}
