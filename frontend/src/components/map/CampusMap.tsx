import type { Bounds, LatLon } from '@campus/domain/rules/geo';
import { type ReactElement, type Ref, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { CrashBoundary } from '../common/CrashBoundary';
import { boundsAround, campusBounds } from './bounds';
import { MapButton } from './MapButton';
import { MapNotice } from './MapNotice';
import { MapSurface, usesSystemMap } from './MapSurface';
import type { SurfaceHandle } from './surface';
import type { Campus, CampusMapHandle, MapInset, MapMarker } from './types';
import { useMapPalette } from './useMapPalette';

const CAPTURE_LIMIT_MS = 6000;
/** For a marker set just before the capture to reach the screen. */
const SETTLE_MS = 400;
const NO_INSET: MapInset = { top: 0, bottom: 0 };

interface Props {
  campus: Campus;
  markers?: MapMarker[];
  trail?: LatLon[];
  /** What to fit in view: by default the markers, else the campus. It is followed until the user moves the map. */
  focus?: LatLon[];
  /** A change brings the view back to `focus` even after the user has moved it, as choosing from a list should. */
  focusKey?: string | number;
  inset?: MapInset;
  /** A tap, or a drag of the first marker. */
  onPick?: (point: LatLon) => void;
  onMarkerPress?: (id: string) => void;
  interactive?: boolean;
  /** What the map shows, for a screen reader. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<CampusMapHandle>;
}

function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Whether there is anything to see without the campus's own places. */
export function hasStreets(campus: Campus): boolean {
  return Boolean(campus.tileUrl) || usesSystemMap();
}

function DrawnMap(props: Props): ReactElement {
  const { campus, markers = [], trail = [], focus, focusKey, inset = NO_INSET, interactive = true } = props;
  const { onPick, onMarkerPress, label, style, ref } = props;
  const palette = useMapPalette();
  const surface = useRef<SurfaceHandle>(null);

  const [view, setView] = useState({ focusKey, following: true });
  if (view.focusKey !== focusKey) setView({ focusKey, following: true });
  const follow = (following: boolean): void =>
    setView((now) => (now.following === following ? now : { ...now, following }));

  const wholeCampus = useMemo(() => campusBounds(campus.places), [campus.places]);
  const boundsKey = JSON.stringify(boundsAround(focus ?? markers) ?? wholeCampus ?? boundsAround(markers));
  const bounds = useMemo(() => JSON.parse(boundsKey) as Bounds | null, [boundsKey]);
  const blank = !bounds && !hasStreets(campus);

  const drawn = useRef(false);
  const onDrawn = useCallback(() => void (drawn.current = true), []);
  useImperativeHandle(ref, () => ({
    async capture() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let late = false;
      const limit = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), CAPTURE_LIMIT_MS)));
      const shoot = async (): Promise<string | null> => {
        while (!drawn.current && !late) await pause(50);
        await pause(SETTLE_MS);
        return late ? null : ((await surface.current?.snapshot()) ?? null);
      };
      const image = await Promise.race([shoot().catch(() => null), limit]);
      late = true;
      clearTimeout(timer);
      return image;
    },
  }));

  const scene = {
    markers,
    trail,
    bounds,
    following: view.following,
    inset,
    interactive,
    pickable: interactive && onPick !== undefined,
    markersPressable: interactive && onMarkerPress !== undefined,
    palette,
  };
  return (
    <View
      role={interactive ? 'group' : 'img'}
      aria-label={label}
      accessible={!interactive}
      style={[styles.frame, { backgroundColor: palette.ground }, style]}
    >
      {blank ? (
        <MapNotice>There is no campus map yet.</MapNotice>
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <MapSurface
            ref={surface}
            campus={campus}
            scene={scene}
            onPick={(point) => {
              // The map must not slide away from under the finger that placed the pin.
              follow(false);
              onPick?.(point);
            }}
            onMarkerPress={(id) => onMarkerPress?.(id)}
            onUserMove={() => follow(false)}
            onDrawn={onDrawn}
          />
          {/* Takes the touches, so that a page scrolls over a still map and a card around it can be pressed. */}
          {!interactive && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
      )}
      {interactive && bounds && (
        <MapButton
          icon="my-location"
          label="Recentre the map"
          onPress={() => follow(true)}
          style={[styles.recentre, { bottom: inset.bottom + 12 }]}
        />
      )}
    </View>
  );
}

/** A fault in the map leaves the rest of its screen, which may be an alarm. */
export function CampusMap(props: Props): ReactElement {
  const notice = (
    <View style={[styles.frame, props.style]}>
      <MapNotice>The map could not be drawn.</MapNotice>
    </View>
  );
  return (
    <CrashBoundary fallback={() => notice} resetKey={props.focusKey}>
      <DrawnMap {...props} />
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 120, overflow: 'hidden' },
  recentre: { position: 'absolute', right: 12 },
});
