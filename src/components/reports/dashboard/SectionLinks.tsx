import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import type { MerchantTabRoutes, RootRoutes } from '../../../types/navigation';
import { Card, Icon, type IconName, Text, Touchable } from '../../ui';

// The screen width, at the default text size, below which the longest label does not fit.
const FOUR_COLUMN_MIN_WIDTH = 350;
const THREE_COLUMN_MIN_WIDTH = 270;

const SECTIONS = [
  { route: 'QueueConsole', icon: 'list-outline' },
  { route: 'Members', icon: 'people-outline' },
  { route: 'Services', icon: 'cut-outline' },
  { route: 'Staff', icon: 'id-card-outline' },
  { route: 'Marketing', icon: 'pricetags-outline' },
  { route: 'Branches', icon: 'storefront-outline' },
  { route: 'Transactions', icon: 'swap-horizontal-outline' },
  { route: 'Reports', icon: 'document-text-outline' },
] as const satisfies { route: keyof (MerchantTabRoutes & RootRoutes); icon: IconName }[];

export function SectionLinks() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(width / fontScale);

  return (
    <Card style={styles.grid}>
      {SECTIONS.map(({ route, icon }) => (
        <Touchable
          key={route}
          aria-label={t(`dashboard.sections.${route}`)}
          onPress={() => navigation.dispatch(CommonActions.navigate(route))}
          style={[styles.link, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <View style={styles.iconTile}>
            <Icon name={icon} />
          </View>
          <Text variant="label" align="center">
            {t(`dashboard.sections.${route}`)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

function getColumnCount(scaledWidth: number): number {
  if (scaledWidth >= FOUR_COLUMN_MIN_WIDTH) return 4;
  return scaledWidth >= THREE_COLUMN_MIN_WIDTH ? 3 : 2;
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.none,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  link: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs / 2 },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.tint,
  },
}));
