import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';
import { space, themedStyles, useColors } from '@/theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/Button';
import { Row, Stack } from '../common/Layout';
import { Layer } from '../common/Layer';

interface Props<Photo> {
  photos: Photo[];
  startAt: number;
  renderPhoto: (photo: Photo, size: Size<number>) => ReactElement;
  onClose: () => void;
}

const MAX_ZOOM = 4;

/** Full screen. A pinch or a double tap zooms, and a swipe or the arrows turn to the next photo. */
export function PhotoViewer<Photo extends Size<number>>(props: Props<Photo>): ReactElement {
  const { photos, startAt, renderPhoto, onClose } = props;
  const styles = useStyles();
  const { onStage } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [index, setIndex] = useState(startAt);
  const gallery = useRef<GalleryRefType>(null);
  const turn = (by: number): void => gallery.current?.setIndex(index + by);

  return (
    <Layer label="Photos" onClose={onClose}>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.stage, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.bar}>
          <IconButton label="Close" icon="close" variant="filled" onPress={onClose} />
          <Stack fill gap="xs">
            <AppText variant="label" color={onStage} aria-live="polite">
              Photo {index + 1} of {photos.length}
            </AppText>
            <AppText variant="tiny" color={onStage}>
              Double-tap to zoom
            </AppText>
          </Stack>
          <IconButton
            label="Previous photo"
            icon="chevron-left"
            variant="filled"
            disabled={index === 0}
            onPress={() => turn(-1)}
          />
          <IconButton
            label="Next photo"
            icon="chevron-right"
            variant="filled"
            disabled={index >= photos.length - 1}
            onPress={() => turn(1)}
          />
        </Row>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          {height > 0 && (
            <Gallery
              ref={gallery}
              data={photos}
              initialIndex={startAt}
              maxScale={MAX_ZOOM}
              tapOnEdgeToItem={false}
              onIndexChange={setIndex}
              renderItem={(photo) => renderPhoto(photo, fitContainer(photo.width / photo.height, { width, height }))}
            />
          )}
        </View>
      </GestureHandlerRootView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  bar: { padding: space.sm },
  frame: { flex: 1, overflow: 'hidden' },
}));
