import { createContext, type PropsWithChildren, use } from 'react';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

const IsInOptionListContext = createContext(false);

/** Draws its `OptionRow`s as one card with dividers. */
export function OptionList({ children }: PropsWithChildren) {
  return (
    <IsInOptionListContext value>
      <RowGroup>{children}</RowGroup>
    </IsInOptionListContext>
  );
}

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof INDICATOR_ICONS;
  disabled?: boolean;
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  disabled,
  trailing,
  ...rowProps
}: OptionRowProps) {
  const styles = useStyles();
  const isCard = !use(IsInOptionListContext);
  const enabledIconTone = isCard && isSelected ? 'surface' : 'accent';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={isCard && [styles.option, isSelected && styles.selected, disabled && styles.disabled]}
    >
      <ListRow
        iconTone={disabled ? 'neutral' : enabledIconTone}
        {...rowProps}
        trailing={
          <Row>
            {trailing}
            {!disabled && (
              <Icon
                name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
                color={isSelected ? 'accent' : 'controlBorder'}
                size={sizes.iconLarge}
              />
            )}
          </Row>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tint },
  disabled: { backgroundColor: colors.background },
}));
