import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radius, themedStyles, useColors } from '@/theme';
import { Icon } from '../common/Icon';

export interface LocalPhoto {
  name: string;
  /** Undefined while it is being shrunk, or if it could not be. */
  uri?: string;
  problem?: string;
  unusable: boolean;
}

export function LocalPhotoTile({
  photo,
  label,
  size,
}: {
  photo: LocalPhoto;
  label: string;
  size: number;
}): ReactElement {
  const styles = useStyles();
  const { muted } = useColors();
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      {photo.uri ? (
        <Image source={photo.uri} accessibilityLabel={label} cachePolicy="none" style={StyleSheet.absoluteFill} />
      ) : photo.problem ? (
        <Icon name="broken-image" tone="danger" />
      ) : (
        <ActivityIndicator aria-label={`Preparing ${label}`} color={muted} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.inner,
    backgroundColor: colors.fill,
  },
}));
