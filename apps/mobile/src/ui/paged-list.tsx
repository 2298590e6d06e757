import { LegendList } from '@legendapp/list/react-native';
import type { Page } from '@tackle/core';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/i18n';
import type { ContentWidth } from './screen';
import { CardsSkeleton, Failed } from './states';
import { contentWidths, GUTTER, useColors } from './theme';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactNode;
  empty: ReactElement;
  header?: ReactElement;
  skeleton?: ReactElement;
  /** `fill` is for a list that shares the screen's width with something else. */
  width?: ContentWidth | 'fill';
  /** Names what is listed. The list goes back to its top when this changes. */
  subject?: string;
  columns?: number;
  estimatedRowHeight?: number;
  onScroll?(offset: number): void;
}

const GAP = 12;

export const itemsOf = <Item,>(data: InfiniteData<Page<Item>> | undefined): Item[] =>
  data?.pages.flatMap((page) => page.items) ?? [];

/** A virtualised list that loads further pages as they come near, with its loading, empty and failed states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton = <CardsSkeleton />,
  width = 'narrow',
  subject,
  columns = 1,
  estimatedRowHeight = 120,
  onScroll,
}: PagedListProps<Item>) {
  const { t } = useText();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const [pulled, setPulled] = useState(false);
  const items = useMemo(() => itemsOf(query.data), [query.data]);
  // Padding, not a narrower list, so that the whole window scrolls.
  const margin = width === 'fill' ? 0 : Math.max(0, (windowWidth - contentWidths[width]) / 2);
  const side = margin + GUTTER - GAP / 2;

  const whenEmpty = query.data ? empty : query.error ? <Failed error={query.error} retry={query.refetch} /> : skeleton;
  const footer = query.isFetchNextPageError ? (
    <Failed error={query.error} retry={query.fetchNextPage} />
  ) : query.hasNextPage ? (
    <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} style={{ margin: GUTTER }} />
  ) : null;

  return (
    <LegendList
      key={`${subject} ${columns}`}
      data={items}
      extraData={renderItem}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={{ padding: GAP / 2 }}>{renderItem(item)}</View>}
      numColumns={columns}
      estimatedItemSize={estimatedRowHeight}
      recycleItems={false}
      ListHeaderComponent={header && <View style={{ padding: GAP / 2 }}>{header}</View>}
      ListEmptyComponent={<View style={{ padding: GAP / 2 }}>{whenEmpty}</View>}
      ListFooterComponent={footer}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1.5}
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ flex: 1 }}
      contentContainerStyle={{
        // The list's web build takes plain CSS, which has no `paddingHorizontal`.
        paddingLeft: side,
        paddingRight: side,
        paddingTop: GAP / 2,
        paddingBottom: bottom + GUTTER,
      }}
    />
  );
}
