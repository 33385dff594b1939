import type { EventName, EventPayloads } from '@campus/domain/contract/events';
import { readEvent } from '@campus/domain/contract/readEvent';
import { SECOND } from '@campus/domain/rules/time';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { serverUrl } from '@/config/env';
import { inBackground } from '@/utils/inBackground';
import { createSignal, type Unsubscribe } from '@/utils/signal';
import { api } from '../api/api';

const RETRY_AFTER_REFUSAL_MS = 5 * SECOND;

const events = createSignal<{ name: EventName; payload: unknown }>();
let socket: Socket | undefined;

export const connection = createStore<'connecting' | 'online' | 'offline'>(() => 'connecting');

export function onServerEvent<Name extends EventName>(
  name: Name,
  listener: (payload: EventPayloads[Name]) => void,
): Unsubscribe {
  return events.listen((event) => event.name === name && listener(event.payload as EventPayloads[Name]));
}

export function openSocket(token: string): Unsubscribe {
  // WebSocket alone needs no sticky sessions between several servers.
  const opened = io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  let retry: ReturnType<typeof setTimeout> | undefined;

  const onLost = (): void => {
    connection.setState('offline');
    if (opened.active) return;
    // The server turned us away, and Socket.IO will not retry that. If the session is over, this call ends it here too.
    inBackground(api('getMe'));
    clearTimeout(retry);
    retry = setTimeout(() => opened.connect(), RETRY_AFTER_REFUSAL_MS);
  };

  opened.on('connect', () => connection.setState('online'));
  opened.on('disconnect', onLost);
  opened.on('connect_error', onLost);
  opened.onAny((name: EventName, payload: object) => events.emit(readEvent(name, payload)));
  socket = opened;

  return () => {
    clearTimeout(retry);
    opened.off().disconnect();
    socket = undefined;
    connection.setState('connecting');
  };
}

/** Skips the back-off when there is reason to think that the network is back. */
export function reconnectNow(): void {
  if (socket && connection.getState() === 'offline') socket.disconnect().connect();
}

/** A socket can look open for most of a minute after its network has gone. */
export function distrustSocket(): void {
  if (socket?.connected) socket.io.engine.close();
}
