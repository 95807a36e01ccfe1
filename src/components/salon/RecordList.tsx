import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/reportMetrics';
import { joinDetails } from '../../utils/text';
import { QueryFallback, StaleDataBanner } from '../states/QueryStatus';
import { Column, GroupHeading, RowGroupItem, useRefreshControl } from '../ui';

interface RecordSection {
  /** A titled section is one card of rows. The items of an untitled one draw their own cards. */
  title?: string;
  /** Each element requires a `key`. */
  data: ReactElement[];
}

interface RecordListProps {
  query: UseQueryResult<unknown[]>;
  /** Empty sections are omitted. */
  sections: RecordSection[];
  header?: ReactNode;
  emptyState?: ReactElement;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list with every query state. Place it in a `Screen` with `isScrollable={false}`. */
export function RecordList({ query, sections, header, emptyState, onRefresh }: RecordListProps) {
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  useRefetchOnFocus(query);
  const filledSections = sections
    .filter(({ data }) => query.data && data.length > 0)
    .map((section) => ({ ...section, key: section.title }));

  return (
    <SectionList
      sections={filledSections}
      renderSectionHeader={({ section: { title, data } }) =>
        title ? (
          <View style={styles.spaced}>
            <GroupHeading title={joinDetails(title, formatCount(data.length))} />
          </View>
        ) : null
      }
      renderItem={({ item, index, section: { title, data } }) => {
        if (!title) return <View style={styles.spaced}>{item}</View>;
        const isLast = index === data.length - 1;
        return (
          <View style={isLast && styles.spaced}>
            <RowGroupItem isFirst={index === 0} isLast={isLast}>
              {item}
            </RowGroupItem>
          </View>
        );
      }}
      ListHeaderComponent={
        <Column gap="md">
          {query.data && <StaleDataBanner query={query} />}
          {header}
          {/* Adds the gap below the header only when the header has content. */}
          <View />
        </Column>
      }
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      refreshControl={refreshControl}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  spaced: { paddingBottom: spacing.md },
});
