import type { Session, User } from '@campus/domain/schemas/account';
import type { QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '@/utils/signal';
import type { Api } from '../api/client';
import type { ServerClock } from '../device/serverClock';
import type { DeskSound } from '../device/types';
import type { Notice } from '../notifications/types';
import type { KeyValueStore } from '../storage/types';
import type { Connection } from '../websocket/realtime';
import type { LiveSocket, ServerEvent, SocketListener } from '../websocket/socket';

/** What the catch-up needs from outside. */
export interface LiveSetup {
  userId: string;
  session: () => Session | null | undefined;
  saveUser: (user: User) => void;
  api: Api;
  openSocket: (listener: SocketListener) => LiveSocket;
  queryClient: QueryClient;
  store: KeyValueStore;
  clock: Pick<ServerClock, 'now' | 'set'>;
  after: (ms: number, run: () => void) => Unsubscribe;
  inForeground: () => boolean;
  notices: { deliver: (notice: Notice) => void; recall: (id: string) => void };
  sound: Pick<DeskSound, 'chime' | 'siren'>;
  /** The user's own escort. */
  walk: {
    id: () => string | undefined;
    /** Whether this device is in the walker's hand. */
    isHeld: () => boolean;
    resume: () => Promise<unknown>;
  };
  onConnection: (state: Connection) => void;
  onEvent: (event: ServerEvent) => void;
  onNewsCheck: (done: Promise<unknown>) => void;
}
