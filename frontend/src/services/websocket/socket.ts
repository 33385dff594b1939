import type { ClientEvents, EventName, EventPayloads, ServerEvents } from '@campus/domain/contract/events';
import { readEvent } from '@campus/domain/contract/readEvent';
import { SECOND } from '@campus/domain/rules/time';
import { io, type Socket } from 'socket.io-client';

const RETRY_AFTER_REFUSAL_MS = 5 * SECOND;
const PROBE_TIMEOUT_MS = 3 * SECOND;

export type ServerEvent = { [Name in EventName]: { name: Name; payload: EventPayloads[Name] } }[EventName];

export interface SocketListener {
  onUp: () => void;
  /** Also after each try that fails. `refused` means that the server turned the session away. */
  onDown: (refused: boolean) => void;
  onEvent: (event: ServerEvent) => void;
}

export interface LiveSocket {
  /** Reconnects at once if it is down, or if it looks open and does not answer. */
  check: () => void;
  /** Takes it for dead: a socket can look open for most of a minute after its network has gone. */
  drop: () => void;
  close: () => void;
}

export function openSocket(serverUrl: string, token: string, listener: SocketListener): LiveSocket {
  // WebSocket alone needs no sticky sessions between several servers.
  const socket: Socket<ServerEvents, ClientEvents> = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;
  /** Between two tries. One that is under way is left to finish. */
  let waiting = false;

  function onLost(): void {
    waiting = true;
    listener.onDown(!socket.active);
    clearTimeout(retry);
    // Socket.IO does not retry a refusal.
    if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS);
  }

  function drop(): void {
    if (socket.connected) socket.io.engine.close();
  }

  socket.on('connect', () => {
    waiting = false;
    listener.onUp();
  });
  socket.on('disconnect', onLost).on('connect_error', onLost);
  socket.onAny((name: EventName, payload: object) => listener.onEvent(readEvent(name, payload) as ServerEvent));

  return {
    drop,
    check: () => {
      const { id } = socket;
      if (socket.connected)
        socket.timeout(PROBE_TIMEOUT_MS).emit('probe', (late) => late && socket.id === id && drop());
      else if (waiting) {
        waiting = false;
        socket.disconnect().connect();
      }
    },
    close: () => {
      clearTimeout(retry);
      socket.off().offAny().disconnect();
    },
  };
}
