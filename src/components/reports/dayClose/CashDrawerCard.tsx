import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { listCounterAmounts } from './counterAmounts';
import { type CashCountField, type CashCountForm, formatDifference } from './useCashCountForm';
import type { CounterTotals } from '../../../api/generated';
import { sizes, spacing, typography } from '../../../theme';
import { formatMoney, getCurrencyCode } from '../../../utils/currency';
import { Badge, ErrorText, GroupHeading, Row, RowGroup, Text, TextField } from '../../ui';

const INPUT_WIDTH = 136;

export function CashDrawerCard({ cash, form }: { cash: CounterTotals; form: CashCountForm }) {
  const { t } = useTranslation();
  const { opening, counted, expectedCents } = form;
  return (
    <>
      <GroupHeading title={t('reports.dayClose.drawer')} />
      <RowGroup>
        <DrawerRow label={t('reports.dayClose.opening')} error={opening.error}>
          <AmountInput label={t('reports.dayClose.openingField')} field={opening} />
        </DrawerRow>
        {listCounterAmounts(cash).map(({ label, cents }) => (
          <DrawerRow key={label} label={label}>
            <Text variant="button">{formatMoney(cents)}</Text>
          </DrawerRow>
        ))}
        <DrawerRow isEmphasized label={t('reports.dayClose.expected')}>
          <Text variant="section">{formatMoney(expectedCents)}</Text>
        </DrawerRow>
        <DrawerRow isEmphasized label={t('reports.dayClose.counted')} error={counted.error}>
          {counted.cents !== undefined && (
            <Badge
              tone={counted.cents === expectedCents ? 'success' : 'warning'}
              label={formatDifference(counted.cents - expectedCents)}
            />
          )}
          <AmountInput label={t('reports.dayClose.countedField')} field={counted} />
        </DrawerRow>
      </RowGroup>
    </>
  );
}

interface DrawerRowProps {
  label: string;
  isEmphasized?: boolean;
  error?: string;
}

function DrawerRow({ label, isEmphasized, error, children }: PropsWithChildren<DrawerRowProps>) {
  return (
    <View style={styles.row}>
      <Row wrap gap="sm">
        <Text variant={isEmphasized ? 'button' : 'body'}>{label}</Text>
        <Row wrap gap="sm" justify="flex-end" style={styles.value}>
          {children}
        </Row>
      </Row>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}

function AmountInput({ label, field }: { label: string; field: CashCountField }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ width: INPUT_WIDTH * fontScale, maxWidth: '100%' }}>
      <TextField
        isLabelHidden
        selectTextOnFocus
        label={label}
        placeholder={t('reports.dayClose.amountPlaceholder')}
        keyboardType="decimal-pad"
        trailing={<Text variant="secondary">{getCurrencyCode()}</Text>}
        value={field.value}
        onChangeText={field.onChangeText}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  value: { marginLeft: 'auto', maxWidth: '100%' },
  input: {
    minHeight: sizes.touchTarget,
    textAlign: 'right',
    fontFamily: typography.cardTitle.fontFamily,
    fontSize: typography.cardTitle.fontSize,
  },
});
