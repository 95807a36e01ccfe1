import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { DRAWINGS } from './drawings';
import { illustrationColors, useColors } from '../../theme';

const WIDTH = 200;
const HEIGHT = 150;
const BACKDROP_PATH = 'M28 88C18 44 58 10 106 12s78 34 70 76-44 54-82 52-58-18-66-52Z';
const SPARKLE_PATH = 'M0-8Q1-1 8 0Q1 1 0 8Q-1 1-8 0Q-1-1 0-8Z';

export type IllustrationName = keyof typeof DRAWINGS;

/** A decorative drawing. */
export function Illustration({ name, width = WIDTH }: { name: IllustrationName; width?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={BACKDROP_PATH} fill={illustrationColors.dark} fillOpacity={0.18} />
        <G
          fill={illustrationColors.base}
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name]}
        </G>
        <G fill={illustrationColors.sparkle}>
          <Path d={SPARKLE_PATH} transform="translate(166 34)" />
          <Path d={SPARKLE_PATH} transform="translate(34 112) scale(0.7)" />
        </G>
      </Svg>
    </View>
  );
}
