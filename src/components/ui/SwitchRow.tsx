import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { useColors } from '../../theme';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  /** The value being saved. It disables the switch, because two writes can commit out of order. */
  pendingValue?: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  pendingValue,
  onChange,
  disabled,
  ...rowProps
}: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={pendingValue ?? value}
          onValueChange={onChange}
          disabled={disabled || pendingValue !== undefined}
          trackColor={{ true: colors.primary, false: colors.controlBorder }}
          ios_backgroundColor={colors.controlBorder}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
