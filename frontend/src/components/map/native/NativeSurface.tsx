import type { LatLon } from '@campus/domain/rules/geo';
import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { captureView } from '../captureView';
import type { SurfaceProps } from '../surface';
import { NativeMarkers } from './NativeMarkers';
import { NativePlaces } from './NativePlaces';
import { regionAround, toLatLng, toLatLon } from './region';

/** In a view taller than this a tap misses by miles, so there it only zooms in. */
const TALLEST_FOR_PICKING_DEGREES = 0.4;
const ZOOM_STEP = 8;

/** The phone's own map: Apple's on iOS, Google's on Android. */
export function NativeSurface({ campus, scene, ref, ...events }: SurfaceProps): ReactElement {
  const { bounds, following, inset, interactive, pickable, palette } = scene;
  const { onPick, onMarkerPress, onUserMove, onDrawn } = events;
  const frame = useRef<View>(null);
  const map = useRef<MapView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [ready, setReady] = useState(false);
  const [reported, setReported] = useState<Region>();
  const wanted = useMemo(() => (bounds ? regionAround(bounds) : undefined), [bounds]);
  const region = reported ?? wanted;
  // Google's map throws when it is asked to fit anything before it has a size.
  const usable = ready && size.width > 0 && size.height > 0;

  useEffect(() => {
    if (!usable) return;
    if (following && wanted) map.current?.animateToRegion(wanted, 0);
    onDrawn();
  }, [usable, following, wanted, size.width, size.height, inset.top, inset.bottom, onDrawn]);

  useImperativeHandle(ref, () => ({
    // view-shot sees only a black box where Google's map is, and Apple's own snapshot fetches tiles anew.
    snapshot: () =>
      Platform.OS === 'android' && map.current
        ? map.current.takeSnapshot({ format: 'png', result: 'file' })
        : captureView(frame),
  }));

  const tap = (point: LatLon): void => {
    if (!pickable) return;
    if (region && region.latitudeDelta <= TALLEST_FOR_PICKING_DEGREES) return onPick(point);
    const delta = (region?.latitudeDelta ?? 90) / ZOOM_STEP;
    onUserMove();
    map.current?.animateToRegion({ ...toLatLng(point), latitudeDelta: delta, longitudeDelta: delta });
  };

  const area = { left: 0, top: inset.top, width: size.width, height: size.height - inset.top - inset.bottom };
  return (
    <View
      ref={frame}
      testID="system-map-frame"
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={wanted}
        mapPadding={usable ? { ...inset, left: 0, right: 0 } : undefined}
        userInterfaceStyle={palette.dark ? 'dark' : 'light'}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsScale
        onMapReady={() => setReady(true)}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && tap(toLatLon(nativeEvent.coordinate))}
        onPoiClick={({ nativeEvent }) => tap(toLatLon(nativeEvent.coordinate))}
        // Only Google's map says whether a move was a gesture. On Apple's, these two stand in.
        onPanDrag={onUserMove}
        onDoublePress={onUserMove}
        onRegionChangeComplete={(next, { isGesture }) => {
          setReported(next);
          if (isGesture) onUserMove();
        }}
      >
        {region && <NativePlaces places={campus.places} region={region} area={area} scene={scene} onTap={tap} />}
        <NativeMarkers scene={scene} onPick={onPick} onMarkerPress={onMarkerPress} />
      </MapView>
    </View>
  );
}
