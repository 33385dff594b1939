import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Choices } from '@/components/common/Chip';
import { ListRow, SectionLabel, SwitchRow } from '@/components/common/ListRow';
import { PrivacyLink } from '@/components/common/PrivacyLink';
import { Screen } from '@/components/common/Screen';
import { Profile } from '@/components/settings/Profile';
import { useAccount } from '@/hooks/account/useAccount';
import { useWalk } from '@/hooks/escorts/useEscort';
import { useOrg, useOrgs } from '@/hooks/organizations/useOrgs';
import { changePreferences } from '@/store/sessionStore';
import { CallerDetailsSheet } from './CallerDetailsSheet';
import { DeleteAccountSheet, EndEscortFirst, SignOutSheet } from './LeavingSheets';
import { MissingPermissions } from './MissingPermissions';
import { RenameSheet } from './RenameSheet';
import { WhileClosed } from './WhileClosed';

function OpenSheet({ name, onClose }: { name: SheetName; onClose: () => void }): ReactElement {
  const escort = useWalk();
  if (name === 'rename') return <RenameSheet onClose={onClose} />;
  if (name === 'details') return <CallerDetailsSheet onClose={onClose} />;
  if (escort) return <EndEscortFirst onClose={onClose} />;
  return name === 'signOut' ? <SignOutSheet onClose={onClose} /> : <DeleteAccountSheet onClose={onClose} />;
}

type SheetName = 'rename' | 'details' | 'signOut' | 'delete';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user, preferences } = useAccount();
  const org = useOrg();
  const orgs = useOrgs().data ?? [];
  const [sheet, setSheet] = useState<SheetName | null>(null);

  return (
    <Screen title="Settings">
      <Profile user={user} role={org.role} onRename={() => setSheet('rename')} />
      <MissingPermissions />
      <Card>
        <ListRow
          icon="contact-emergency"
          title="For responders"
          detail={[user.phone, user.responderNote].filter(Boolean).join(' · ') || 'Your number, and a note'}
          onPress={() => setSheet('details')}
        />
      </Card>

      <SectionLabel>Organization</SectionLabel>
      <Card>
        <ListRow
          icon="school"
          title={org.name}
          detail={orgs.length > 1 ? 'Reports and escorts go here. Alerts come from all of yours.' : undefined}
        />
        {orgs.length > 1 && (
          <Choices
            label="Organization"
            options={orgs.map(({ id, name }) => ({ value: id, label: name }))}
            value={org.id}
            onChange={(orgId) => changePreferences({ orgId })}
          />
        )}
        <ListRow icon="add" title="Join another organization" onPress={() => navigation.navigate('JoinAnother')} />
      </Card>

      <WhileClosed />

      <SectionLabel>Preferences</SectionLabel>
      <Card>
        <SwitchRow
          icon="notifications"
          title="All notifications"
          detail="When off, only emergencies and your own escort notify you."
          value={preferences.notifications === 'all'}
          onChange={(all) => changePreferences({ notifications: all ? 'all' : 'urgent' })}
        />
        <ListRow icon="contacts" title="Check-in contacts" onPress={() => navigation.navigate('Contacts')} />
      </Card>

      <SectionLabel>Account</SectionLabel>
      <Card>
        <ListRow icon="fingerprint" title="Passkeys" onPress={() => navigation.navigate('Passkeys')} />
        <ListRow icon="logout" tone="neutral" title="Sign out" onPress={() => setSheet('signOut')} />
        <ListRow icon="delete-outline" tone="danger" title="Delete account" onPress={() => setSheet('delete')} />
      </Card>
      <PrivacyLink />

      {sheet && <OpenSheet name={sheet} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
