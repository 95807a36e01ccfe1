import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations } from '../../../theme';
import { Column, Text } from '../../ui';

/** A value above its label, sharing a `Row` of a `GradientCard`. */
export function GradientMetric({ value, label }: { value: string | number; label: string }) {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} style={styles.metric}>
      {/* The key replays the animation when the value changes. */}
      <Animated.View key={value} entering={FadeIn.duration(durations.medium)}>
        <Text variant="title" color="onPrimary" align="center">
          {value}
        </Text>
      </Animated.View>
      <Text variant="secondary" color="onGradientMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, flexShrink: 1 },
});
