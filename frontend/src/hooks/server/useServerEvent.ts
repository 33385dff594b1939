import type { EventName, EventPayloads } from '@campus/domain/contract/events';
import { useEffect, useEffectEvent } from 'react';
import { onServerEvent } from '@/services/websocket/realtime';

export function useServerEvent<Name extends EventName>(
  name: Name,
  listener: (payload: EventPayloads[Name]) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => onServerEvent(name, (payload) => onEvent(payload)), [name]);
}
