import { formatRefusal, formatSourceName, isSelectable, requiresTopup } from './paymentOptions';
import type { PaymentOption } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatCouponValue } from '../../../utils/coupons';
import { formatMoney } from '../../../utils/currency';
import { joinDetails } from '../../../utils/text';
import { OptionRow } from '../../ui';
import { SOURCE_ICONS } from '../orderLabels';

interface PaymentOptionRowProps {
  option: PaymentOption;
  /** Omitted for staff, who see only the cards and coupons. */
  balanceCents?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PaymentOptionRow({ option, balanceCents = 0, ...rowProps }: PaymentOptionRowProps) {
  const disabled = !isSelectable(option);
  return (
    <OptionRow
      icon={SOURCE_ICONS[option.paidBy]}
      title={disabled ? formatSourceName(option) : formatTitle(option)}
      subtitle={disabled ? formatRefusal(option) : formatDetail(option, balanceCents)}
      disabled={disabled}
      {...rowProps}
    />
  );
}

function formatTitle({ paidBy, card }: PaymentOption): string {
  return card
    ? i18n.t('pay.option.card', { count: card.usesLeft })
    : i18n.t(`orders.source.${paidBy}`);
}

function formatDetail(option: PaymentOption, balanceCents: number): string {
  const { card, coupon, totalCents } = option;
  const amounts = { amount: formatMoney(totalCents), balance: formatMoney(balanceCents) };
  if (card) {
    const key = totalCents > 0 ? 'pay.option.coversPart' : 'pay.option.covers';
    return i18n.t(key, { ...amounts, serviceName: card.serviceName });
  }
  const shortfall = requiresTopup(option) && i18n.t('pay.option.shortfall', amounts);
  if (coupon) return joinDetails(formatCouponValue(coupon), shortfall || coupon.title);
  return shortfall || i18n.t('pay.option.balance', amounts);
}
