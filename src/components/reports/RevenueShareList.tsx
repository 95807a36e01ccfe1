import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RevenueShare } from '../../api/generated';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/currency';
import { ProportionBar } from '../charts/ProportionBar';
import { GroupHeading, ListRow, RowGroup, Text } from '../ui';

interface RevenueShareListProps {
  title: string;
  shares: RevenueShare[];
  cardSaleCents: number;
}

/** Card sales are the last row, so that the rows add up to the report's revenue. */
export function RevenueShareList({ title, shares, cardSaleCents }: RevenueShareListProps) {
  const { t } = useTranslation();
  const cardSales = {
    id: 'cardSales',
    name: t('reports.cardSales'),
    soldCount: 0,
    revenueCents: cardSaleCents,
  };
  const rows = cardSaleCents === 0 ? shares : [...shares, cardSales];
  const maximumCents = Math.max(1, ...rows.map((row) => row.revenueCents));
  if (rows.length === 0) return null;

  return (
    <>
      <GroupHeading title={title} />
      <RowGroup>
        {rows.map(({ id, name, soldCount, revenueCents }) => (
          <View key={id}>
            <ListRow
              title={name}
              subtitle={soldCount > 0 ? t('reports.revenue.soldCount', { count: soldCount }) : null}
              trailing={<Text variant="cardTitle">{formatMoney(revenueCents)}</Text>}
            />
            <View style={styles.bar}>
              <ProportionBar proportion={Math.max(0, revenueCents) / maximumCents} />
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -spacing.xs, marginBottom: spacing.lg },
});
