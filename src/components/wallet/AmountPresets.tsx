import { useTranslation } from 'react-i18next';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { formatWholeAmount, PRESET_TOPUP_AMOUNTS } from '../../utils/topupAmounts';
import { Row, Text, Touchable } from '../ui';

// Exceeds the widest label at the default text size, so that the presets have equal widths.
const MIN_LABEL_WIDTH = 64;

interface AmountPresetsProps {
  selectedAmount: number | undefined;
  onSelect: (amount: number) => void;
}

export function AmountPresets({ selectedAmount, onSelect }: AmountPresetsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('topups.chooseAmount')} wrap gap="sm">
      {PRESET_TOPUP_AMOUNTS.map((amount) => {
        const isSelected = amount === selectedAmount;
        return (
          <Touchable
            key={amount}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(amount)}
            style={[styles.preset, isSelected && styles.selected]}
          >
            <Text
              variant="section"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
              style={styles.label}
            >
              {formatWholeAmount(amount)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preset: {
    flexGrow: 1,
    minWidth: '31%',
    minHeight: sizes.control + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { minWidth: MIN_LABEL_WIDTH },
}));
