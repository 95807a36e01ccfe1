import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StylistAvatar } from './StylistAvatar';
import type { Stylist } from './stylists';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Column, GroupHeading, IconCircle, Row, Text, Touchable } from '../ui';

const AVATAR_SIZE = 34;
const AVATAR_BORDER_WIDTH = 2;

interface StylistChipsProps {
  label: string;
  stylists: Stylist[];
  staffId: string | null;
  onChange: (stylist: Stylist) => void;
  /** Adds an "Any stylist" chip, which is selected while `staffId` is null. */
  onClear?: () => void;
}

export function StylistChips({ label, stylists, staffId, onChange, onClear }: StylistChipsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <GroupHeading title={label} />
      <Row wrap role="radiogroup" aria-label={label} gap="sm">
        {onClear && (
          <Chip label={t('ticket.anyStylist')} isSelected={staffId === null} onPress={onClear}>
            <IconCircle icon="people-outline" size={AVATAR_SIZE} />
          </Chip>
        )}
        {stylists.map((stylist) => (
          <Chip
            key={stylist.staffId}
            label={stylist.staffName}
            isSelected={stylist.staffId === staffId}
            onPress={() => onChange(stylist)}
          >
            <StylistAvatar stylist={stylist} size={AVATAR_SIZE} />
          </Chip>
        ))}
      </Row>
    </Column>
  );
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress, children }: PropsWithChildren<ChipProps>) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <View style={styles.avatar}>{children}</View>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - AVATAR_BORDER_WIDTH,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs - AVATAR_BORDER_WIDTH,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The border separates a violet avatar from the selected chip, which has the same fill.
  avatar: {
    borderRadius: radii.full,
    borderWidth: AVATAR_BORDER_WIDTH,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
