import { type LatLon, placeAt } from '@campus/domain/rules/geo';
import type { ImportResult, Place } from '@campus/domain/schemas/place';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '@/components/common/Screen';
import { CampusMap } from '@/components/map/CampusMap';
import { formatPoint } from '@/components/map/formatPoint';
import { PlaceSearch } from '@/components/map/PlaceSearch';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useGoBack } from '@/hooks/device/useGoBack';
import type { PickedDocument } from '@/services/files/pickDocument';
import { radius, space, themedStyles, TOUCH_TARGET, useIsDeskSize } from '@/theme';
import { ImportCard } from './ImportCard';
import { draftOf, type PlaceDraft, readDraft } from './placeDraft';
import { PlaceEditor } from './PlaceEditor';
import { PlacesOverview } from './PlacesOverview';
import { usePlaceDraft } from './usePlaceDraft';

type Task =
  | { kind: 'overview'; outcome?: string }
  | { kind: 'edit'; draft: PlaceDraft }
  | { kind: 'import'; document: PickedDocument; preview: ImportResult };

export function PlacesScreen(): ReactElement {
  const styles = useStyles();
  const desk = useIsDeskSize();
  const goBack = useGoBack();
  const stored = useCampusMap();
  const { kept, leftAt, keep, drop } = usePlaceDraft(stored.places);
  const [chosen, setTask] = useState<Task>();
  const task: Task = chosen ?? (kept ? { kind: 'edit', draft: kept } : { kind: 'overview' });
  /** Where the map was last sent. Empty is the whole campus. */
  const [view, setView] = useState<{ focus: LatLon[]; key: number }>({ focus: [], key: 0 });
  const lookAt = (focus: LatLon[]): void => setView(({ key }) => ({ focus, key: key + 1 }));

  const incoming = task.kind === 'import' ? task.preview.preview : undefined;
  const places = useMemo(
    (): Place[] =>
      incoming?.length
        ? incoming.map((place, index) => ({ ...place, id: `new-${index}`, outline: null }))
        : stored.places,
    [incoming, stored.places],
  );
  const point = task.kind === 'edit' ? readDraft(task.draft).point : undefined;
  const edit = (draft: PlaceDraft): void => {
    setTask({ kind: 'edit', draft });
    keep(draft);
  };
  const close = (outcome?: string): void => {
    setTask({ kind: 'overview', outcome });
    drop();
  };

  const pick = (at: LatLon): void => {
    if (task.kind === 'edit') return edit({ ...task.draft, position: formatPoint(at) });
    const place = task.kind === 'overview' && placeAt(at, places);
    if (place) edit(draftOf(place));
  };

  const map = (
    <View style={[styles.map, desk ? styles.mapOnDesk : styles.mapOnPhone]}>
      <CampusMap
        campus={{ ...stored, places }}
        label={incoming ? 'Map of the first places in the file' : 'Map of the campus places'}
        markers={point ? [{ id: 'place', kind: 'report', ...point }] : []}
        focus={view.focus}
        focusKey={view.key}
        inset={{ top: incoming ? 0 : space.md + TOUCH_TARGET, bottom: 0 }}
        onPick={pick}
      />
      {task.kind === 'overview' && places.length > 0 && (
        <View style={styles.search}>
          <PlaceSearch
            places={places}
            onChoose={(place) => {
              edit(draftOf(place));
              lookAt([place]);
            }}
          />
        </View>
      )}
    </View>
  );

  const panel =
    task.kind === 'edit' ? (
      <PlaceEditor
        draft={task.draft}
        leftAt={leftAt}
        onChange={edit}
        onPositionTyped={(typed) => lookAt([typed])}
        onClose={close}
      />
    ) : task.kind === 'import' ? (
      <ImportCard document={task.document} preview={task.preview} onClose={close} />
    ) : (
      <PlacesOverview
        outcome={task.outcome}
        onAdd={() => edit({ name: '', position: '' })}
        onPreview={(document, preview) => {
          setTask({ kind: 'import', document, preview });
          lookAt([]);
        }}
      />
    );

  return (
    <Screen title="Places" onBack={goBack} layout={desk ? 'fill' : 'scroll'} wide={desk}>
      {desk ? (
        <View style={styles.desk}>
          <ScrollView tabIndex={0} style={styles.side}>
            {panel}
          </ScrollView>
          {map}
        </View>
      ) : (
        <>
          {map}
          {panel}
        </>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: { flex: 1, flexDirection: 'row', gap: space.gutter, padding: space.gutter },
  side: { flexGrow: 0, width: 380 },
  map: { overflow: 'hidden', borderRadius: radius.card, borderWidth: 1, borderColor: colors.hairline },
  mapOnDesk: { flex: 1 },
  mapOnPhone: { height: 290 },
  search: { position: 'absolute', top: space.md, left: space.md, right: space.md, maxWidth: 420 },
}));
