import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Keeps every chip in view on several lines, instead of scrolling. */
  wrap?: boolean;
  onChange: (value: Value) => void;
}

/** A single-choice row of chips. Without `wrap`, it scrolls through the screen's gutter. */
export function ChipGroup<Value>({ label, options, value, wrap, onChange }: ChipGroupProps<Value>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const overflow = layout.x + layout.width + spacing.gutter - windowWidth;
    if (overflow > 0) scrollViewRef.current?.scrollTo({ x: overflow, animated: false });
  }

  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={wrap}
      lineGap="none"
      gap="sm"
      style={wrap ? styles.wrapped : styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={isSelected ? revealChip : undefined}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, wrap && styles.compactChip, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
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
  wrapped: { marginVertical: -spacing.xs },
  touchTarget: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compactChip: { paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
