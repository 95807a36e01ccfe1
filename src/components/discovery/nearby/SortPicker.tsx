import { useTranslation } from 'react-i18next';

import { NearbySort } from '../../../api/generated';
import { OptionPicker } from '../../domain/Options';

const SORT_ICONS = {
  distance: 'navigate-outline',
  soonest_call: 'time-outline',
  lowest_price: 'pricetag-outline',
} as const;

export function SortPicker(props: { value: NearbySort; onChange: (sort: NearbySort) => void }) {
  const { t } = useTranslation();
  return (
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
  );
}
