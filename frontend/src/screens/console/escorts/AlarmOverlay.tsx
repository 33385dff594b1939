import { SECOND } from '@campus/domain/rules/time';
import type { Escort } from '@campus/domain/schemas/escort';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Stack } from '@/components/common/Layout';
import { EmergencyHead } from '@/components/escort/EmergencyHead';
import { EscortBadges } from '@/components/escort/EscortBadges';
import { EscortFacts } from '@/components/escort/EscortFacts';
import { destinationMarker, walkerMarkers } from '@/components/escort/markers';
import { Layer } from '@/components/common/Layer';
import { alarmReason } from '@/components/escort/wording';
import { CampusMap } from '@/components/map/CampusMap';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useWalk } from '@/hooks/escorts/useEscort';
import { useAcknowledgeAlarm, useAlarms } from '@/hooks/escorts/useEscortDesk';
import { useJustChanged } from '@/hooks/device/useJustChanged';
import { useServerNow } from '@/hooks/device/useNow';
import { useOrg, useOrgs } from '@/hooks/organizations/useOrgs';
import { deskSound } from '@/services/device/deskSound';
import { isHeld } from '@/services/escort/walk';
import { changePreferences } from '@/store/sessionStore';
import { COLUMN_WIDTH, radius, space, themedStyles } from '@/theme';
import { countOf, formatSpan } from '@/utils/format';
import { useOpenEscort } from './useOpenEscort';

/** An alarm that takes another's place cannot be acknowledged for this long: a click on its way was meant for the other. */
const READ_FIRST_MS = 1.5 * SECOND;

interface Props {
  escort: Escort;
  others: number;
  onHide: () => void;
}

function Alarm({ escort, others, onHide, unread }: Props & { unread: boolean }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const now = useServerNow(SECOND);
  const campus = useCampusMap();
  const elsewhere = useOrg().id !== escort.orgId;
  const orgName = useOrgs().data?.find(({ id }) => id === escort.orgId)?.name;
  const muted = useStore(deskSound.blocked);
  const acknowledge = useAcknowledgeAlarm();
  const open = useOpenEscort();

  const respond = (): void => {
    if (elsewhere) changePreferences({ orgId: escort.orgId });
    open(escort.id);
  };
  const age = formatSpan(now - Date.parse(escort.alarm?.raisedAt ?? escort.serverTime));

  return (
    <View style={[styles.ground, { paddingTop: top }]}>
      <View style={styles.column}>
        <EmergencyHead
          icon="warning"
          title={`Escort alarm: ${escort.userName}`}
          text={`${alarmReason(escort)} · ${age} ago${elsewhere ? ` · ${orgName}` : ''}`}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <ScrollView tabIndex={0} style={styles.facts} contentContainerStyle={styles.content}>
            <EscortBadges escort={escort} />
            <EscortFacts escort={escort} places={campus.places} now={now} />
            <CampusMap
              campus={campus}
              markers={[...walkerMarkers(escort, true), destinationMarker(escort)]}
              interactive={false}
              label="Map of the last point"
              style={styles.map}
            />
          </ScrollView>
          <Stack gap="sm" style={styles.actions}>
            {others > 0 && <Callout tone="danger" icon="warning" text={`${countOf(others, 'more alarm')} waiting.`} />}
            {muted && (
              <Callout
                tone="caution"
                icon="volume-off"
                text="The browser is blocking the siren until you click this page."
              />
            )}
            <ErrorCallout error={acknowledge.error} />
            <Button
              label="Acknowledge"
              tone="danger"
              size="large"
              disabled={unread}
              busy={acknowledge.isPending}
              onPress={() => void acknowledge.mutateAsync(escort.id).then(respond, () => undefined)}
            />
            {acknowledge.isError && <Button label="Hide until the server is back" variant="bare" onPress={onHide} />}
          </Stack>
        </View>
      </View>
    </View>
  );
}

function FirstAlarm(props: Props): ReactElement {
  const { id } = props.escort;
  return <Alarm key={id} {...props} unread={useJustChanged(id, READ_FIRST_MS)} />;
}

/** Covers every screen for as long as an alarm is unacknowledged, unless it is that of the officer who holds this device. */
export function AlarmOverlay(): ReactElement | null {
  const { alarms, hide } = useAlarms();
  const walk = useWalk();
  const [first, ...others] = alarms.filter(({ id }) => id !== walk?.escort.id || !isHeld(walk));
  if (!first) return null;
  return (
    <Layer label="Escort alarm" rank="alarm">
      <FirstAlarm escort={first} others={others.length} onHide={hide} />
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.alarmGround },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
  sheet: {
    flex: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  // The dialog puts the focus here, so that a key already on its way cannot acknowledge.
  facts: { outlineStyle: 'solid', outlineWidth: 0 },
  content: { flexGrow: 1, gap: space.md, padding: space.gutter, paddingBottom: 0 },
  map: { minHeight: 160, borderRadius: radius.inner },
  actions: { padding: space.gutter, paddingTop: space.md },
}));
