import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSignInNavigation } from '../../../hooks/navigation/useSignInNavigation';
import { useSalonCount } from '../../../hooks/queries/discovery';
import { useUserId } from '../../../hooks/queries/profile';
import { useSummary } from '../../../hooks/queries/summary';
import { radii, typography } from '../../../theme';
import { formatMoney } from '../../../utils/currency';
import { Wordmark } from '../../domain/Wordmark';
import { Badge, Button, Column, GradientCard, Row, Skeleton, Text } from '../../ui';

export function MembershipCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { requireSignIn } = useSignInNavigation();
  const isSignedIn = useUserId() !== null;
  const salonCount = useSalonCount();

  return (
    <GradientCard>
      <Row wrap gap="xs" justify="space-between">
        <Wordmark />
        {salonCount > 0 && (
          <Badge tone="onGradient" label={t('home.card.acceptedAt', { count: salonCount })} />
        )}
      </Row>
      {isSignedIn ? <Balance /> : <Introduction />}
      <Row wrap gap="sm">
        <Button
          grow
          variant="onGradient"
          icon="scan-outline"
          label={t('home.card.scan')}
          onPress={() => navigation.navigate('Scan')}
          style={styles.mainAction}
        />
        <Button
          grow
          variant="onGradientSecondary"
          icon="add"
          label={t('home.card.topup')}
          onPress={() => requireSignIn(() => navigation.navigate('Topup', {}))}
        />
      </Row>
    </GradientCard>
  );
}

function Balance() {
  const { t } = useTranslation();
  const { data: summary, isLoading } = useSummary();
  return (
    <Column>
      <Text variant="secondary" color="onGradientMuted">
        {t('home.card.balance')}
      </Text>
      <Row style={styles.amount}>
        {isLoading ? (
          <Skeleton
            height={typography.amount.fontSize}
            width="45%"
            color="onGradientLine"
            borderRadius={radii.input}
          />
        ) : (
          <Text variant={summary ? 'amount' : 'section'} color="onPrimary">
            {summary ? formatMoney(summary.balanceCents) : t('home.card.balanceUnavailable')}
          </Text>
        )}
      </Row>
    </Column>
  );
}

function Introduction() {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="title" color="onPrimary">
        {t('home.card.signedOutTitle')}
      </Text>
      <Text variant="secondary" color="onGradientMuted">
        {t('home.card.signedOutMessage')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { minHeight: typography.amount.lineHeight },
  // Takes most of a shared line, while the other button still fills a line that it wraps onto.
  mainAction: { flexGrow: 10 },
});
