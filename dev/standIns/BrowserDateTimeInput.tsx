import { Icon, Row, Text } from '../../src/components/ui';
import { createThemedStyles, radii, sizes, spacing } from '../../src/theme';
import type { DateTimeInputProps } from '../../src/types/device';
import { formatDate } from '../../src/utils/dates';

/** Looks like the Android control. A transparent input above it opens the browser's picker. */
export function BrowserDateTimeInput({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps) {
  const styles = useStyles();
  const isDate = mode === 'date';
  return (
    <Row gap="sm" justify="center" style={styles.control}>
      <Icon name={isDate ? 'calendar-outline' : 'time-outline'} />
      <Text aria-hidden variant="button" color="accent">
        {isDate ? formatDate(value) : value}
      </Text>
      <input
        type={mode}
        aria-label={accessibilityLabel}
        value={value}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onChange(event.target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: 0,
        }}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.tint,
  },
}));
