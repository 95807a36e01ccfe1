import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { type ColorName, sizes, useColors } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The surrounding control supplies the accessible label. */
export function Icon({ name, color = 'accent', size = sizes.icon }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
