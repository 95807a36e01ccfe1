import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card } from './Card';
import { Column } from './Layout';
import { Skeleton } from './Skeleton';
import { radii, sizes, spacing, useColors } from '../../theme';

/** A card with a dashed line between its children, for an order, a receipt or a coupon. */
export function Paper({ onPress, children }: PropsWithChildren<{ onPress?: () => void }>) {
  return (
    <Card onPress={onPress} style={styles.paper}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((section, index) => (
          <Fragment key={section.key}>
            {index > 0 && <DashedLine />}
            {section}
          </Fragment>
        ))}
    </Card>
  );
}

/** An SVG line, because iOS draws a dashed border only when it is on all four sides. */
function DashedLine() {
  const { border } = useColors();
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line
        x1="0"
        x2="100%"
        y1="1"
        y2="1"
        stroke={border}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}

export function PaperSkeleton() {
  return (
    <Paper>
      <Column align="center" gap="md" style={styles.section}>
        <Skeleton height={sizes.touchTarget} width={sizes.touchTarget} borderRadius={radii.full} />
        <Skeleton height={spacing.xxl} width="45%" />
        <Skeleton height={spacing.md} width="60%" />
      </Column>
      <Column gap="lg" style={styles.section}>
        <Skeleton height={spacing.lg} />
        <Skeleton height={spacing.lg} />
        <Skeleton height={spacing.xl} />
      </Column>
    </Paper>
  );
}

const styles = StyleSheet.create({
  paper: { gap: 0, paddingVertical: spacing.xs },
  section: { paddingVertical: spacing.md },
});
