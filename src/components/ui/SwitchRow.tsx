import { Switch } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { useColors } from '../../theme';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: colors.primary, false: colors.controlBorder }}
          ios_backgroundColor={colors.controlBorder}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}
