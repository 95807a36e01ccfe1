import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { MAX_SEARCH_LENGTH } from '../../config/generatedLimits';
import { spacing } from '../../theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" color="textMuted" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close"
              variant="plain"
              label={t('common.clearSearch')}
              onPress={() => onChange('')}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
