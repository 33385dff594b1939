import { LIMITS } from '@campus/domain/rules/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickFromGallery } from '@/services/media/gallery';
import { Button, IconButton } from '../common/Button';
import { Callout, ErrorCallout } from '../common/Callout';
import { Row, Stack } from '../common/Layout';
import { CameraModal } from '../photos/late';
import { LocalPhotoTile, type LocalPhoto } from '../photos/LocalPhotoTile';

interface Props {
  photos: LocalPhoto[];
  onAdd: (uris: string[]) => void;
  onRemove: (name: string) => void;
}

export function PhotoPicker({ photos, onAdd, onRemove }: Props): ReactElement {
  const [cameraOpen, setCameraOpen] = useState(false);
  const [pickError, setPickError] = useState<unknown>();
  const remaining = LIMITS.photosPerReport - photos.length;
  const look = { variant: 'outlined', disabled: remaining === 0, style: styles.source } as const;

  function pick(): void {
    setPickError(undefined);
    pickFromGallery(remaining).then(onAdd, setPickError);
  }

  return (
    <Stack gap="sm">
      <Row wrap>
        <Button {...look} label="Camera" icon="photo-camera" onPress={() => setCameraOpen(true)} />
        <Button {...look} label="Gallery" icon="photo-library" onPress={pick} />
      </Row>
      <ErrorCallout error={pickError} />
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo, index) => (
            <View key={photo.name}>
              <LocalPhotoTile photo={photo} label={`Photo ${index + 1}`} size={144} />
              <IconButton
                label={`Remove photo ${index + 1}`}
                icon="close"
                variant="filled"
                onPress={() => onRemove(photo.name)}
                style={styles.remove}
              />
            </View>
          ))}
        </Row>
      )}
      {photos.map(
        ({ name, problem, unusable }, index) =>
          problem && (
            <Callout key={name} tone={unusable ? 'danger' : 'caution'} text={`Photo ${index + 1}: ${problem}`} />
          ),
      )}
      <CameraModal
        visible={cameraOpen}
        remaining={remaining}
        onShot={(uri) => onAdd([uri])}
        onClose={() => setCameraOpen(false)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  source: { flexGrow: 1 },
  remove: { position: 'absolute', top: 4, right: 4 },
});
