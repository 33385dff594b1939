import type { Place } from '@campus/domain/schemas/place';
import { type ComponentType, type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space, themedStyles } from '@/theme';
import { AppText } from '../../common/AppText';
import { captureView } from '../captureView';
import type { SurfaceProps } from '../surface';
import type { LeafletViewProps } from './LeafletView';

const revisions = new WeakMap<Place[], number>();
let lastRevision = 0;

function revisionOf(places: Place[]): number {
  if (!revisions.has(places)) revisions.set(places, (lastRevision += 1));
  return revisions.get(places) ?? lastRevision;
}

interface Props extends SurfaceProps {
  /** Handed in, because a browser loads it late. */
  view: ComponentType<LeafletViewProps>;
}

export function LeafletSurface({ view: LeafletView, campus, scene, ref, ...events }: Props): ReactElement {
  const styles = useStyles();
  const frame = useRef<View>(null);
  useImperativeHandle(ref, () => ({ snapshot: () => captureView(frame) }), []);

  return (
    <View ref={frame} collapsable={false} style={StyleSheet.absoluteFill}>
      <LeafletView
        {...events}
        scene={scene}
        tileUrl={campus.tileUrl}
        inWebView={Platform.OS !== 'web'}
        placesRevision={revisionOf(campus.places)}
        loadPlaces={() => Promise.resolve(campus.places)}
        dom={{ style: { flex: 1 }, nestedScrollEnabled: scene.interactive }}
      />
      {campus.tileUrl && campus.tileCredit && (
        <AppText variant="tiny" style={styles.credit}>
          {campus.tileCredit}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Above Leaflet's own layers, which go up to 1,000.
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    zIndex: 1001,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
  },
}));
