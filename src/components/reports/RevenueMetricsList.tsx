import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RevenueMetrics } from '../../api/generated';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/currency';
import { ProportionBar } from '../charts/ProportionBar';
import { GroupHeading, ListRow, RowGroup, Text } from '../ui';

interface RevenueMetricsListProps {
  title: string;
  rows: RevenueMetrics[];
  cardSaleCents?: number;
}

/** Card sales, which belong to no row, are listed last. */
export function RevenueMetricsList({ title, rows, cardSaleCents = 0 }: RevenueMetricsListProps) {
  const { t } = useTranslation();
  const cardSales = {
    id: 'cardSales',
    name: t('reports.cardSales'),
    soldCount: 0,
    revenueCents: cardSaleCents,
  };
  const visibleRows = cardSaleCents === 0 ? rows : [...rows, cardSales];
  const maximumCents = Math.max(1, ...visibleRows.map((row) => row.revenueCents));
  if (visibleRows.length === 0) return null;

  return (
    <>
      <GroupHeading title={title} />
      <RowGroup>
        {visibleRows.map(({ id, name, soldCount, revenueCents }) => (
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
