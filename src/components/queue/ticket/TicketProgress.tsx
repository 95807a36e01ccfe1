import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TicketStatus } from '../../../api/generated';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { Card, Column, Row, Text } from '../../ui';

const STEPS = ['waiting', 'called', 'serving', 'done'] as const;

/** The steps of a visit, above `children`. Renders nothing for a ticket that ended early. */
export function TicketProgress({ status, children }: PropsWithChildren<{ status: TicketStatus }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = STEPS.findIndex((step) => step === status);
  const currentStep = STEPS[currentIndex];
  if (!currentStep) return null;

  const label = t('ticket.progressLabel', {
    step: currentIndex + 1,
    stepCount: STEPS.length,
    name: t(`ticket.steps.${currentStep}`),
  });
  return (
    <Card style={Boolean(children) && styles.cardWithRow}>
      <Row accessible role="group" aria-label={label} gap="xs" align="flex-start">
        {STEPS.map((step, index) => (
          <Column key={step} grow gap="xs">
            <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
            <Text
              variant={index <= currentIndex ? 'label' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`ticket.steps.${step}`)}
            </Text>
          </Column>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cardWithRow: { gap: 0, paddingBottom: spacing.xs },
  bar: { height: spacing.xs, borderRadius: radii.full, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.accent },
}));
