import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { sizes } from '../../theme';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionListProps {
  /** The accessible name of the group. */
  label: string;
  /** For checkboxes, of which several can be selected. */
  isMultiple?: boolean;
}

/** Draws its `OptionRow`s as one card with dividers. */
export function OptionList({ label, isMultiple, children }: PropsWithChildren<OptionListProps>) {
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof INDICATOR_ICONS;
  disabled?: boolean;
}

/** A radio button or checkbox, as a child of `OptionList`. */
export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  disabled,
  trailing,
  ...rowProps
}: OptionRowProps) {
  return (
    <Touchable role={role} aria-checked={isSelected} disabled={disabled} onPress={() => onPress()}>
      <ListRow
        iconTone={disabled ? 'neutral' : 'accent'}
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
