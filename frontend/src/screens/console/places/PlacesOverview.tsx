import type { ImportResult } from '@campus/domain/schemas/place';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { AppText } from '@/components/common/AppText';
import { useImportPlaces, usePlaces } from '@/hooks/places/usePlaces';
import { pickDocument, type PickedDocument } from '@/services/files/pickDocument';
import { countOf, messageOf } from '@/utils/format';

interface Props {
  /** What was last done. */
  outcome: string | undefined;
  onAdd: () => void;
  onPreview: (document: PickedDocument, preview: ImportResult) => void;
}

export function PlacesOverview({ outcome, onAdd, onPreview }: Props): ReactElement {
  const { places, loading, error, retry } = usePlaces();
  const previewing = useImportPlaces();
  const [refusal, setRefusal] = useState<string>();

  async function chooseFile(): Promise<void> {
    setRefusal(undefined);
    try {
      const document = await pickDocument();
      if (document) onPreview(document, await previewing.mutateAsync({ document, dryRun: true }));
    } catch (failure) {
      setRefusal(`Nothing was imported. ${messageOf(failure)}`);
    }
  }

  const empty = places.length === 0;
  const heading = loading
    ? 'Loading places…'
    : error
      ? 'Places'
      : empty
        ? 'No places yet'
        : countOf(places.length, 'place');
  return (
    <Card>
      <View>
        <AppText variant="subtitle">{heading}</AppText>
        <AppText variant="small" tone="muted">
          {empty
            ? 'Add your buildings, so that a report says where it is and a walker can choose where to go.'
            : 'Tap a place on the map, or search for it, to rename, move or remove it.'}
        </AppText>
      </View>
      <ErrorCallout error={error} onRetry={retry} />
      {refusal && <Callout tone="danger" icon="error-outline" text={refusal} />}
      {outcome && !refusal && (
        <View role="status">
          <Callout tone="safe" icon="check" text={outcome} />
        </View>
      )}
      <Button label="Import a file" icon="upload-file" busy={previewing.isPending} onPress={() => void chooseFile()} />
      <Button label="Add a place" icon="add-location-alt" variant="outlined" onPress={onAdd} />
      <AppText variant="small" tone="muted">
        Import a CSV file with name, latitude and longitude, or GeoJSON with points or outlines. You see what will
        change first.
      </AppText>
    </Card>
  );
}
