import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { useDependencies } from '../../contexts/DependenciesContext';
import { createThemedStyles, radii, sizes, spacing, useColors } from '../../theme';
import { buildCodeLink, formatShortCode, type ShortCodeKind } from '../../utils/shortCodes';
import { Column, Text } from '../ui';

interface ShortCodeDisplayProps {
  kind: ShortCodeKind;
  code: string;
  label: string;
  onSvgRef?: (svg: Svg | null) => void;
}

/** A QR code above its typed form. */
export function ShortCodeDisplay({ kind, code, label, onSvgRef }: ShortCodeDisplayProps) {
  const styles = useStyles();
  const { apiUrl } = useDependencies();
  const colors = useColors();
  return (
    <Column gap="sm" align="center">
      {/* Dark on light in both themes, because many scanners cannot read an inverted code. */}
      <View accessible role="img" aria-label={label} style={styles.quietZone}>
        <QRCode
          value={buildCodeLink(kind, code, apiUrl)}
          size={sizes.qrCode}
          color={colors.brandDark}
          backgroundColor={colors.onPrimary}
          getRef={onSvgRef}
        />
      </View>
      <Text selectable testID="short-code" variant="amount" align="center">
        {formatShortCode(code)}
      </Text>
    </Column>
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
