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
        detail="Stays connected with the screen off, and uses more battery. If “Staying connected” leaves your notifications, as after a restart, open the app."
        value={onDuty}
        onChange={(on) => changePreferences({ onDuty: on })}
      />
      {onDuty && notifications !== 'all' && (
        <Callout tone="caution" text="New reports will not notify you until you turn on All notifications." />
      )}
    </>
  );
}

/** Shows what the server has confirmed, so that it is never on while no mail would come. */
function MailReplies(): ReactElement {
  const { email, mailReplies = false } = useAccount().user;
  const change = useChangeProfile();
  return (
    <>
      <SwitchRow
        icon="mail-outline"
        title="Email me about replies"
        detail={
          change.isPending
            ? 'Saving…'
            : `If a reply to your report is unread for ${MAIL_REPLY_AFTER_MS / MINUTE} minutes, ${email} gets a link, with none of its text.`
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
        <AppText variant="small">{lines.join(' ')}</AppText>
        {mailEnabled && <MailReplies />}
      </Card>
    </>
  );
}
