import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../components/ui';
import { createThemedStyles, fontFamilies, sizes } from '../theme';

const TAB_ICONS = {
  Home: 'home',
  Nearby: 'location',
  MemberCenter: 'wallet',
  Me: 'person',
  Dashboard: 'stats-chart',
  QueueConsole: 'list',
  Checkout: 'receipt',
  Members: 'people',
  MerchantMe: 'person',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route.params)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              color={color}
              size={sizes.iconLarge}
            />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center' },
  label: { fontFamily: fontFamilies.semibold },
}));
