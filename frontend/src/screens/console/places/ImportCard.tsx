import type { ImportResult } from '@campus/domain/schemas/place';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { AppText } from '@/components/common/AppText';
import { formatPoint } from '@/components/map/formatPoint';
import { useImportPlaces } from '@/hooks/places/usePlaces';
import type { PickedDocument } from '@/services/files/pickDocument';
import { countOf } from '@/utils/format';

const LISTED = 8;

interface Props {
  document: PickedDocument;
  preview: ImportResult;
  /** With what was done, if anything. */
  onClose: (outcome?: string) => void;
}

/** What a file would change, before anything has. */
export function ImportCard({ document, preview, onClose }: Props): ReactElement {
  const { added, unchanged, notes } = preview;
  const listed = preview.preview.slice(0, LISTED);
  const importing = useImportPlaces();
  const apply = (): void =>
    importing.mutate(
      { document, dryRun: false },
      { onSuccess: (result) => onClose(`Added ${countOf(result.added, 'place')}.`) },
    );

  return (
    <Card>
      <View>
        <AppText variant="subtitle">
          {added > 0 ? `${countOf(added, 'place')} will be added` : 'Nothing new in this file'}
        </AppText>
        <AppText variant="small" tone="muted">
          From {document.name}. {unchanged > 0 && `Already here: ${countOf(unchanged, 'place')}. `}Nothing is removed.
        </AppText>
      </View>
      {notes.map((note) => (
        <Callout key={note} tone="caution" text={note} />
      ))}
      <ErrorCallout error={importing.error} />
      {added > 0 && <Button label={`Add ${countOf(added, 'place')}`} busy={importing.isPending} onPress={apply} />}
      <Button
        label={added > 0 ? 'Cancel' : 'Close'}
        variant="bare"
        disabled={importing.isPending}
        onPress={() => onClose()}
      />
      {listed.map((place, index) => (
        <View key={index}>
          <AppText variant="label">{place.name}</AppText>
          <AppText variant="tiny" tone="muted">
            {formatPoint(place)}
          </AppText>
        </View>
      ))}
      {added > listed.length && (
        <AppText variant="small" tone="muted">
          and {(added - listed.length).toLocaleString('en')} more
        </AppText>
      )}
    </Card>
  );
}
