import { useTranslation } from 'react-i18next';

import { StylistChips } from './StylistChips';
import type { Tip } from './useTip';
import { formatMoney } from '../../utils/currency';
import { ChipGroup, GroupHeading, TextField } from '../ui';

export function TipField({ tip }: { tip: Tip }) {
  const { t } = useTranslation();
  const { stylist, stylists } = tip;
  if (!stylist) return null;
  const title =
    stylists.length > 1
      ? t('orders.tip.title')
      : t('orders.tip.titleFor', { name: stylist.staffName });

  return (
    <>
      <GroupHeading title={title} />
      <ChipGroup
        wrap
        label={title}
        options={[
          { value: 0, label: t('orders.tip.none') },
          ...tip.presets.map(({ percentage, cents }) => ({
            value: percentage,
            label: formatMoney(cents),
          })),
          { value: null, label: t('orders.tip.other') },
        ]}
        value={tip.percentage}
        onChange={tip.setPercentage}
      />
      {tip.percentage === null && (
        <TextField
          autoFocus
          label={t('orders.tip.amount')}
          keyboardType="decimal-pad"
          value={tip.amountText}
          error={tip.errorMessage}
          onChangeText={tip.setAmountText}
        />
      )}
      {tip.percentage !== 0 && stylists.length > 1 && (
        <StylistChips
          label={t('orders.tip.recipient')}
          stylists={stylists}
          staffId={stylist.staffId}
          onChange={({ staffId }) => tip.setStaffId(staffId)}
        />
      )}
    </>
  );
}
