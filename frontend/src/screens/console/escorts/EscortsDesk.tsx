import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Callout, ErrorCallout } from '@/components/common/Callout';
import { Stack } from '@/components/common/Layout';
import { SectionLabel } from '@/components/common/ListRow';
import { EmptyState, Loaded } from '@/components/common/States';
import { EscortRow } from '@/components/escort/EscortRow';
import { destinationMarker, walkerMarkers } from '@/components/escort/markers';
import { CampusMap } from '@/components/map/CampusMap';
import { useCampusMap } from '@/hooks/places/useCampusMap';
import { useDeskEscorts, useEscortTrail } from '@/hooks/escorts/useEscortDesk';
import { space, themedStyles, useIsDeskSize } from '@/theme';
import { EscortDetail } from './EscortDetail';
import { useOpenEscort } from './useOpenEscort';

/** With more walkers than this, names would hide the map. */
const MOST_NAMES = 20;

export function EscortsDesk({ selectedId }: { selectedId?: string }): ReactElement {
  const styles = useStyles();
  const wide = useIsDeskSize();
  const campus = useCampusMap();
  const open = useOpenEscort();
  const query = useDeskEscorts();
  const list = query.data;
  const selected = list?.find(({ id }) => id === selectedId);
  const trail = useEscortTrail(selected?.id);

  const markers = useMemo(
    () =>
      selected
        ? [...walkerMarkers(selected, true), destinationMarker(selected)]
        : (list ?? []).flatMap((escort, _, all) =>
            walkerMarkers(escort, all.length <= MOST_NAMES || escort.status === 'alarm'),
          ),
    [list, selected],
  );
  const lastPoint = selected?.lastPoint;

  return (
    <View style={wide ? styles.beside : styles.above}>
      <CampusMap
        campus={campus}
        markers={markers}
        trail={trail && lastPoint ? [...trail, lastPoint] : undefined}
        focusKey={selected?.id}
        onMarkerPress={selected ? undefined : open}
        label="Live map of escorts"
        style={wide ? styles.wideMap : styles.narrowMap}
      />
      <View style={wide ? styles.side : styles.below}>
        {selected ? (
          <EscortDetail key={selected.id} escort={selected} places={campus.places} onBack={() => open()} />
        ) : (
          <FlatList
            tabIndex={0}
            data={list}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <EscortRow escort={item} onOpen={open} />}
            windowSize={5}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <Stack>
                <SectionLabel>{`Active Escorts${list ? ` (${list.length.toLocaleString('en')})` : ''}`}</SectionLabel>
                {list && <ErrorCallout error={query.error} onRetry={() => void query.refetch()} />}
                {list && selectedId && <Callout tone="neutral" text="That escort has ended." />}
              </Stack>
            }
            ListEmptyComponent={
              <Loaded query={query}>
                {() => (
                  <EmptyState icon="directions-walk" title="No active escorts" hint="A walk shows here as it starts." />
                )}
              </Loaded>
            }
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  beside: { flex: 1, flexDirection: 'row-reverse', borderTopWidth: 1, borderColor: colors.hairline },
  above: { flex: 1 },
  wideMap: { flex: 1 },
  narrowMap: { flexGrow: 0, height: '32%' },
  side: { width: 400 },
  below: { flex: 1 },
  list: { gap: space.md, padding: space.gutter },
}));
