import { StyleSheet, useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../../theme';
import { Column, IconCircle, Text } from '../../ui';

/** The instruction above a full-screen `PinPad`. */
export function PinHeading({ title, message }: { title: string; message: string }) {
  const hasIcon = useWindowDimensions().height >= sizes.tallWindow;
  return (
    <Column gap="lg" align="center" style={styles.heading}>
      {hasIcon && <IconCircle icon="lock-closed-outline" size={sizes.illustration} />}
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.lg },
});
