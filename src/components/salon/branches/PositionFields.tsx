import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { BranchValues } from './branchSchema';
import { TimeZoneField } from './TimeZoneField';
import { formatCoordinate, parseCoordinatePair } from '../../../utils/coordinates';
import { formatZoneCity } from '../../../utils/timeZones';
import { FormTextField } from '../../forms/FormTextField';
import { Column, ListRow, Row, RowGroup, Text } from '../../ui';

const COORDINATE_NAMES = ['lat', 'lng'] as const;
// The numeric keypads of iOS have no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** One row with the coordinates and time zone. Edit, or an error in one, shows their fields. */
export function PositionFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<BranchValues>();
  const { errors } = useFormState({ control });
  const [lat, lng, timeZone] = useWatch({ control, name: ['lat', 'lng', 'timeZone'] });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && (errors.lat || errors.lng || errors.timeZone)) setIsExpanded(true);

  if (isExpanded) {
    return (
      <>
        <CoordinateFields />
        <Text variant="secondary">{t('branches.location.hint')}</Text>
        <TimeZoneField />
      </>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="location-outline"
        iconTone={lat ? 'success' : 'neutral'}
        title={lat ? `${lat}, ${lng}` : t('branches.location.noPosition')}
        subtitle={t('branches.timeZone.summary', { city: formatZoneCity(timeZone) })}
        trailing={
          <Text variant="button" color="accent">
            {t('branches.location.edit')}
          </Text>
        }
        onPress={() => setIsExpanded(true)}
      />
    </RowGroup>
  );
}

function CoordinateFields() {
  const { t } = useTranslation();
  const { control, getValues, setValue, formState } = useFormContext<BranchValues>();

  function changeCoordinate(name: 'lat' | 'lng', text: string) {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    const isTyped = text.slice(0, -1) === getValues(name);
    const pastedPair = isTyped ? null : parseCoordinatePair(text);
    if (!pastedPair) return setValue(name, text, options);
    setValue('lat', formatCoordinate(pastedPair.lat), options);
    setValue('lng', formatCoordinate(pastedPair.lng), options);
  }

  return (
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
  );
}
