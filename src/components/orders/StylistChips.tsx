import { StylistAvatar } from './StylistAvatar';
import type { Stylist } from './useTip';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Column, GroupHeading, Row, Text, Touchable } from '../ui';

const AVATAR_SIZE = 34;

interface StylistChipsProps {
  label: string;
  stylists: Stylist[];
  staffId: string;
  onChange: (stylist: Stylist) => void;
}

export function StylistChips({ label, stylists, staffId, onChange }: StylistChipsProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <GroupHeading title={label} />
      <Row wrap role="radiogroup" aria-label={label} gap="sm">
        {stylists.map((stylist) => (
          <Touchable
            key={stylist.staffId}
            role="radio"
            aria-checked={stylist.staffId === staffId}
            onPress={() => onChange(stylist)}
            style={[styles.chip, stylist.staffId === staffId && styles.selected]}
          >
            <StylistAvatar stylist={stylist} size={AVATAR_SIZE} />
            <Text variant="label">{stylist.staffName}</Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
