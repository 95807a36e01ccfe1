import { ScrollView, View } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice row of chips. It scrolls to the screen's edges, through the gutter. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label={label} gap="sm" style={styles.content}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.touchTarget}
            >
              <View style={[styles.chip, isSelected && styles.selected]}>
                <Text variant="label" color={isSelected ? 'onPrimary' : 'textMuted'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.xs,
  },
  content: { paddingHorizontal: spacing.gutter },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
