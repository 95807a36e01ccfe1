import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import { type HistoryFilters, useWalletOverview } from '../../hooks/queries/wallet';
import { spacing } from '../../theme';
import { formatMonth, listMonths } from '../../utils/months';
import { OptionPicker } from '../domain/Options';
import { ChipGroup, SectionHeading } from '../ui';

const TRANSACTION_TYPES = ['topup', 'payment', 'refund', 'card_purchase'] as const;

interface HistoryFilterBarProps {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function HistoryFilterBar({ filters, onChange }: HistoryFilterBarProps) {
  const { t } = useTranslation();
  const now = useDependencies().serverClock.getCurrentTime();
  const firstEntryAt = useWalletOverview().data?.firstEntryAt;
  const months = listMonths(now, firstEntryAt ? Date.parse(firstEntryAt) : now);

  return (
    <>
      <SectionHeading
        title={t('wallet.history.title')}
        trailing={
          <OptionPicker
            variant="link"
            icon="chevron-down"
            title={t('wallet.history.month')}
            options={[
              { value: undefined, title: t('wallet.history.allMonths') },
              ...months.map((month) => ({ value: month, title: formatMonth(month) })),
            ]}
            value={filters.month}
            onChange={(month) => onChange({ ...filters, month })}
            style={styles.monthButton}
          />
        }
      />
      <ChipGroup
        label={t('wallet.history.type')}
        options={[
          { value: undefined, label: t('common.all') },
          ...TRANSACTION_TYPES.map((type) => ({
            value: type,
            label: t(`wallet.history.types.${type}`),
          })),
        ]}
        value={filters.type}
        onChange={(type) => onChange({ ...filters, type })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  monthButton: { flexDirection: 'row-reverse', flexShrink: 1, marginVertical: -spacing.sm },
});
