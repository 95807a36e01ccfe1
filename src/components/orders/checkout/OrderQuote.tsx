import { useTranslation } from 'react-i18next';

import type { OrderQuoteResponse, PaymentOption } from '../../../api/generated';
import { formatMoney } from '../../../utils/currency';
import { OptionGroup } from '../../domain/Options';
import { Column, OptionRow, Row, Text } from '../../ui';
import { PaymentOptionRow } from '../pay/PaymentOptionRow';

interface QuoteTotalsProps {
  quote: OrderQuoteResponse;
  selectedOption: PaymentOption | undefined;
  isGuest: boolean;
}

/** The member total and the standard total. A guest has only the second. */
export function QuoteTotals({ quote, selectedOption, isGuest }: QuoteTotalsProps) {
  const { t } = useTranslation();
  return (
    <Row wrap justify="space-between">
      {!isGuest && (
        <Column accessible>
          <Text variant="secondary">
            {t(`checkout.newOrder.total.${selectedOption?.paidBy ?? 'balance'}`)}
          </Text>
          <Text variant="title" color="accent">
            {formatMoney((selectedOption ?? quote).totalCents)}
          </Text>
        </Column>
      )}
      <Column accessible align={isGuest ? 'flex-start' : 'flex-end'}>
        <Text variant="secondary">{t('orders.source.counter')}</Text>
        <Text variant="title">{formatMoney(quote.standardTotalCents)}</Text>
      </Column>
    </Row>
  );
}

interface QuoteOptionsProps {
  options: PaymentOption[];
  selectedId: string | undefined;
  onSelect: (optionId: string | undefined) => void;
}

/** The member's cards and coupons, one of which their Pay screen can open with. */
export function QuoteOptions({ options, selectedId, onSelect }: QuoteOptionsProps) {
  const { t } = useTranslation();
  if (options.length === 0) return null;
  return (
    <OptionGroup title={t('checkout.newOrder.source')}>
      <OptionRow
        icon="phone-portrait-outline"
        title={t('checkout.newOrder.noSource')}
        subtitle={t('checkout.newOrder.noSourceDetail')}
        isSelected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {options.map((option) => (
        <PaymentOptionRow
          key={option.id}
          option={option}
          isSelected={option.id === selectedId}
          onPress={() => onSelect(option.id)}
        />
      ))}
    </OptionGroup>
  );
}
