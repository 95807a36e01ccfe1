import { useTranslation } from 'react-i18next';

import type { ImportPreviewResponse, ImportResponse } from '../../../api/generated';
import { MetricCard } from '../../domain/MetricCard';

const DETAIL_COUNTS = ['cardCount', 'skippedCount', 'refusedCount'] as const;

interface ImportCountsCardProps {
  label: string;
  counts: ImportPreviewResponse | ImportResponse;
}

export function ImportCountsCard({ label, counts }: ImportCountsCardProps) {
  const { t, i18n } = useTranslation();
  return (
    <MetricCard
      label={label}
      value={t('imports.counts.guests', { count: counts.guestCount })}
      details={DETAIL_COUNTS.map((name) => ({
        label: t(`imports.counts.${name}`),
        value: counts[name].toLocaleString(i18n.language),
      }))}
    />
  );
}
