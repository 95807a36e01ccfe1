import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useWalletOverview } from '../../hooks/wallet';
import { formatMonth, listMonths } from '../../utils/months';
import { Column, OptionRow, Sheet } from '../ui';

interface MonthSheetProps {
  /** Undefined stands for all months. */
  selectedMonth: string | undefined;
  onSelect: (month: string | undefined) => void;
  onClose: () => void;
}

export function MonthSheet({ selectedMonth, onSelect, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const now = useServices().serverClock.getCurrentTime();
  const firstEntryAt = useWalletOverview().data?.firstEntryAt;
  const months = listMonths(now, firstEntryAt ? Date.parse(firstEntryAt) : now);

  return (
    <Sheet title={t('wallet.history.month')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('wallet.history.month')} gap="sm">
        {[undefined, ...months].map((month) => (
          <OptionRow
            key={String(month)}
            title={month ? formatMonth(month) : t('wallet.history.allMonths')}
            isSelected={month === selectedMonth}
            onPress={() => onSelect(month)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
