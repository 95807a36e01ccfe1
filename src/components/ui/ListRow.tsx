import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from './Circle';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sizes, spacing, type Tone } from '../../theme';

export interface ListRowProps {
  title: string;
  /** Drawn after the title. */
  badge?: ReactNode;
  subtitle?: string | null;
  subtitleLineCount?: number;
  /** Shorthand for a leading `IconCircle`. */
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  badge,
  subtitle,
  subtitleLineCount,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <View style={styles.row}>
      {icon ? <IconCircle icon={icon} tone={iconTone} /> : leading}
      <Row grow wrap lineGap="xs" justify="flex-end">
        <Column style={styles.text}>
          <Row wrap gap="sm" lineGap="none">
            <Text variant="cardTitle" numberOfLines={3}>
              {title}
            </Text>
            {badge}
          </Row>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing ? (
          <View style={styles.trailing}>{trailing}</View>
        ) : (
          onPress && <Icon name="chevron-forward" color="text" />
        )}
      </Row>
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  // A trailing element that needs more than the other half moves below the text.
  text: { flexBasis: '52%', flexGrow: 1 },
  trailing: { maxWidth: '100%', alignItems: 'flex-end' },
});
