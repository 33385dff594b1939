import type { LatLon } from '@campus/domain/rules/geo';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ErrorCallout } from '@/components/common/Callout';
import { Row } from '@/components/common/Layout';
import { ConfirmSheet } from '@/components/common/Sheet';
import { AppText } from '@/components/common/AppText';
import { Field } from '@/components/common/Field';
import { DraftNote } from '@/components/drafts/DraftNote';
import { formatPoint } from '@/components/map/formatPoint';
import { useRemovePlace, useSavePlace } from '@/hooks/places/usePlaces';
import { usePosition } from '@/hooks/device/usePosition';
import { type PlaceDraft, readDraft } from './placeDraft';

interface Props {
  draft: PlaceDraft;
  leftAt: number | undefined;
  onChange: (draft: PlaceDraft) => void;
  onPositionTyped: (point: LatLon) => void;
  /** With what was done, if anything. */
  onClose: (outcome?: string) => void;
}

export function PlaceEditor({ draft, leftAt, onChange, onPositionTyped, onClose }: Props): ReactElement {
  const { place } = draft;
  const save = useSavePlace(place?.id);
  const remove = useRemovePlace();
  const { fix } = usePosition();
  const [tried, setTried] = useState(false);
  const [removing, setRemoving] = useState(false);
  const { fields, errors } = readDraft(draft);

  const typePosition = (position: string): void => {
    onChange({ ...draft, position });
    const { point } = readDraft({ ...draft, position });
    if (point) onPositionTyped(point);
  };

  const submit = (): void => {
    setTried(true);
    if (fields && !save.isPending) save.mutate(fields, { onSuccess: ({ name }) => onClose(`Saved ${name}.`) });
  };

  return (
    <Card>
      <AppText variant="subtitle">{place ? 'Edit place' : 'New place'}</AppText>
      <DraftNote leftAt={leftAt} onDiscard={() => onClose()} />
      <Field
        label="Name"
        value={draft.name}
        onChangeText={(name) => onChange({ ...draft, name })}
        onSubmitEditing={submit}
        error={tried ? errors.name : undefined}
      />
      <Field
        label="Latitude, longitude"
        hint={`Tap the map, drag the pin, or paste a position.${place?.outline ? ' The outline stays where it is.' : ''}`}
        placeholder="49.26665, -123.25512"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={draft.position}
        onChangeText={typePosition}
        onSubmitEditing={submit}
        error={tried ? errors.position : undefined}
      />
      {!place && fix && (
        <Button
          label="Use my position"
          icon="my-location"
          variant="outlined"
          onPress={() => typePosition(formatPoint(fix))}
        />
      )}
      <ErrorCallout error={save.error} />
      <Button label="Save place" busy={save.isPending} onPress={submit} />
      <Row wrap style={{ justifyContent: 'space-around' }}>
        <Button label="Cancel" variant="bare" onPress={() => onClose()} />
        {place && <Button label="Remove place" variant="bare" tone="danger" onPress={() => setRemoving(true)} />}
      </Row>
      {place && (
        <ConfirmSheet
          visible={removing}
          title={`Remove ${place.name}?`}
          text="It leaves everyone’s map and search. Reports already sent keep its name."
          confirmLabel="Remove"
          busy={remove.isPending}
          error={remove.error}
          onConfirm={() => remove.mutate(place.id, { onSuccess: () => onClose(`Removed ${place.name}.`) })}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}
