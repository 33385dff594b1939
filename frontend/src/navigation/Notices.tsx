import { SECOND } from '@campus/domain/rules/time';
import { useEffect, useState, type ReactElement } from 'react';
import { Toast } from '@/components/common/Toast';
import { useOrgs } from '@/hooks/organizations/useOrgs';
import { api } from '@/services/api/api';
import { onShortcut } from '@/services/device/shortcut';
import { onNoticeWithdrawn, pushGateway } from '@/services/notifications/pushGateway';
import type { Notice } from '@/services/notifications/types';
import { inBackground } from '@/utils/inBackground';

const TOAST_MS = 6 * SECOND;

/** Shows notices while the app is open, and follows a tap on one, or on the icon's shortcut. */
export function Notices({ open }: { open: (link: string) => void }): ReactElement | null {
  const [notice, setNotice] = useState<Notice | null>(null);
  const memberships = useOrgs().data?.length;

  useEffect(() => {
    inBackground(pushGateway.register().then((pushToken) => api('setPushToken', { body: { pushToken } })));
  }, [memberships]);

  useEffect(() => {
    const stops = [
      // An emergency stays until it is dismissed.
      pushGateway.onReceive((next) =>
        setNotice((shown) => (shown?.channel === 'emergency' && next.channel !== 'emergency' ? shown : next)),
      ),
      onNoticeWithdrawn((id) => setNotice((shown) => (shown?.id === id ? null : shown))),
      pushGateway.onOpen(open),
      onShortcut(open),
    ];
    return () => stops.forEach((stop) => stop());
  }, [open]);

  useEffect(() => {
    if (!notice || notice.channel === 'emergency') return;
    const timer = setTimeout(() => setNotice(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  const dismiss = (): void => setNotice(null);
  return (
    <Toast
      title={notice.title}
      body={notice.body}
      tone={notice.channel === 'emergency' ? 'danger' : 'brand'}
      onDismiss={dismiss}
      onOpen={() => {
        dismiss();
        open(notice.link);
      }}
    />
  );
}
