import { InitialsCircle, OptionRow } from '../ui';

interface StylistOptionProps {
  name: string;
  detail: string;
  isSelected: boolean;
  onPress: () => void;
}

export function StylistOption({ name, detail, isSelected, onPress }: StylistOptionProps) {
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
