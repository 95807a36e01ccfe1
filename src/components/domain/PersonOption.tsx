import { InitialsCircle, OptionRow } from '../ui';

interface PersonOptionProps {
  name: string;
  detail: string;
  isSelected: boolean;
  onPress: () => void;
}

export function PersonOption({ name, detail, isSelected, onPress }: PersonOptionProps) {
  return (
    <OptionRow
      leading={<InitialsCircle name={name} tone={isSelected ? 'primary' : 'accent'} />}
      title={name}
      subtitle={detail}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
