import type { EventName, EventPayloads } from '@campus/domain/contract/events';
import { createStore } from 'zustand/vanilla';
import { createSignal, type Unsubscribe } from '@/utils/signal';
import type { ServerEvent } from './socket';

/** `polling`: the socket is down and requests work, so news comes within a poll. */
export type Connection = 'connecting' | 'online' | 'polling' | 'offline';

export const connection = createStore<Connection>(() => 'connecting');

/** Settles once the news that is being fetched has been announced. */
export const newsCheck = createStore<{ done: Promise<unknown> }>(() => ({ done: Promise.resolve() }));

export const serverEvents = createSignal<ServerEvent>();

export function onServerEvent<Name extends EventName>(
  name: Name,
  listener: (payload: EventPayloads[Name]) => void,
): Unsubscribe {
  return serverEvents.listen((event) => event.name === name && listener(event.payload as EventPayloads[Name]));
}
