import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Row, Text, Touchable } from '../components/ui';
import { createThemedStyles, fontFamilies, sizes, spacing } from '../theme';
import type { MemberCenterRoutes } from '../types/navigation';

/** Underlined tabs. The bar scrolls when large text makes them wider than the screen. */
export function MemberCenterTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Row role="tablist" justify="space-between" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant="button"
                color={isSelected ? 'text' : 'textMuted'}
                style={!isSelected && styles.unselectedLabel}
              >
                {t(`wallet.memberCenter.${route.name as keyof MemberCenterRoutes}.tab`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  bar: { flexGrow: 1, borderBottomWidth: 1, borderBottomColor: colors.border },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.accent },
  unselectedLabel: { fontFamily: fontFamilies.semibold },
}));
