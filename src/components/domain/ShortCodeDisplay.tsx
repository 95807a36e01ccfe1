import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDependencies } from '../../contexts/DependenciesContext';
import { createThemedStyles, radii, sizes, spacing, useColors } from '../../theme';
import { buildQrCode } from '../../utils/qrCodes';
import { buildCodeLink, formatShortCode, type ShortCodeKind } from '../../utils/shortCodes';
import { Card, Column, Skeleton, Text } from '../ui';

interface ShortCodeDisplayProps {
  kind: ShortCodeKind;
  code: string;
  label: string;
}

/** A QR code above its typed form. */
export function ShortCodeDisplay({ kind, code, label }: ShortCodeDisplayProps) {
  const styles = useStyles();
  const { apiUrl } = useDependencies();
  const colors = useColors();
  const { viewBox, path } = useMemo(
    () => buildQrCode(buildCodeLink(kind, code, apiUrl)),
    [kind, code, apiUrl],
  );
  return (
    <Column gap="sm" align="center">
      {/* Dark on light in both themes, because many scanners cannot read an inverted code. */}
      <View accessible role="img" aria-label={label} style={styles.quietZone}>
        <Svg width={sizes.qrCode} height={sizes.qrCode} viewBox={viewBox}>
          <Path d={path} fill={colors.brandDark} />
        </Svg>
      </View>
      <Text selectable testID="short-code" variant="amount" align="center">
        {formatShortCode(code)}
      </Text>
    </Column>
  );
}

export function ShortCodeCardSkeleton() {
  const sideLength = sizes.qrCode + 2 * spacing.gutter;
  return (
    <Card>
      <Column gap="lg" align="center">
        <Skeleton height={spacing.gutter} width="70%" />
        <Skeleton height={sideLength} width={sideLength} />
        <Skeleton height={spacing.xxl} width="55%" />
        <Skeleton height={spacing.xl} width="35%" />
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quietZone: {
    padding: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.onPrimary,
  },
}));
