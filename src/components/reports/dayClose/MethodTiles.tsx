import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MethodTotals } from '../../../api/generated';
import { sizes, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { Banner, Card, Icon, Row, Text } from '../../ui';

// On a narrower screen, the tiles fit in one row only without their icons.
const MIN_WIDTH_WITH_ICONS = 360;

export function MethodTiles({ methods }: { methods: MethodTotals }) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_ICONS;
  const tiles = [
    { icon: 'cash-outline', label: t('common.counterMethod.cash'), cents: methods.cashCents },
    {
      icon: 'card-outline',
      label: t('common.counterMethod.bank_card'),
      cents: methods.bankCardCents,
    },
    { icon: 'wallet-outline', label: t('reports.dayClose.wallet'), cents: methods.walletCents },
  ] as const;
  const unrecordedAmount = formatMoney(methods.unrecordedCents);

  return (
    <>
      <Row wrap gap="sm" align="stretch">
        {tiles.map(({ icon, label, cents }) => (
          <Card key={label} accessible style={[styles.tile, isNarrow && styles.narrowTile]}>
            <Row gap="xs">
              {!isNarrow && <Icon name={icon} color="textMuted" size={sizes.iconSmall} />}
              <Text variant="secondary">{label}</Text>
            </Row>
            <Text variant="section">{formatMoney(cents)}</Text>
          </Card>
        ))}
      </Row>
      {methods.unrecordedCents !== 0 && (
        <Banner message={t('reports.dayClose.unrecorded', { amount: unrecordedAmount })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    gap: spacing.none,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  narrowTile: { paddingHorizontal: spacing.sm },
});
