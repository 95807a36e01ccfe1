import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NearbySort } from '../../../api/generated';
import { spacing } from '../../../theme';
import { OptionPicker } from '../../domain/Options';
import { Row, Text } from '../../ui';

const SORT_ICONS = {
  distance: 'navigate-outline',
  soonest_call: 'time-outline',
  lowest_price: 'pricetag-outline',
} as const;

interface SortPickerProps {
  value: NearbySort;
  onChange: (sort: NearbySort) => void;
  /** The radius that a sort by price or wait covers. */
  radiusKm: number | null | undefined;
}

export function SortPicker({ radiusKm, ...props }: SortPickerProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" justify="space-between" style={styles.row}>
      <Text role="heading" variant="section">
        {radiusKm ? t('discovery.sort.radius', { radiusKm }) : t('home.salons.nearby')}
      </Text>
      <OptionPicker
        variant="link"
        icon="swap-vertical-outline"
        title={t('discovery.sort.title')}
        options={Object.values(NearbySort).map((sort) => ({
          value: sort,
          icon: SORT_ICONS[sort],
          title: t(`discovery.sort.${sort}`),
          subtitle: t(`discovery.sort.${sort}Detail`),
        }))}
        {...props}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button's touch target is taller than the heading's text.
  row: { marginVertical: -spacing.xs },
});
