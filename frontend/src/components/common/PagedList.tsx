import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme';
import { Loaded, Spinner, type Loadable } from './States';

export interface Paged<Item> extends Loadable<Item[]> {
  loadMore: () => void;
  loadingMore: boolean;
}

interface Props<Item> {
  query: Paged<Item>;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement | null;
  header?: ReactElement | null;
  contentStyle?: StyleProp<ViewStyle>;
}

export function PagedList<Item>({ query, keyOf, renderItem, empty, header, contentStyle }: Props<Item>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      data={query.data}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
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
