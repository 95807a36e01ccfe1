import { TextInput } from 'react-native';

export function FakeDateTimeInput({ value, accessibilityLabel, onChange }) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
