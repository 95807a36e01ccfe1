import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BranchValues } from './branchSchema';
import { TimeZoneSheet } from './TimeZoneSheet';
import { formatZoneCity } from '../../utils/timeZones';
import { ListRow, RowGroup } from '../ui';

export function TimeZoneField() {
  const { t } = useTranslation();
  const { value, onChange } = useController<BranchValues, 'timeZone'>({ name: 'timeZone' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectZone(zoneName: string) {
    onChange(zoneName);
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="globe-outline"
          title={t('branches.timeZone.title')}
          subtitle={formatZoneCity(value)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <TimeZoneSheet
          selectedName={value}
          onSelect={selectZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
