import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { Button } from './Button';
import { InlineError } from './ErrorState';
import { QueryState, type QuerySnapshot } from './QueryState';
import { SkeletonList } from './Skeleton';

/** The result of `useInfiniteQuery`, or of `useQuery` for a list of one page. */
interface ListQuery extends QuerySnapshot<unknown> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

interface PaginatedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'getItemType' | 'numColumns' | 'extraData' | 'testID'
> {
  query: ListQuery;
  items: readonly Item[];
  renderItem: ListRenderItem<Item>;
  keyExtractor: (item: Item, index: number) => string;
  header?: ReactNode;
  empty: ReactNode;
  skeleton?: ReactNode;
  gap?: number;
}

/** The list reports its end only once, so a request made during a refresh has to wait for it. */
function useNextPageRequest(query: ListQuery): () => void {
  const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage } =
    query;
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (isRequested && !isFetching) {
      setIsRequested(false);
      fetchNextPage?.();
    }
  }, [fetchNextPage, isFetching, isRequested]);

  return () => {
    if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) {
      setIsRequested(true);
    }
  };
}

function ListFooter({ query }: { query: ListQuery }): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <SkeletonList rowCount={1} />;
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  return (
    <View style={styles.stack}>
      <InlineError error={query.error} />
      <Button label={t('retry')} variant="secondary" onPress={() => query.fetchNextPage?.()} />
    </View>
  );
}

export function PaginatedList<Item>({
  query,
  items,
  renderItem,
  header,
  empty,
  skeleton = <SkeletonList />,
  gap = spacing.md,
  ...listProps
}: PaginatedListProps<Item>): ReactElement {
  const bottomClearance = useBottomClearance();
  const refreshProps = usePullToRefresh(query.refetch);
  const requestNextPage = useNextPageRequest(query);
  // Each cell pads half a gap on both sides, so that columns are a whole gap apart.
  const cellPadding = { paddingHorizontal: gap / 2 };

  const renderCell: ListRenderItem<Item> = useCallback(
    info => (
      <View style={[styles.cell, { paddingHorizontal: gap / 2, paddingBottom: gap }]}>
        {renderItem(info)}
      </View>
    ),
    [gap, renderItem],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      // A new first item must come into view, not push the scroll position down.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      tabIndex={0}
      contentContainerStyle={[
        items.length === 0 && styles.emptyContent,
        { paddingHorizontal: spacing.lg - gap / 2, paddingBottom: bottomClearance },
      ]}
      ListHeaderComponent={
        header ? <View style={[styles.stack, styles.header, cellPadding]}>{header}</View> : null
      }
      ListEmptyComponent={
        <View style={[styles.cell, cellPadding]}>
          <QueryState query={query} skeleton={skeleton}>
            {() => empty}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={cellPadding}>
          <ListFooter query={query} />
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  cell: { flexGrow: 1 },
  stack: { gap: spacing.md },
  header: { paddingBottom: spacing.md },
});
