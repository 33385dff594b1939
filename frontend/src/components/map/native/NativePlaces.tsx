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

/** Each shape is a native view. Past this many in sight, the smallest wait for a closer look. */
const MOST_SHAPES = 500;
const DOT_RADIUS_M = 4;

const Shape = memo(function Shape({ place, palette }: { place: Place; palette: MapPalette }) {
  if (!place.outline) {
    return (
      <Circle center={toLatLng(place)} radius={DOT_RADIUS_M} fillColor={palette.wall} strokeColor={palette.wall} />
    );
  }
  return place.outline.map((polygon, index) => {
    const [outer = [], ...holes] = polygon.map((ring) => ring.map(([lon, lat]) => toLatLng({ lat, lon })));
    return (
      <Polygon
        key={index}
        coordinates={outer}
        holes={holes.length > 0 ? holes : undefined}
        fillColor={palette.building}
        strokeColor={palette.wall}
        strokeWidth={1}
      />
    );
  });
});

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
  const footprints = useMemo(() => footprintsOf(places), [places]);
  const visible = useMemo(() => {
    const inView = boundsOfRegion(region);
    return footprints.filter((footprint) => overlaps(footprint, inView));
  }, [footprints, region]);
  const labels = layOutLabels(visible, { area, project: projection(region, area), markers });

  return (
    <>
      {visible.slice(0, MOST_SHAPES).map(({ place }) => (
        <Shape key={place.id} place={place} palette={palette} />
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
