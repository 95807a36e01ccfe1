import { useTranslation } from 'react-i18next';

import type { ImportPreviewResponse, ImportResponse } from '../../../api/generated';
import { Card, Column, Row, Separator, Text } from '../../ui';

type ImportCounts = ImportPreviewResponse | ImportResponse;

/** Each non-empty row of a file has exactly one of these. */
export const ROW_OUTCOMES = ['created', 'added', 'skipped', 'refused', 'layout'] as const;

export function countRows(counts: ImportCounts, outcome: (typeof ROW_OUTCOMES)[number]): number {
  return outcome === 'created'
    ? counts.createdCount - counts.addedCount
    : counts[`${outcome}Count`];
}

export function ImportCountsCard({ label, counts }: { label: string; counts: ImportCounts }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column accessible>
        <Text variant="secondary">{label}</Text>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {t('imports.counts.guests', { count: counts.guestCount })}
        </Text>
        <Text color="textMuted">{t('imports.counts.cards', { count: counts.cardCount })}</Text>
      </Column>
      <Separator />
      <Column gap="xs">
        {ROW_OUTCOMES.filter((outcome) => countRows(counts, outcome) > 0).map((outcome) => (
          <Row key={outcome} accessible>
            <Column grow>
              <Text variant="secondary">{t(`imports.counts.${outcome}`)}</Text>
            </Column>
            <Text variant="label" color={outcome === 'refused' ? 'danger' : 'text'}>
              {t('imports.counts.rows', { count: countRows(counts, outcome) })}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
