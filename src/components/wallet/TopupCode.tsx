import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSecondsUntil } from '../../hooks/common/useServerTime';
import { formatMoney } from '../../utils/currency';
import { formatCountdown } from '../../utils/dates';
import { ShortCodeDisplay } from '../domain/ShortCodeDisplay';
import { Badge, Card, ListRow, RowGroup, Text } from '../ui';

interface TopupCodeProps {
  code: string;
  amountCents: number;
  expiresAt: string;
}

/** The code of a pending top-up, which the customer shows to a cashier. */
export function TopupCode({ code, amountCents, expiresAt }: TopupCodeProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        <Text role="heading" variant="section" align="center">
          {t('topups.code.title', { amount: formatMoney(amountCents) })}
        </Text>
        <ShortCodeDisplay kind="topup" code={code} label={t('topups.code.qrLabel')} />
        <ExpiryBadge expiresAt={expiresAt} />
      </Card>
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          title={t('topups.code.showTitle')}
          subtitle={t('topups.code.showDetail')}
        />
        <ListRow
          icon="flash-outline"
          title={t('topups.code.creditTitle')}
          subtitle={t('topups.code.creditDetail')}
        />
      </RowGroup>
    </>
  );
}

function ExpiryBadge({ expiresAt }: { expiresAt: string }) {
  const { t } = useTranslation();
  const secondsLeft = useSecondsUntil(expiresAt);
  if (secondsLeft === 0) return <Badge tone="danger" label={t('topups.code.expired')} />;
  const countdown = formatCountdown(secondsLeft);
  return <Badge label={t('topups.code.expiresIn', { countdown })} />;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
