import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, useColors } from '../../theme';

const SEGMENT_PATH = 'M0 0C16 0 34 12 40 34C22 34 4 22 0 0Z';
const SEGMENT_OFFSETS = [0, 14, 28, 42, 56, 70];

interface BrandMarkProps {
  size: number;
  leftColor?: ColorName;
  rightColor?: ColorName;
}

export function BrandMark({
  size,
  leftColor = 'onPrimary',
  rightColor = 'onGradientMuted',
}: BrandMarkProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-2 0 104 104">
        {SEGMENT_OFFSETS.map((y, index) => {
          const isLeft = index % 2 === 0;
          return (
            <Path
              key={y}
              d={SEGMENT_PATH}
              transform={isLeft ? `translate(18 ${y})` : `translate(82 ${y}) scale(-1 1)`}
              fill={colors[isLeft ? leftColor : rightColor]}
            />
          );
        })}
      </Svg>
    </View>
  );
}
