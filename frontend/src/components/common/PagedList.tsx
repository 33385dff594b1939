import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle, type ViewToken } from 'react-native';
import { space } from '@/theme';
import { Loaded, Spinner, type Loadable } from './States';

export interface Paged<Item> extends Loadable<Item[]> {
  loadMore: () => void;
  loadingMore: boolean;
}

interface Props<Item> {
  query: Paged<Item>;
  keyOf: (item: Item) => string;
  /** `inView` is kept only with `tracksView`. */
  renderItem: (item: Item, inView: boolean) => ReactElement;
  tracksView?: boolean;
  empty: ReactElement | null;
  header?: ReactElement | null;
  contentStyle?: StyleProp<ViewStyle>;
}

/** An item is in view when all of it shows, or when it fills most of the list. */
const IN_VIEW = { viewAreaCoveragePercentThreshold: 80 };

export function PagedList<Item>(props: Props<Item>): ReactElement {
  const { query, keyOf, renderItem, tracksView, empty, header, contentStyle } = props;
  const [inView, setInView] = useState<string[]>([]);
  const track = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) => setInView(viewableItems.map(({ key }) => key)),
    [],
  );
  return (
    <FlatList
      tabIndex={0}
      data={query.data}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item, inView.includes(keyOf(item)))}
      {...(tracksView && { viewabilityConfig: IN_VIEW, onViewableItemsChanged: track })}
      onEndReached={query.loadMore}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={query.loadingMore ? <Spinner /> : null}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, padding: space.gutter, paddingTop: space.xs } });
