import type { Photo } from '@campus/domain/schemas/report';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { usePhotoSource } from '@/hooks/reports/usePhotoSource';
import { radius, space, themedStyles } from '@/theme';

function Picture({ uri, label }: { uri: string; label: string }): ReactElement {
  return (
    // A browser would otherwise drag the image instead of swiping it.
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Image source={uri} accessibilityLabel={label} cachePolicy="none" style={StyleSheet.absoluteFill} />
    </View>
  );
}

interface ThumbnailProps {
  photo: Photo;
  label: string;
  height: number;
  onOpen: (photo: Photo) => void;
}

export function Thumbnail({ photo, label, height, onOpen }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { data, isError, refetch } = usePhotoSource(photo.fileRef, 'thumb');
  const width = height * Math.min(Math.max(photo.width / photo.height, 0.6), 1.4);
  return (
    <Touchable
      aria-label={isError ? `${label} did not load. Try again` : label}
      onPress={() => (isError ? void refetch() : onOpen(photo))}
      style={[styles.centered, styles.thumbnail, { width, height }]}
    >
      {data ? <Picture uri={data} label={label} /> : <Icon name={isError ? 'refresh' : 'image'} />}
    </Touchable>
  );
}

/** Shows the thumbnail until the whole photo has come. */
export function FullPhoto({ photo, width, height }: { photo: Photo; width: number; height: number }): ReactElement {
  const styles = useStyles();
  const small = usePhotoSource(photo.fileRef, 'thumb').data;
  const { data, isError } = usePhotoSource(photo.fileRef, 'full');
  const uri = data ?? small;
  return (
    <View style={[styles.centered, { width, height }]}>
      {uri && <Picture uri={uri} label={data ? 'Photo at full size' : 'Photo preview'} />}
      {!data && (
        <AppText variant="small" style={styles.note}>
          {isError ? 'The full photo did not load. Open it again to retry.' : 'Loading the full photo…'}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  thumbnail: { maxWidth: '100%', overflow: 'hidden', borderRadius: radius.inner, backgroundColor: colors.fill },
  note: { padding: space.sm, borderRadius: radius.inner, backgroundColor: colors.card },
}));
