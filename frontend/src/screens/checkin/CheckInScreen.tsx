import { checkInText, type CheckInChannel } from '@campus/domain/rules/checkInMessage';
import { LIMITS } from '@campus/domain/rules/limits';
import { typedText } from '@campus/domain/schemas/common';
import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { ChannelBar } from '@/components/checkin/ChannelBar';
import { ShareResultSheet } from '@/components/checkin/ShareResultSheet';
import { LocationNotice } from '@/components/checkin/LocationNotice';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { CallButtons } from '@/components/common/CallButtons';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Card } from '@/components/common/Card';
import { Chip, Choices } from '@/components/common/Chip';
import { Field } from '@/components/common/Field';
import { Row, Stack } from '@/components/common/Layout';
import { SectionLabel } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { CampusMap } from '@/components/map/CampusMap';
import type { CampusMapHandle } from '@/components/map/types';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useCheckInImage } from '@/hooks/checkin/useCheckInImage';
import { useCheckInPosition } from '@/hooks/checkin/useCheckInPosition';
import { useSendCheckIn } from '@/hooks/checkin/useCheckIns';
import { useContacts } from '@/hooks/checkin/useContacts';
import { useGoBack } from '@/hooks/device/useGoBack';
import { useDeviceNow } from '@/hooks/device/useNow';
import { useOrg } from '@/hooks/organizations/useOrgs';
import { radius, space } from '@/theme';
import { CheckInHistory } from './CheckInHistory';
import { useCheckInDraft } from './useCheckInDraft';

const STATUSES = [
  { value: 'ok', label: 'OK', icon: 'check-circle', tone: 'safe' },
  { value: 'help', label: 'Need Help', icon: 'error', tone: 'danger' },
] as const;

const noteSchema = typedText('The note', LIMITS.checkInNote);

export function CheckInScreen(): ReactElement {
  const navigation = useNavigation();
  const org = useOrg();
  const now = useDeviceNow();
  const { kind, note, leftOut, edit, markSent } = useCheckInDraft();
  const contacts = useContacts().data ?? [];
  const { position, access, ask } = useCheckInPosition();
  const campus = useCampusMap();
  const map = useRef<CampusMapHandle>(null);
  const send = useSendCheckIn(useCheckInImage(map, campus, position));
  const noteError = noteSchema.safeParse(note).error?.issues[0]?.message;

  const sendBy = (channel: CheckInChannel): void => {
    Keyboard.dismiss();
    const chosen = contacts.filter(({ id }) => !leftOut.includes(id));
    send.mutate(
      { kind, note, position, channel, contacts: chosen },
      { onSuccess: ({ outcome }) => outcome !== 'cancelled' && markSent() },
    );
  };

  return (
    <Screen
      title="Check-In"
      subtitle="Tell friends or family how you are"
      onBack={useGoBack()}
      footer={
        <>
          <ErrorCallout error={send.error} />
          <SectionLabel>{`Send “${kind === 'ok' ? 'OK' : 'Need Help'}” by`}</SectionLabel>
          <ChannelBar
            tone={kind === 'ok' ? 'brand' : 'danger'}
            disabled={Boolean(noteError)}
            busy={send.isPending ? send.variables.channel : undefined}
            onChoose={sendBy}
          />
        </>
      }
    >
      <Choices label="Status" options={STATUSES} value={kind} onChange={(kind) => edit({ kind })} />
      {kind === 'help' && (
        <Callout tone="danger" icon="shield" text="A check-in does not reach campus security.">
          <Button
            label="Report to security"
            size="small"
            tone="danger"
            variant="outlined"
            onPress={() => navigation.navigate('ReportForm')}
          />
          <CallButtons org={org} />
        </Callout>
      )}
      <Field
        label="Note (optional)"
        multiline
        value={note}
        onChangeText={(note) => edit({ note })}
        limit={LIMITS.checkInNote}
        error={noteError}
      />

      <Stack gap="xs">
        <AppText variant="label">Recipients for SMS and email</AppText>
        <Row wrap>
          {contacts.map(({ id, name }) => {
            const chosen = !leftOut.includes(id);
            const toggle = (): void =>
              edit({ leftOut: chosen ? [...leftOut, id] : leftOut.filter((other) => other !== id) });
            return (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                icon={chosen ? 'check' : undefined}
                selected={chosen}
                onPress={toggle}
              />
            );
          })}
          <Chip
            label={contacts.length > 0 ? 'Edit contacts' : 'Add a contact'}
            icon="person-add"
            onPress={() => navigation.navigate('Contacts')}
          />
        </Row>
      </Stack>

      {!position?.live && <LocationNotice access={access} ask={ask} />}
      <Card style={styles.preview}>
        {position && (
          <CampusMap
            ref={map}
            campus={campus}
            markers={[
              { id: 'me', kind: 'report', lat: position.lat, lon: position.lon, accuracyM: position.accuracyM },
            ]}
            interactive={false}
            label={position.live ? 'Map of where you are' : 'Map of your last known position'}
            style={styles.map}
          />
        )}
        <AppText variant="small" selectable testID="check-in-message" style={styles.message}>
          {checkInText({ kind, note, position }, now)}
        </AppText>
      </Card>

      <AppText variant="small" tone="muted">
        Facebook takes only the link, so the words are copied for you to paste.
      </AppText>

      <CheckInHistory />
      {send.data && <ShareResultSheet result={send.data} onClose={send.reset} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { padding: space.md },
  map: { flexGrow: 0, height: 200, borderRadius: radius.inner },
  message: { paddingHorizontal: space.xs },
});
