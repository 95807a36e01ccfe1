import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PagedQuery } from '../../hooks/common/usePagedQuery';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { spacing } from '../../theme';
import { Banner, Column, RowGroupItem, SkeletonRows, useRefreshControl } from '../ui';
import { QueryFallback, StaleDataBanner } from './QueryStatus';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Usually a `StatusMessage`. */
  emptyState: ReactElement;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Draws the items as rows of one card instead of separate cards. */
  isGrouped?: boolean;
}

/** A virtualized list with every query state. Place it in a `Screen` with `isScrollable={false}`. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  skeleton,
  isGrouped,
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  useRefetchOnFocus(query);
  // An item whose rank changed between two requests can be on both pages.
  const items = [...new Map(query.data?.map((item) => [getKey(item), item])).values()];
  // A failure changes the footer's height, which calls `onEndReached` again.
  const canFetchNextPage =
    query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        isGrouped ? (
          <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item)}
          </RowGroupItem>
        ) : (
          <View style={index > 0 && styles.spaced}>{renderItem(item)}</View>
        )
      }
      ListHeaderComponent={
        <Column gap="md">
          {query.data && !query.isFetchNextPageError && <StaleDataBanner query={query} />}
          {header}
          {/* Adds the gap below the header only when the header has content. */}
          <View />
        </Column>
      }
      ListEmptyComponent={
        query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />
      }
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      ListFooterComponentStyle={styles.spaced}
      onEndReached={() => canFetchNextPage && query.fetchNextPage()}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <SkeletonRows rowCount={1} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="danger"
      message={query.error.message}
      action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.gutter, paddingTop: spacing.sm },
  spaced: { marginTop: spacing.md },
});
