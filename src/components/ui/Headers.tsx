import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { sizes, spacing } from '../../theme';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function HeaderBar({ children }: PropsWithChildren) {
  return (
    <Row justify="space-between" style={styles.bar}>
      {children}
    </Row>
  );
}

/** The header of a tab: a large title. */
export function TabHeader({ title, trailing }: HeaderProps) {
  return (
    <HeaderBar>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {trailing}
    </HeaderBar>
  );
}

/** The header of a stack screen: a back button and a centered title. */
export function StackHeader({ title, trailing }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
      <Text role="heading" variant="section" align="center" numberOfLines={2}>
        {title}
      </Text>
      <Row justify="flex-end" style={styles.trailing}>
        {trailing}
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.header, paddingHorizontal: spacing.gutter },
  // Matches the width of the back button, which centers the title.
  trailing: { minWidth: sizes.touchTarget },
});
