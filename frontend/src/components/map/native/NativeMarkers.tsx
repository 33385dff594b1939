import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import { ACCURACY_FILL_OPACITY, MARKER_STACKING, type Scene, type SceneEvents } from '../surface';
import { toLatLng, toLatLon } from './region';

const ACCURACY_ALPHA = Math.round(ACCURACY_FILL_OPACITY * 255).toString(16);
const CENTRE = { x: 0.5, y: 0.5 };

interface Props extends Pick<SceneEvents, 'onPick' | 'onMarkerPress'> {
  scene: Scene;
}

export function NativeMarkers({ scene, onPick, onMarkerPress }: Props): ReactElement {
  const { markers, trail, palette, pickable } = scene;
  return (
    <>
      {trail.length > 1 && <Polyline coordinates={trail.map(toLatLng)} strokeColor={palette.trail} strokeWidth={4} />}
      {markers.map((marker, index) => {
        const { id, kind, label, accuracyM } = marker;
        const colour = palette.marker[kind];
        const draggable = pickable && index === 0;
        return (
          // Made anew when it stops being draggable, so that it returns from where it was dropped.
          <Fragment key={`${id} ${kind} ${draggable}`}>
            {accuracyM ? (
              <Circle
                center={toLatLng(marker)}
                radius={accuracyM}
                strokeColor={colour}
                fillColor={`${colour}${ACCURACY_ALPHA}`}
                zIndex={1}
              />
            ) : null}
            <Marker
              identifier={id}
              coordinate={toLatLng(marker)}
              title={label}
              titleVisibility="visible"
              pinColor={colour}
              anchor={kind === 'person' ? CENTRE : undefined}
              zIndex={MARKER_STACKING[kind]}
              draggable={draggable}
              stopPropagation
              onDragEnd={({ nativeEvent }) => onPick(toLatLon(nativeEvent.coordinate))}
              onPress={() => onMarkerPress(id)}
            >
              {kind === 'person' ? (
                <View style={[styles.dot, { backgroundColor: colour, borderColor: palette.markerRim }]} />
              ) : undefined}
            </Marker>
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ dot: { width: 22, height: 22, borderRadius: 11, borderWidth: 3 } });
