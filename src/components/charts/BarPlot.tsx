import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { typography, useColors } from '../../theme';
import { type ChartScale, formatCompactNumber } from '../../utils/chartScale';
import { Text } from '../ui';

export const PLOT_HEIGHT = 90;
const BAR_WIDTH_RATIO = 0.68;
const BAR_RADIUS = 3;
// Keeps a zero value visible, so that its bar can be seen to be selected.
const MIN_BAR_HEIGHT = 3;

interface BarPlotProps {
  values: number[];
  scale: ChartScale;
  selectedIndex: number;
}

export function BarPlot({ values, scale, selectedIndex }: BarPlotProps) {
  const colors = useColors();
  const slotPercent = 100 / values.length;
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {scale.ticks.map(scale.getOffset).map((offset) => (
        <Line key={offset} x2="100%" y1={offset} y2={offset} stroke={colors.border} />
      ))}
      {values.map((value, index) => {
        const top = scale.getOffset(Math.max(value, 0));
        const bottom = scale.getOffset(Math.min(value, 0));
        const height = Math.max(bottom - top, MIN_BAR_HEIGHT);
        return (
          <Rect
            key={index}
            x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * slotPercent}%`}
            y={bottom - height}
            width={`${BAR_WIDTH_RATIO * slotPercent}%`}
            height={height}
            rx={BAR_RADIUS}
            fill={index === selectedIndex ? colors.accent : colors.chartBar}
          />
        );
      })}
    </Svg>
  );
}

export function ValueAxis({ ticks }: Pick<ChartScale, 'ticks'>) {
  return (
    <View aria-hidden style={styles.axis}>
      {ticks.map((tick) => (
        <Text key={tick} variant="secondary" allowFontScaling={false}>
          {formatCompactNumber(tick)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends half a line past each end of the plot, which centers each label on its grid line.
  axis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + typography.secondary.lineHeight,
    marginTop: -typography.secondary.lineHeight / 2,
  },
});
