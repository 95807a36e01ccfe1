import { StyleSheet, View } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { radii, spacing, type Tone, tones, useColors } from '../../theme';

const DOT_SIZE = 6;

interface BadgeProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
}

export function Badge({ label, tone = 'accent', hasDot }: BadgeProps) {
  const colors = useColors();
  const { text, fill } = tones[tone];
  // The outer row stops the badge from stretching inside a column.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[text] }]} />}
        <Text variant="badge" color={text}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
});
