import { DESK_HEARTBEAT_MS } from '@campus/domain/rules/delivery';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { api } from '@/services/api/api';
import { connection } from '@/services/websocket/realtime';
import { newClientId } from '@/utils/ids';
import { inBackground } from '@/utils/inBackground';
import { useAccount } from '../account/useAccount';
import { useIsInFront } from '../device/useInView';
import { useOrg } from './useOrgs';

/** Tells reporters that someone is at the desk, while this Console is on view and can hear of new reports. */
export function useDeskPresence(): void {
  const { id } = useOrg();
  const asUser = useAccount().user.id;
  const connected = useStore(connection, (state) => state === 'online' || state === 'polling');
  const present = useIsInFront() && connected;

  useEffect(() => {
    if (!present) return;
    // Each stay has its own id, so that a late goodbye cannot end the next one.
    const consoleId = newClientId();
    const say = (visible: boolean): Promise<void> =>
      api('setDeskPresence', { params: { id }, body: { consoleId, visible }, asUser });
    let latest: Promise<void>;
    const beat = (): void => inBackground((latest = say(true)));
    beat();
    const timer = setInterval(beat, DESK_HEARTBEAT_MS);
    return () => {
      clearInterval(timer);
      inBackground(latest.finally(() => say(false)));
    };
  }, [id, asUser, present]);
}
