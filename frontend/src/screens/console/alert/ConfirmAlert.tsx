import type { ReactElement } from 'react';
import { SEVERITY_LOOKS } from '@/components/alerts/severity';
import { AppText } from '@/components/common/AppText';
import { Callout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { ConfirmSheet } from '@/components/common/Sheet';
import { useAudienceSize, useSendAlert } from '@/hooks/alerts/useAlerts';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { useServerConfig } from '@/hooks/server/useServerConfig';
import { NetworkFailure } from '@/services/api/failures';
import { serverClock } from '@/services/device/deviceServerClock';
import { countOf } from '@/utils/format';
import { expiryOf, type AlertForm } from './alertForm';

interface Props {
  alert: AlertForm;
  clientId: string;
  onSent: () => void;
  onClose: () => void;
}

const UNCONFIRMED = 'The server did not confirm this alert. Send it again: nobody will get it twice.';

export function ConfirmAlert({ alert, clientId, onSent, onClose }: Props): ReactElement {
  const org = useOrg();
  const members = useAudienceSize();
  const config = useServerConfig();
  const send = useSendAlert();
  const { title, body, severity } = alert;
  const { label, tone } = SEVERITY_LOOKS[severity];
  const emergency = severity === 'emergency';
  // An emergency never waits for the count.
  const audience = members === undefined ? 'every member' : countOf(members, 'member');

  const confirm = (): void => {
    const now = serverClock.now();
    const expiresAt = new Date(expiryOf(alert, now) ?? now).toISOString();
    // The draft must go even if an alarm has taken this sheet off the screen.
    send.mutateAsync({ title, body, severity, expiresAt, clientId }).then(onSent, () => undefined);
  };

  return (
    <ConfirmSheet
      visible
      title="Send this alert?"
      text={`It goes to ${audience} of ${org.name} at once, and cannot be edited afterwards.`}
      confirmLabel={`Send to ${audience}`}
      tone={emergency ? 'danger' : 'brand'}
      busy={send.isPending}
      error={send.error instanceof NetworkFailure ? new Error(UNCONFIRMED) : send.error}
      onConfirm={confirm}
      onClose={() => !send.isPending && onClose()}
    >
      <Card tone={tone}>
        <AppText variant="caption" tone={tone}>
          {label}
        </AppText>
        <AppText variant="heading">{title}</AppText>
        <AppText>{body}</AppText>
      </Card>
      {emergency && config && (
        <Callout
          icon="mail-outline"
          tone={config.mailEnabled ? 'neutral' : 'caution'}
          text={
            config.mailEnabled
              ? 'Every member also gets it by email.'
              : 'This server sends no email, so members whose app is closed see it only when they next open it.'
          }
        />
      )}
    </ConfirmSheet>
  );
}
