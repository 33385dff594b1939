import { SECOND } from '@campus/domain/rules/time';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Toast } from '@/components/common/Toast';
import { useOrgs } from '@/hooks/organizations/useOrgs';
import { api } from '@/services/api/api';
import { onShortcut } from '@/services/device/shortcut';
import { dismissNotice, shownNotices } from '@/services/notifications/inApp';
import { pushGateway } from '@/services/notifications/pushGateway';
import { inBackground } from '@/utils/inBackground';

const TOAST_MS = 6 * SECOND;

/** Shows notices while the app is open, and follows a tap on one, or on the icon's shortcut. */
export function Notices({ open }: { open: (link: string) => void }): ReactElement | null {
  const notice = useStore(shownNotices).at(-1);
  const memberships = useOrgs().data?.length;

  useEffect(() => {
    inBackground(pushGateway.register().then((pushToken) => api('setPushToken', { body: { pushToken } })));
  }, [memberships]);

  useEffect(() => {
    const stops = [pushGateway.onOpen(open), onShortcut(open)];
    return () => stops.forEach((stop) => stop());
  }, [open]);

  useEffect(() => {
    if (!notice || notice.channel === 'emergency') return;
    const timer = setTimeout(() => dismissNotice(notice.id), TOAST_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const dismiss = (): void => dismissNotice(notice.id);
  return (
    <Toast
      title={notice.title}
      body={notice.preview ?? notice.body}
      tone={notice.channel === 'emergency' ? 'danger' : 'brand'}
      onDismiss={dismiss}
      onOpen={() => {
        dismiss();
        open(notice.link);
      }}
    />
  );
}
