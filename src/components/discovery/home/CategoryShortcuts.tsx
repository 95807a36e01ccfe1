import { useTranslation } from 'react-i18next';

import { ServiceCategory } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { CATEGORY_ICONS } from '../../domain/categoryIcons';
import { Column, Icon, Row, Text, Touchable } from '../../ui';

const TILE_SIZE = 56;

export function CategoryShortcuts() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const styles = useStyles();
  return (
    <Row gap="xs" justify="space-between" style={styles.row}>
      {Object.values(ServiceCategory).map((category) => (
        <Touchable
          key={category}
          onPress={() =>
            navigation.navigate('CustomerTabs', { screen: 'Nearby', params: { category } })
          }
          style={styles.shortcut}
        >
          <Column align="center" justify="center" style={styles.tile}>
            <Icon name={CATEGORY_ICONS[category]} size={sizes.iconLarge} />
          </Column>
          <Text variant="label">{t(`common.category.${category}`)}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  shortcut: { alignItems: 'center', gap: spacing.xs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
}));
