import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Wordmark } from '../domain/Wordmark';
import { Column, GradientCard, Text } from '../ui';

export function IntroductionCard() {
  const { t } = useTranslation();
  return (
    <GradientCard style={styles.card}>
      <Wordmark />
      <Column gap="xs">
        <Text variant="title" color="onPrimary">
          {t('auth.headline')}
        </Text>
        <Text color="onGradientMuted">{t('auth.tagline')}</Text>
      </Column>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxl, marginBottom: spacing.sm },
});
