import { type LatLon, metresBetween, placeAt } from '@campus/domain/rules/geo';
import type { Place } from '@campus/domain/schemas/place';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { formatPoint } from './formatPoint';
import { Button } from '../common/Button';
import { AppText } from '../common/AppText';
import { CampusMap, hasStreets } from './CampusMap';
import { MapButton } from './MapButton';
import { PlaceSearch } from './PlaceSearch';
import type { Campus, MapMarker, PickedPoint } from './types';
import { Layer } from '../common/Layer';

/** Further than this from every place, the user is off campus, and the map opens on the campus instead. */
const ON_CAMPUS_M = 1000;

interface Props {
  visible: boolean;
  title: string;
  campus: Campus;
  value: PickedPoint | null;
  here: LatLon | null;
  onDone: (point: PickedPoint) => void;
  onClose: () => void;
}

function isOnCampus(point: LatLon, places: Place[]): boolean {
  return places.length === 0 || places.some((place) => metresBetween(point, place) <= ON_CAMPUS_M);
}

function hintFor(campus: Campus, point: LatLon | null, here: LatLon | null): string {
  if (point) return 'Tap the map or drag the pin to move it.';
  if (campus.places.length > 0) return 'Tap the map, or search for a place.';
  return here || hasStreets(campus) ? 'Tap the map.' : 'Allow location to get a map of where you are.';
}

function Picker({ title, campus, value, here, onDone, onClose }: Omit<Props, 'visible'>): ReactElement {
  const styles = useStyles();
  const safe = useSafeAreaInsets();
  const { places } = campus;
  const [chosen, setChosen] = useState<PickedPoint>();
  const [searches, setSearches] = useState(0);
  const point = chosen ?? value;
  const placeName = useMemo(() => point && (point.placeName ?? placeAt(point, places)?.name), [point, places]);
  const nearHere = useMemo(() => (here && isOnCampus(here, places) ? [here] : []), [here, places]);

  const markers: MapMarker[] = [];
  if (point) markers.push({ id: 'pin', kind: 'report', lat: point.lat, lon: point.lon });
  if (here) markers.push({ id: 'here', kind: 'person', lat: here.lat, lon: here.lon });

  return (
    <View style={styles.page}>
      <CampusMap
        campus={campus}
        label="Map. Tap it to place the pin."
        markers={markers}
        focus={point ? [point] : nearHere}
        focusKey={searches}
        inset={{ top: safe.top + space.md + TOUCH_TARGET, bottom: radius.sheet }}
        onPick={({ lat, lon }) => setChosen({ lat, lon, source: 'pin' })}
        style={styles.map}
      />
      <View style={[styles.top, { top: safe.top + space.md }]}>
        <MapButton icon="arrow-back" label="Close the map" onPress={onClose} />
        {places.length > 0 && (
          <View style={styles.search}>
            <PlaceSearch
              places={places}
              onChoose={({ lat, lon, name }) => {
                setChosen({ lat, lon, source: 'place', placeName: name });
                setSearches(searches + 1);
              }}
            />
          </View>
        )}
      </View>
      <View style={[styles.sheet, { paddingBottom: safe.bottom + space.lg }]}>
        <View style={styles.column}>
          <AppText variant="caption" tone="muted" role="heading" aria-level={1}>
            {title}
          </AppText>
          <View aria-live="polite" testID="picked-place">
            <AppText variant="heading" numberOfLines={2}>
              {point ? (placeName ?? formatPoint(point)) : 'No pin yet'}
            </AppText>
          </View>
          <AppText variant="small" tone="muted" style={styles.hint}>
            {hintFor(campus, point, here)}
          </AppText>
          <Button
            label="Use this location"
            size="large"
            disabled={!point}
            onPress={() => point && onDone({ ...point, placeName: placeName ?? undefined })}
          />
        </View>
      </View>
    </View>
  );
}

/** A full-screen map for choosing one point. Nothing is reported until it is confirmed. */
export function LocationPicker({ visible, ...picker }: Props): ReactElement | null {
  if (!visible) return null;
  return (
    <Layer label={picker.title} onClose={picker.onClose}>
      <Picker {...picker} />
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  map: { flex: 1, marginBottom: -radius.sheet },
  top: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    zIndex: 1,
    maxWidth: COLUMN_WIDTH,
    flexDirection: 'row',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  search: { flex: 1 },
  sheet: {
    alignItems: 'center',
    padding: space.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, gap: space.xs },
  hint: { marginBottom: space.sm },
}));
