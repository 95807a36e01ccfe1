import type { PropsWithChildren } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { durations, type gradients, sizes } from '../../theme';
import { Column, GradientCard, IconCircle, type IconName, Text } from '../ui';

interface ResultCardProps {
  gradient: keyof typeof gradients;
  icon: IconName;
  title: string;
  amount: string;
  caption: string;
}

/** The top of a receipt: what happened to which amount. */
export function ResultCard({
  gradient,
  icon,
  title,
  amount,
  caption,
  children,
}: PropsWithChildren<ResultCardProps>) {
  return (
    <GradientCard gradient={gradient}>
      <Column accessible align="center" gap="sm">
        {/* The key replays the animation when the result changes. */}
        <Animated.View key={icon} entering={ZoomIn.delay(durations.short).springify()}>
          <IconCircle icon={icon} tone="onGradient" size={sizes.header} />
        </Animated.View>
        <Column>
          <Text variant="section" color="onPrimary" align="center">
            {title}
          </Text>
          <Text variant="amount" color="onPrimary" align="center">
            {amount}
          </Text>
          <Text color="onGradientMuted" align="center">
            {caption}
          </Text>
        </Column>
        {children}
      </Column>
    </GradientCard>
  );
}
