import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { Column, RowGroupItem, Text } from '../../ui';

interface ImportRowListProps<Item> {
  rows: Item[];
  /** Includes the rows that the server did not list. */
  totalCount: number;
  renderRow: (row: Item) => ReactElement;
}

/** Rows of the file in one card, below `children`. */
export function ImportRowList<Item extends { rowNumber: number }>({
  rows,
  totalCount,
  renderRow,
  children,
}: PropsWithChildren<ImportRowListProps<Item>>) {
  const { t } = useTranslation();
  const unlistedCount = totalCount - rows.length;

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {children}
        </Column>
      }
      ListFooterComponent={
        unlistedCount > 0 ? (
          <Text variant="secondary" align="center" style={styles.footer}>
            {t('imports.rows.unlisted', { count: unlistedCount })}
          </Text>
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.sm },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
