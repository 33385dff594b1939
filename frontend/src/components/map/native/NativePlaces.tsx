import type { LatLon } from '@campus/domain/rules/geo';
import type { Place } from '@campus/domain/schemas/place';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Circle, Marker, Polygon, type Region } from 'react-native-maps';
import { overlaps } from '../bounds';
import { footprintsOf } from '../footprints';
import { type Box, LABEL_FONT, layOutLabels } from '../labels';
import type { MapPalette, Scene } from '../surface';
import { boundsOfRegion, projection, toLatLng } from './region';
import { useSlots } from './useSlots';

/** Each shape is a native view. Past this many in sight, the smallest wait for a closer look. */
const MOST_OUTLINES = 500;
const MOST_DOTS = 200;
const DOT_RADIUS_M = 4;

type Rings = NonNullable<Place['outline']>[number];

const Dot = memo(function Dot({ place, palette }: { place: Place; palette: MapPalette }) {
  return <Circle center={toLatLng(place)} radius={DOT_RADIUS_M} fillColor={palette.wall} strokeColor={palette.wall} />;
});

const Outline = memo(function Outline({ rings, palette }: { rings: Rings; palette: MapPalette }) {
  const [outer = [], ...holes] = rings.map((ring) => ring.map(([lon, lat]) => toLatLng({ lat, lon })));
  // Always a list: given no holes at all, Android keeps those of the shape before.
  return (
    <Polygon
      coordinates={outer}
      holes={holes}
      fillColor={palette.building}
      strokeColor={palette.wall}
      strokeWidth={1}
    />
  );
});

function shapesOf(places: Place[]) {
  const footprints = footprintsOf(places);
  return {
    footprints,
    outlines: footprints.flatMap(
      (footprint) => footprint.place.outline?.map((rings) => ({ ...footprint, rings })) ?? [],
    ),
    dots: footprints.filter(({ place }) => !place.outline),
  };
}

interface Props {
  places: Place[];
  region: Region;
  area: Box;
  scene: Scene;
  onTap: (point: LatLon) => void;
}

/** The campus's own outlines and names, which the phone's map lacks, and which need no network. */
export function NativePlaces({ places, region, area, scene, onTap }: Props): ReactElement {
  const { markers, palette } = scene;
  const all = useMemo(() => shapesOf(places), [places]);
  const view = useMemo(() => boundsOfRegion(region), [region]);
  const outlines = useSlots(all.outlines, MOST_OUTLINES, view);
  const dots = useSlots(all.dots, MOST_DOTS, view);
  const visible = useMemo(() => all.footprints.filter((footprint) => overlaps(footprint, view)), [all, view]);
  const labels = layOutLabels(visible, { area, project: projection(region, area), markers });

  return (
    <>
      {outlines.map(({ rings }, slot) => (
        <Outline key={slot} rings={rings} palette={palette} />
      ))}
      {dots.map(({ place }, slot) => (
        <Dot key={slot} place={place} palette={palette} />
      ))}
      {labels.map(({ place, lines, width, height, drop }) => (
        // Google's map places a marker by `anchor` and Apple's by `centerOffset`. Either way it swallows a tap.
        <Marker
          key={`${place.id} ${place.name}`}
          coordinate={toLatLng(place)}
          anchor={{ x: 0.5, y: -drop / height }}
          centerOffset={{ x: 0, y: drop + height / 2 }}
          stopPropagation
          onPress={() => onTap({ lat: place.lat, lon: place.lon })}
        >
          <View collapsable={false} style={{ width, height }}>
            <Text
              allowFontScaling={false}
              style={[styles.label, { color: palette.text, textShadowColor: palette.ground }]}
            >
              {lines.join('\n')}
            </Text>
          </View>
        </Marker>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    fontSize: LABEL_FONT.size,
    lineHeight: LABEL_FONT.lineHeight,
    fontWeight: '500',
    textAlign: 'center',
    textShadowRadius: 3,
  },
});
