import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  grow?: boolean;
}

export function Column({ gap = 'none', align, justify, grow, style, ...props }: LayoutProps) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** The gap between wrapped lines. */
  lineGap?: SpacingName;
}

export function Row({
  gap = 'md',
  align = 'center',
  wrap,
  lineGap = gap,
  style,
  ...props
}: RowProps) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row' },
        wrap && { flexWrap: 'wrap', rowGap: spacing[lineGap] },
        style,
      ]}
      {...props}
    />
  );
}
