import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, fontFamilies, radii, sizes, spacing } from '../../../theme';
import { Column, Icon, Row, Text, Touchable } from '../../ui';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinKeypadProps {
  disabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function PinKeypad({ disabled, onDigit, onDelete }: PinKeypadProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  const renderDigitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="title" style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Column gap="sm" style={disabled && styles.disabled}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="sm">
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="sm">
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('pin.deleteDigit')}
          disabled={disabled}
          onPress={() => onDelete()}
          style={styles.key}
        >
          <Icon name="backspace-outline" color="text" size={sizes.iconLarge} />
        </Touchable>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  key: {
    flex: 1,
    height: sizes.control + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digitKey: { borderRadius: radii.button, backgroundColor: colors.tint },
  digit: { fontFamily: fontFamilies.semibold },
  disabled: { opacity: 0.4 },
}));
