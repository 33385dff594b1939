import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/Button';
import { Row, Stack } from '@/components/common/Layout';
import { LocalPhotoTile } from '@/components/photos/LocalPhotoTile';
import { useLocalPhotos } from '@/hooks/reports/useLocalPhotos';
import { useOutbox } from '@/hooks/reports/useOutbox';
import { UNTRIED, withPhoto, type QueuedPhoto, type QueuedReport } from '@/services/outbox/item';
import { useColors } from '@/theme';
import { inBackground } from '@/utils/inBackground';

function stateOf({ refusal, failures }: QueuedPhoto, fraction: number | undefined): string {
  if (refusal) return `Not sent. ${refusal.message}`;
  if (fraction !== undefined) return `Sending, ${Math.round(fraction * 100)}%`;
  return failures > 0 ? 'Not sent yet. It will try again.' : 'Waiting';
}

/** The photos that are still only on this device, each with its own progress and retry. */
export function QueuedPhotos({ item }: { item: QueuedReport }): ReactElement {
  const outbox = useOutbox();
  const progress = useStore(outbox.progress);
  const { brand } = useColors();
  const waiting = item.photos.filter(({ attached }) => !attached);
  const previews = useLocalPhotos(waiting.map(({ name }) => name));
  const change = (how: (item: QueuedReport) => QueuedReport): void => inBackground(outbox.change(item.clientId, how));

  return (
    <>
      {waiting.map((photo, index) => {
        const { name, refusal } = photo;
        const label = `Photo ${item.photos.indexOf(photo) + 1}`;
        const fraction = progress[name];
        return (
          <Row key={name} gap="md">
            <LocalPhotoTile photo={previews[index] ?? { name, unusable: false }} label={label} size={56} />
            <Stack gap="xs" fill>
              <AppText
                variant="small"
                tone={refusal ? 'danger' : 'muted'}
              >{`${label}: ${stateOf(photo, fraction)}`}</AppText>
              {fraction !== undefined && (
                <View aria-hidden style={{ height: 4 }}>
                  <ProgressBar animatedValue={fraction} color={brand.solid} />
                </View>
              )}
            </Stack>
            {fraction === undefined && (photo.failures > 0 || refusal) && (
              <IconButton
                label={`Retry ${label}`}
                icon="refresh"
                onPress={() => change((current) => withPhoto(current, name, UNTRIED))}
              />
            )}
            {refusal && item.delivered && (
              <IconButton
                label={`Discard ${label}`}
                icon="delete-outline"
                onPress={() =>
                  change((current) => ({ ...current, photos: current.photos.filter((other) => other.name !== name) }))
                }
              />
            )}
          </Row>
        );
      })}
    </>
  );
}
