import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brandMark, type ColorName, useColors } from '../../theme';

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
      <Svg width={size} height={size} viewBox={brandMark.viewBox}>
        {brandMark.segments.map(({ isLeft, transform }) => (
          <Path
            key={transform}
            d={brandMark.segmentPath}
            transform={transform}
            fill={colors[isLeft ? leftColor : rightColor]}
          />
        ))}
      </Svg>
    </View>
  );
}
