import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, sizes } from '../../theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'outlined' | 'tinted' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], disabled && styles.disabled]}
    >
      <Icon name={icon} color={variant === 'tinted' ? 'accent' : 'text'} size={sizes.iconLarge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.tint },
  disabled: { opacity: 0.4 },
}));
