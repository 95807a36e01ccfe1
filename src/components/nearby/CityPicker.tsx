import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCities } from '../../hooks/discovery';
import { useSelectedCity } from '../../hooks/useSearchArea';
import { OptionPicker } from '../domain/OptionPicker';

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
