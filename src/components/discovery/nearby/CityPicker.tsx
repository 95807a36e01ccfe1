import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSelectedCity } from './useSearchArea';
import { useCities } from '../../../hooks/queries/discovery';
import { OptionPicker } from '../../domain/Options';

export function CityPicker() {
  const { t } = useTranslation();
  const { data: cities } = useCities();
  const [selectedCity, selectCity] = useSelectedCity();
  if (!cities || !selectedCity) return null;

  return (
    <OptionPicker
      variant="secondary"
      icon="chevron-down"
      title={t('discovery.city.title')}
      options={cities.map(({ name, salonCount }) => ({
        value: name,
        icon: 'business-outline',
        title: name,
        subtitle: t('discovery.city.salonCount', { count: salonCount }),
      }))}
      value={selectedCity}
      onChange={selectCity}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '65%', flexDirection: 'row-reverse' },
});
