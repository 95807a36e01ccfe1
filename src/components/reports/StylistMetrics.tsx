import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StylistMetrics } from '../../api/generated';
import { sizes, spacing } from '../../theme';
import { formatMoney } from '../../utils/currency';
import { joinDetails } from '../../utils/text';
import { Column, GroupHeading, ListRow, Row, RowGroup, Text } from '../ui';
import { StaffAvatarById } from './StaffAvatarById';

function listPayrollMetrics(metrics: StylistMetrics) {
  return [
    {
      name: 'services',
      icon: 'cut-outline',
      count: metrics.soldCount,
      cents: metrics.serviceCents,
    },
    {
      name: 'products',
      icon: 'bag-handle-outline',
      count: metrics.productCount,
      cents: metrics.productCents,
    },
    {
      name: 'prepaid',
      icon: 'albums-outline',
      count: metrics.prepaidCount,
      cents: metrics.prepaidValueCents,
    },
    { name: 'tips', icon: 'heart-outline', count: 0, cents: metrics.tipCents },
  ] as const;
}

/** The owner's list, with each stylist's revenue above their nonzero payroll metrics. */
export function StylistMetricsList({ stylists }: { stylists: StylistMetrics[] }) {
  const { t } = useTranslation();
  if (stylists.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('reports.revenue.byStylist')} />
      <RowGroup>
        {stylists.map((stylist) => (
          <View key={stylist.id}>
            <ListRow
              leading={<StaffAvatarById staffId={stylist.id} name={stylist.name} />}
              title={stylist.name}
              trailing={<Text variant="cardTitle">{formatMoney(stylist.revenueCents)}</Text>}
            />
            <Column gap="xs" style={styles.details}>
              {listPayrollMetrics(stylist)
                .filter(({ count, cents }) => count !== 0 || cents !== 0)
                .map(({ name, count, cents }) => (
                  <Row key={name} accessible wrap gap="xs" justify="space-between">
                    <Text variant="secondary">
                      {joinDetails(t(`reports.stylist.${name}`), count > 0 && String(count))}
                    </Text>
                    <Text variant="label">{formatMoney(cents)}</Text>
                  </Row>
                ))}
            </Column>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function OwnMetricsCard({ metrics }: { metrics: StylistMetrics }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {listPayrollMetrics(metrics).map(({ name, icon, count, cents }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`reports.stylist.${name}`)}
          subtitle={t(`reports.stylist.details.${name}`, { quantity: count })}
          trailing={<Text variant="cardTitle">{formatMoney(cents)}</Text>}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // Aligned with the name, past the avatar.
  details: {
    marginTop: -spacing.md,
    paddingLeft: sizes.touchTarget + spacing.md,
    paddingBottom: spacing.md,
  },
});
