import { useEffect } from 'react';
import { useOrgs } from '@/hooks/organizations/useOrgs';
import { api } from '@/services/api/api';
import { onShortcut } from '@/services/device/shortcut';
import { pushGateway } from '@/services/notifications/pushGateway';
import { inBackground } from '@/utils/inBackground';
import { openLink } from './openLink';

/** Registers for notices, and follows a tap on one in the tray, or on the icon's shortcut. */
export function Notices(): null {
  const memberships = useOrgs().data?.length;

  useEffect(() => {
    inBackground(pushGateway.register().then((pushToken) => api('setPushToken', { body: { pushToken } })));
  }, [memberships]);

  useEffect(() => {
    const stops = [pushGateway.onOpen(openLink), onShortcut(openLink)];
    return () => stops.forEach((stop) => stop());
  }, []);

  return null;
}
