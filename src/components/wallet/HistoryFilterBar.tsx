import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MonthSheet } from './MonthSheet';
import type { HistoryFilters } from '../../hooks/wallet';
import { spacing } from '../../theme';
import { formatMonth } from '../../utils/months';
import { Button, ChipGroup, SectionHeading } from '../ui';

const TRANSACTION_TYPES = ['topup', 'payment', 'refund', 'card_purchase'] as const;

interface HistoryFilterBarProps {
  filters: HistoryFilters;
  onChange: (filters: HistoryFilters) => void;
}

export function HistoryFilterBar({ filters, onChange }: HistoryFilterBarProps) {
  const { t } = useTranslation();
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);

  function selectMonth(month: string | undefined) {
    setIsMonthSheetOpen(false);
    onChange({ ...filters, month });
  }

  return (
    <>
      <SectionHeading
        title={t('wallet.history.title')}
        trailing={
          <Button
            variant="link"
            icon="chevron-down"
            label={filters.month ? formatMonth(filters.month) : t('wallet.history.allMonths')}
            onPress={() => setIsMonthSheetOpen(true)}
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
      {isMonthSheetOpen && (
        <MonthSheet
          selectedMonth={filters.month}
          onSelect={selectMonth}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  monthButton: { flexDirection: 'row-reverse', flexShrink: 1, marginVertical: -spacing.sm },
});
