import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card, RowGroup } from './Card';
import { Column, Row } from './Layout';
import { type ColorName, durations, radii, sizes, spacing, useColors } from '../../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
  color?: ColorName;
}

export function Skeleton({
  height,
  width,
  borderRadius = radii.card,
  color = 'border',
}: SkeletonProps) {
  const backgroundColor = useColors()[color];
  const opacity = useSharedValue(0.8);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: durations.pulse }), -1, true));
  }, [opacity]);

  return <Animated.View style={{ height, width, borderRadius, backgroundColor, opacity }} />;
}

export function SkeletonColumns({ columnCount, height }: { columnCount: number; height: number }) {
  return (
    <Row gap="sm">
      {Array.from({ length: columnCount }, (_, index) => (
        <Column key={index} grow>
          <Skeleton height={height} />
        </Column>
      ))}
    </Row>
  );
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </RowGroup>
  );
}

/** The shape of separate cards that each have a row above a line of details. */
export function SkeletonCards({ cardCount = 2 }: { cardCount?: number }) {
  return Array.from({ length: cardCount }, (_, index) => (
    <Card key={index} style={{ paddingTop: spacing.xs }}>
      <SkeletonRow />
      <Skeleton height={spacing.xl} width="55%" />
    </Card>
  ));
}

function SkeletonRow() {
  return (
    <Row style={{ paddingVertical: spacing.md }}>
      <Skeleton height={sizes.touchTarget} width={sizes.touchTarget} borderRadius={radii.full} />
      <Column grow gap="sm">
        <Skeleton height={spacing.lg} width="65%" />
        <Skeleton height={spacing.md} width="40%" />
      </Column>
    </Row>
  );
}
