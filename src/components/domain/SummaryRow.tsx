import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Row, Text } from '../ui';

const VARIANT_TEXT_PROPS = {
  detail: { label: { color: 'textMuted' }, value: {} },
  deduction: { label: {}, value: { variant: 'button', color: 'success' } },
  total: { label: { variant: 'section' }, value: { variant: 'title' } },
} as const;

interface SummaryRowProps {
  label: string;
  value: string;
  variant?: keyof typeof VARIANT_TEXT_PROPS;
}

/** A label and its value, as a child of `RowGroup`. */
export function SummaryRow({ label, value, variant = 'detail' }: SummaryRowProps) {
  const textProps = VARIANT_TEXT_PROPS[variant];
  return (
    <Row accessible wrap={variant === 'detail'} lineGap="none" style={styles.row}>
      <Text {...textProps.label}>{label}</Text>
      <Text selectable align="right" style={styles.value} {...textProps.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { flexShrink: 0, maxWidth: '100%', marginLeft: 'auto' },
});
