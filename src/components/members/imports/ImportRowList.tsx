import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type {
  ImportIssueResponse,
  ImportPreviewResponse,
  ImportRowResponse,
} from '../../../api/generated';
import { i18n } from '../../../i18n';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { Badge, Column, ListRow, RowGroupItem, Text } from '../../ui';

const BADGE_TONES = { created: 'accent', skipped: 'neutral', refused: 'danger' } as const;

export type RowOutcome = keyof typeof BADGE_TONES;

interface ImportRowListProps {
  preview: ImportPreviewResponse;
  outcome: RowOutcome;
}

/** The rows of `preview` that have `outcome`, below `children`. */
export function ImportRowList({
  preview,
  outcome,
  children,
}: PropsWithChildren<ImportRowListProps>) {
  const { t } = useTranslation();
  const rows: (ImportRowResponse | ImportIssueResponse)[] = preview[`${outcome}Rows`];
  const unlistedCount = preview[`${outcome}Count`] - rows.length;

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item: row, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            title={row.name || t('imports.rows.noName')}
            subtitle={describeRow(row)}
            trailing={
              <Badge
                tone={BADGE_TONES[outcome]}
                label={t('imports.rows.number', { number: row.rowNumber })}
              />
            }
          />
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

function describeRow(row: ImportRowResponse | ImportIssueResponse): string {
  if ('reason' in row) return i18n.t(`imports.reasons.${row.reason}`, { value: row.value });
  const { phone, isPossibleDuplicate, card, note } = row;
  const lines = [
    joinDetails(phone, isPossibleDuplicate && i18n.t('imports.rows.duplicate')),
    card &&
      joinDetails(
        i18n.t('imports.rows.card', { service: card.serviceName, uses: card.usesLeft }),
        card.expiresAt && i18n.t('imports.rows.expiry', { date: formatDate(card.expiresAt) }),
      ),
    note,
  ];
  return lines.filter(Boolean).join('\n');
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingTop: spacing.sm },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
