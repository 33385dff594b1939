import { isStaff } from '@campus/domain/rules/access';
import { MAIL_REPLY_AFTER_MS } from '@campus/domain/rules/delivery';
import { MINUTE } from '@campus/domain/rules/time';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { SectionLabel, SwitchRow } from '@/components/common/ListRow';
import { useAccount, useChangeProfile } from '@/hooks/account/useAccount';
import { useOrgs } from '@/hooks/organizations/useOrgs';
import { useServerConfig } from '@/hooks/server/useServerConfig';
import { changePreferences } from '@/store/sessionStore';
import { whatArrives } from './whatArrives';

function OnDuty(): ReactElement {
  const { onDuty = false, notifications } = useAccount().preferences;
  return (
    <>
      <SwitchRow
        icon="badge"
        title="On duty"
        detail="Stays connected with the screen off. Uses more battery."
        value={onDuty}
        onChange={(on) => changePreferences({ onDuty: on })}
      />
      {onDuty && (
        <Callout text="This holds while “Staying connected” is in your notifications. If that goes, as after a restart, open the app." />
      )}
      {onDuty && notifications !== 'all' && (
        <Callout tone="caution" text="New reports will not notify you until you turn on All notifications." />
      )}
    </>
  );
}

/** Shows what the server has confirmed, so that it is never on while no mail would come. */
function MailReplies(): ReactElement {
  const { mailReplies = false } = useAccount().user;
  const change = useChangeProfile();
  return (
    <>
      <SwitchRow
        icon="mail-outline"
        title="Email me about replies"
        detail={
          change.isPending
            ? 'Saving…'
            : `A link with no text, when a reply is unread for ${MAIL_REPLY_AFTER_MS / MINUTE} minutes.`
        }
        value={mailReplies}
        onChange={(on) => change.isPending || change.mutate({ mailReplies: on })}
      />
      <ErrorCallout error={change.error} />
    </>
  );
}

export function WhileClosed(): ReactElement {
  const staff = useOrgs().data?.some(({ role }) => isStaff(role));
  const mailEnabled = useServerConfig()?.mailEnabled;
  const lines = [...whatArrives(), ...(mailEnabled ? ['Emergency alerts also come by email.'] : [])];
  return (
    <>
      <SectionLabel>While the app is closed</SectionLabel>
      <Card>
        {Platform.OS === 'android' && staff && <OnDuty />}
        {lines.map((line) => (
          <AppText key={line} variant="small">
            {line}
          </AppText>
        ))}
        {mailEnabled && <MailReplies />}
      </Card>
    </>
  );
}
