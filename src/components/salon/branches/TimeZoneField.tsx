import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BranchValues } from './branchSchema';
import { TimeZoneSheet } from './TimeZoneSheet';
import { formatZoneCity } from '../../../utils/timeZones';
import { ErrorText, ListRow, RowGroup } from '../../ui';

export function TimeZoneField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<BranchValues, 'timeZone'>({ name: 'timeZone' });
  const errorMessage = fieldState.error?.message;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectZone(zoneName: string) {
    field.onChange(zoneName);
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="globe-outline"
          title={t('branches.timeZone.title')}
          subtitle={formatZoneCity(field.value)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      {isSheetOpen && (
        <TimeZoneSheet
          selectedName={field.value}
          onSelect={selectZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
