import { DESK_NAMES, type Side } from '@campus/domain/rules/access';
import type { Photo, Report } from '@campus/domain/schemas/report';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row, Stack } from '@/components/common/Layout';
import { LinkedText } from '@/components/common/LinkedText';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { CampusMap } from '@/components/map/CampusMap';
import { formatPoint } from '@/components/map/formatPoint';
import type { MapMarker } from '@/components/map/types';
import { Fact } from '@/components/reports/Fact';
import { StatusBadge, UrgentBadge } from '@/components/reports/StatusBadge';
import { joinFacts, photosArriving, placeLine, placeName, timesLine } from '@/components/reports/wording';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useServerNow } from '@/hooks/device/useNow';
import { radius, space } from '@/theme';
import { ForTheDesk } from './ForTheDesk';
import { Thumbnail } from './ServerPhoto';

/** A still map, which the thread can scroll over. A press opens one that moves. */
function ReportMap({ pin, place }: { pin: MapMarker; place: string }): ReactElement {
  const campus = useCampusMap();
  const [enlarged, setEnlarged] = useState(false);
  const map = { campus, markers: [pin], label: `Map of the report's position: ${place}` };
  return (
    <Stack gap="xs" style={styles.half}>
      <View>
        <CampusMap {...map} interactive={false} style={styles.map} />
        <Touchable aria-label="Enlarge the map" onPress={() => setEnlarged(true)} style={styles.enlarge}>
          <Icon name="open-in-full" size={20} />
        </Touchable>
      </View>
      <AppText variant="tiny" tone="muted" selectable>
        {formatPoint(pin)}
      </AppText>
      <Sheet visible={enlarged} title={place} onClose={() => setEnlarged(false)}>
        <CampusMap {...map} style={[styles.map, styles.largeMap]} />
      </Sheet>
    </Stack>
  );
}

export function OriginalReport({
  report,
  side,
  onOpenPhoto,
}: {
  report: Report;
  side: Side;
  onOpenPhoto: (photo: Photo) => void;
}): ReactElement {
  const now = useServerNow();
  const { id, lat, lon, accuracyM, text, photos } = report;
  const arriving = photosArriving(report);
  return (
    <Card style={styles.card}>
      <Row wrap>
        <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
          {report.categoryName}
        </AppText>
        {side === 'desk' && report.urgent && <UrgentBadge />}
        <StatusBadge status={report.status} />
      </Row>
      <View style={styles.halves}>
        <Stack gap="sm" style={styles.half}>
          {text !== '' && <LinkedText text={text} />}
          {photos.length > 0 && (
            <Row wrap>
              {photos.map((photo, index) => (
                <Thumbnail key={photo.id} photo={photo} label={`Photo ${index + 1}`} height={96} onOpen={onOpenPhoto} />
              ))}
            </Row>
          )}
          {arriving && <Fact icon="downloading" text={arriving} tone="brand" />}
          <Fact icon={lat === null ? 'location-off' : 'place'} text={placeLine(report, now)} tone="neutral" />
          <Fact
            icon={report.anonymous ? 'visibility-off' : 'person'}
            text={joinFacts(report.reporterName, `to ${DESK_NAMES[report.destination]}`, timesLine(report, now))}
          />
          {side === 'desk' && <ForTheDesk report={report} />}
        </Stack>
        {lat !== null && lon !== null && (
          <ReportMap
            pin={{ id, kind: 'report', lat, lon, accuracyM }}
            place={placeName(report) || 'Reported position'}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  halves: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  map: { height: 170, borderRadius: radius.inner },
  enlarge: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: space.sm },
  largeMap: { height: 420 },
});
