import { getCalendars } from 'expo-localization';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { BranchValues } from './branchSchema';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useAction } from '../../../hooks/common/useAction';
import type { LocationResult } from '../../../types/device';
import { formatCoordinate } from '../../../utils/coordinates';
import { FormTextField } from '../../forms/FormTextField';
import { Banner, Button, Field } from '../../ui';

export function LocationFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<BranchValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('branches.location.address')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="city"
        label={t('branches.location.city')}
        autoCapitalize="words"
      />
      <CurrentLocationButton />
    </>
  );
}

function CurrentLocationButton() {
  const { t } = useTranslation();
  const { location, openSettings } = useDependencies();
  const { setValue } = useFormContext<BranchValues>();

  function fillPosition(result: LocationResult) {
    if (result.status !== 'available') return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('lat', formatCoordinate(result.coordinates.lat), options);
    setValue('lng', formatCoordinate(result.coordinates.lng), options);
    const [{ timeZone }] = getCalendars();
    if (timeZone) setValue('timeZone', timeZone, options);
    AccessibilityInfo.announceForAccessibility(t('branches.location.found'));
  }

  const position = useAction(async () => {
    const result = await location.getPosition();
    fillPosition(result);
    return result;
  });

  return (
    <>
      <Field label={t('branches.location.mapPosition')}>
        <Button
          variant="secondary"
          icon="locate-outline"
          label={t('branches.location.useMyLocation')}
          isLoading={position.isPending}
          onPress={position.runAction}
        />
      </Field>
      {position.result?.status === 'denied' && (
        <Banner
          tone="warning"
          message={t('branches.location.denied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {position.result?.status === 'unavailable' && (
        <Banner tone="warning" message={t('branches.location.unavailable')} />
      )}
    </>
  );
}
