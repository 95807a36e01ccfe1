import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCities } from '../../../hooks/queries/discovery';
import { OptionPicker } from '../../domain/Options';

interface CityPickerProps {
  /** Undefined selects "Near me". */
  value: string | undefined;
  onChange: (city: string | undefined) => void;
  offersNearMe: boolean;
}

export function CityPicker({ offersNearMe, ...props }: CityPickerProps) {
  const { t } = useTranslation();
  const { data: cities } = useCities();
  if (!cities?.length) return null;

  const nearMeOption = {
    value: undefined,
    icon: 'navigate-outline',
    title: t('discovery.city.nearMe'),
  } as const;
  const cityOptions = cities.map(({ name, salonCount }) => ({
    value: name,
    icon: 'business-outline' as const,
    title: name,
    subtitle: t('discovery.city.salonCount', { count: salonCount }),
  }));

  return (
    <OptionPicker
      variant="secondary"
      icon="chevron-down"
      title={t('discovery.city.title')}
      options={offersNearMe ? [nearMeOption, ...cityOptions] : cityOptions}
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '65%', flexDirection: 'row-reverse' },
});
