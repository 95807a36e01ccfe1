import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CounterMethod, type CounterPaymentRequest } from '../../../api/generated';
import { formatMoney, formatOptionalMoney } from '../../../utils/currency';
import { ToolbarButton } from '../../domain/ToolbarButton';
import { ConfirmSheet } from '../../forms/ConfirmSheet';
import { Column, Row, Text } from '../../ui';
import { SOURCE_ICONS } from '../orderLabels';
import type { Stylist } from '../stylists';
import { TipField } from '../TipField';
import { useTip } from '../useTip';

const MIN_TOTAL_WIDTH = 92;

interface CounterPaymentProps {
  /** The lines whose stylists can be tipped. */
  tippableLines: Stylist[];
  mutation: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
  onConfirm: (payment: CounterPaymentRequest) => void;
}

interface CounterButtonsProps extends CounterPaymentProps {
  /** The standard total. The buttons are disabled while it is undefined. */
  totalCents: number | undefined;
  isMainAction: boolean;
  disabled?: boolean;
}

/** The standard total beside Cash and Bank card, each of which asks for one confirmation. */
export function CounterButtons({
  totalCents,
  isMainAction,
  disabled,
  ...paymentProps
}: CounterButtonsProps) {
  const { t } = useTranslation();
  const { mutation } = paymentProps;
  const [selectedMethod, setMethod] = useState<CounterMethod | null>(null);

  function selectMethod(method: CounterMethod | null) {
    if (mutation.error) mutation.reset();
    setMethod(method);
  }

  return (
    <Row wrap gap="sm">
      <Column accessible style={styles.total}>
        <Text variant="secondary">{t('checkout.counter.total')}</Text>
        <Text variant="section">{formatOptionalMoney(totalCents)}</Text>
      </Column>
      <Row gap="sm" style={styles.buttons}>
        {Object.values(CounterMethod).map((method) => (
          <ToolbarButton
            key={method}
            variant={isMainAction ? 'primary' : 'secondary'}
            icon={SOURCE_ICONS[method]}
            label={t(`common.counterMethod.${method}`)}
            disabled={disabled || totalCents === undefined || mutation.isPending}
            onPress={() => selectMethod(method)}
          />
        ))}
      </Row>
      {selectedMethod && totalCents !== undefined && (
        <CounterPaymentSheet
          method={selectedMethod}
          totalCents={totalCents}
          onClose={() => selectMethod(null)}
          {...paymentProps}
        />
      )}
    </Row>
  );
}

interface CounterPaymentSheetProps extends CounterPaymentProps {
  method: CounterMethod;
  totalCents: number;
  onClose: () => void;
}

function CounterPaymentSheet({
  method,
  totalCents,
  tippableLines,
  mutation,
  onConfirm,
  onClose,
}: CounterPaymentSheetProps) {
  const { t } = useTranslation();
  const tip = useTip(tippableLines, totalCents);
  const expectedAmountCents = totalCents + tip.cents;
  const amount = formatMoney(expectedAmountCents);

  function confirmPayment() {
    if (tip.errorMessage) return;
    onConfirm({
      method,
      tipCents: tip.cents,
      tipStaffId: tip.stylist?.staffId,
      expectedAmountCents,
    });
  }

  return (
    <ConfirmSheet
      variant="primary"
      title={t(`checkout.counter.${method}.title`, { amount })}
      message={t(`checkout.counter.${method}.message`)}
      confirmLabel={t('checkout.counter.confirm', { amount })}
      isLoading={mutation.isPending}
      errorMessage={mutation.error?.message}
      onConfirm={confirmPayment}
      onClose={onClose}
    >
      <TipField tip={tip} />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  total: { minWidth: MIN_TOTAL_WIDTH },
  buttons: { flexGrow: 1, flexShrink: 1 },
});
