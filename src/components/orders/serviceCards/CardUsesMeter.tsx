import { View } from 'react-native';

import type { ServiceCardResponse } from '../../../api/generated';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { CATEGORY_ICONS } from '../../domain/categoryIcons';
import { IconCircle, Row } from '../../ui';

const MAX_ICON_COUNT = 20;
const ICON_SIZE = 28;

/** One icon per use, or a bar when `usesTotal` exceeds `MAX_ICON_COUNT`. */
export function CardUsesMeter({ card }: { card: ServiceCardResponse }) {
  const styles = useStyles();
  const { usesLeft, usesTotal, category, status } = card;
  const isActive = status === 'active';

  if (usesTotal > MAX_ICON_COUNT) {
    return (
      <View style={styles.track}>
        <View style={[styles.bar, isActive && styles.activeBar, { flex: usesLeft }]} />
        <View style={{ flex: usesTotal - usesLeft }} />
      </View>
    );
  }
  return (
    <Row wrap gap="xs">
      {Array.from({ length: usesTotal }, (_, index) => (
        <IconCircle
          key={index}
          size={ICON_SIZE}
          icon={index < usesLeft ? CATEGORY_ICONS[category] : 'checkmark-outline'}
          tone={isActive ? (index < usesLeft ? 'primary' : 'accent') : 'neutral'}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.tint,
  },
  bar: { borderRadius: radii.full, backgroundColor: colors.controlBorder },
  activeBar: { backgroundColor: colors.primary },
}));
