import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { ErrorText, Text } from './Text';
import { Touchable } from './Touchable';
import { radii, sizes, spacing, tones, useColors } from '../../theme';

const DEFAULT_ICONS = {
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  action,
}: BannerProps) {
  const colors = useColors();
  const { text, fill } = tones[tone];
  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={text} />
      <Row grow wrap gap="sm" lineGap="none" justify="flex-end">
        <Column style={styles.message}>
          {tone === 'danger' ? (
            <ErrorText message={message} />
          ) : (
            <Text aria-live="polite" variant="secondary" color={text}>
              {message}
            </Text>
          )}
        </Column>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="badge" color={text} align="right" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  message: { flexBasis: '60%', flexGrow: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
