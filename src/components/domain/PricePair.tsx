import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatMoney } from '../../utils/currency';
import { Column, Text } from '../ui';

interface PricePairProps {
  memberPriceCents: number;
  priceCents: number;
  /** Marks the prices as minimums. */
  isFromPrice?: boolean;
  /** For a payment at the counter, to which the member price does not apply. */
  isStandardOnly?: boolean;
}

/** The member price above the standard price, which is struck through when it is higher. */
export function PricePair({
  memberPriceCents,
  priceCents,
  isFromPrice,
  isStandardOnly,
}: PricePairProps) {
  const { t } = useTranslation();
  const memberPrice = formatMoney(memberPriceCents);
  const standardPrice = formatMoney(priceCents);
  const prefix = isFromPrice && <Text variant="secondary">{`${t('services.fromPrefix')} `}</Text>;
  if (isStandardOnly)
    return (
      <Text variant="cardTitle">
        {prefix}
        {standardPrice}
      </Text>
    );
  return (
    <Column
      accessible
      role="group"
      aria-label={t(isFromPrice ? 'services.fromPrices' : 'common.prices', {
        memberPrice,
        standardPrice,
      })}
      align="flex-end"
    >
      <Text variant="cardTitle" color="accent">
        {prefix}
        {memberPrice}
      </Text>
      <Text variant="secondary" style={priceCents > memberPriceCents && styles.struckThrough}>
        {standardPrice}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  struckThrough: { textDecorationLine: 'line-through' },
});
