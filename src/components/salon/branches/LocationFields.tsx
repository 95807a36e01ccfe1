import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';

import { type BranchValues, formatCoordinate } from './branchSchema';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useAction } from '../../../hooks/common/useAction';
import type { LocationResult } from '../../../types/device';
import { FormTextField } from '../../forms/FormTextField';
import { Banner, Button, Column, Field, Row } from '../../ui';

const COORDINATE_NAMES = ['lat', 'lng'] as const;
// Map apps copy both coordinates as one text, such as "48.8589, 2.3622".
const COORDINATE_PAIR_PATTERN = /^\(?(-?\d+\.\d+), ?(-?\d+\.\d+)\)?$/;
// The numeric keypads of iOS have no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function LocationFields() {
  const { t } = useTranslation();
  const { control, getValues, setValue, formState } = useFormContext<BranchValues>();

  function changeCoordinate(name: 'lat' | 'lng', text: string) {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    const [, lat, lng] = COORDINATE_PAIR_PATTERN.exec(text) ?? [];
    const isTyped = text.slice(0, -1) === getValues(name);
    if (isTyped || !lat || !lng) return setValue(name, text, options);
    setValue('lat', lat, options);
    setValue('lng', lng, options);
  }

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
      <Row align="flex-start">
        {COORDINATE_NAMES.map((name) => (
          <Column key={name} grow>
            <FormTextField
              control={control}
              name={name}
              label={t(`branches.location.${name}`)}
              keyboardType={SIGNED_NUMBER_KEYBOARD}
              onChangeText={(text) => changeCoordinate(name, text)}
            />
          </Column>
        ))}
      </Row>
    </>
  );
}

function CurrentLocationButton() {
  const { t } = useTranslation();
  const { location, openSettings } = useDependencies();
  const { setValue } = useFormContext<BranchValues>();

  function fillCoordinates(result: LocationResult) {
    if (result.status !== 'available') return;
    for (const name of COORDINATE_NAMES) {
      const text = formatCoordinate(result.coordinates[name]);
      setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
    AccessibilityInfo.announceForAccessibility(t('branches.location.found'));
  }

  const position = useAction(async () => {
    const result = await location.getPosition();
    fillCoordinates(result);
    return result;
  });

  return (
    <>
      <Field label={t('branches.location.mapPosition')} hint={t('branches.location.hint')}>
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
