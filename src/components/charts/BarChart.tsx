import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { BarPlot, PLOT_HEIGHT, ValueAxis } from './BarPlot';
import { spacing } from '../../theme';
import { buildChartScale } from '../../utils/chartScale';
import { Badge, Column, Row, Text } from '../ui';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface BarChartProps {
  label: string;
  /** `description` is shown and read aloud while its bar is selected. */
  bars: { value: number; description: string }[];
  /** The bar that is highlighted until the user selects one. */
  defaultIndex: number;
  minimumTickStep: number;
  /** Spread evenly below the plot. */
  axisLabels: string[];
}

/**
 * A bar is narrower than a touch target, so the whole plot is one slider. The user taps or drags
 * across it, and a screen reader steps through the bars.
 */
export function BarChart({
  label,
  bars,
  defaultIndex,
  minimumTickStep,
  axisLabels,
}: BarChartProps) {
  const [plotWidth, setPlotWidth] = useState(1);
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null);
  const lastIndex = bars.length - 1;
  const selectedIndex = Math.max(0, Math.min(requestedIndex ?? defaultIndex, lastIndex));
  const description = bars[selectedIndex]?.description ?? '';
  const values = bars.map((bar) => bar.value);
  const scale = buildChartScale(values, minimumTickStep, PLOT_HEIGHT);

  const selectTouchedBar = ({ nativeEvent }: GestureResponderEvent) =>
    setRequestedIndex(Math.floor((nativeEvent.locationX / plotWidth) * bars.length));

  return (
    <Column gap="xs">
      <Row aria-hidden gap="none" style={styles.tooltipRow}>
        <View style={{ flexGrow: selectedIndex }} />
        {requestedIndex !== null && <Badge tone="primary" label={description} />}
        <View style={{ flexGrow: lastIndex - selectedIndex }} />
      </Row>
      <Row gap="sm" align="flex-start">
        <ValueAxis ticks={scale.ticks} />
        <Column grow gap="sm">
          <View
            accessible
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={lastIndex}
            aria-valuenow={selectedIndex}
            aria-valuetext={description}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              setRequestedIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectTouchedBar}
            onResponderMove={selectTouchedBar}
            style={styles.slider}
          >
            <BarPlot values={values} scale={scale} selectedIndex={selectedIndex} />
          </View>
          <Row aria-hidden justify="space-between">
            {axisLabels.map((axisLabel) => (
              <Text key={axisLabel} variant="secondary" allowFontScaling={false}>
                {axisLabel}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tooltipRow: { minHeight: spacing.xl },
  // `locationX` is relative to the touched view, so no child may receive the touch.
  slider: { pointerEvents: 'box-only' },
});
