import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BranchValues } from './branchSchema';
import { MAX_CLOSED_DATES } from '../../../config/generatedLimits';
import {
  addClosure,
  type Closure,
  countClosureDays,
  formatClosure,
  groupClosedDates,
  removeClosure,
} from '../../../utils/closedDates';
import { formatIsoDate } from '../../../utils/dates';
import { DateRangeFields } from '../../forms/DateFields';
import { Banner, Button, IconButton, ListRow, RowGroup, Sheet } from '../../ui';

export function ClosedDatesField() {
  const { t } = useTranslation();
  const { value: closedDates, onChange } = useController<BranchValues, 'closedDates'>({
    name: 'closedDates',
  }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmClosure(closure: Closure) {
    onChange(addClosure(closedDates, closure));
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        {groupClosedDates(closedDates).map((closure) => (
          <ClosureRow
            key={closure.fromDate}
            closure={closure}
            onRemove={() => onChange(removeClosure(closedDates, closure))}
          />
        ))}
        <ListRow
          icon="calendar-outline"
          title={t('branches.closedDates.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <ClosureSheet
          maxDayCount={MAX_CLOSED_DATES - closedDates.length}
          onConfirm={confirmClosure}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ClosureRow({ closure, onRemove }: { closure: Closure; onRemove: () => void }) {
  const { t } = useTranslation();
  const dates = formatClosure(closure);
  return (
    <ListRow
      title={dates}
      subtitle={t('branches.closedDates.dayCount', { count: countClosureDays(closure) })}
      trailing={
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('branches.closedDates.remove', { dates })}
          onPress={onRemove}
        />
      }
    />
  );
}

interface ClosureSheetProps {
  maxDayCount: number;
  onConfirm: (closure: Closure) => void;
  onClose: () => void;
}

function ClosureSheet({ maxDayCount, onConfirm, onClose }: ClosureSheetProps) {
  const { t } = useTranslation();
  const today = formatIsoDate(new Date());
  const [closure, setClosure] = useState<Closure>({ fromDate: today, toDate: today });
  const dayCount = countClosureDays(closure);
  const exceedsLimit = dayCount > maxDayCount;

  return (
    <Sheet
      title={t('branches.closedDates.add')}
      subtitle={t('branches.closedDates.hint')}
      onClose={onClose}
    >
      <DateRangeFields {...closure} onChange={setClosure} />
      {exceedsLimit && (
        <Banner
          tone="danger"
          message={t('branches.closedDates.tooMany', { maximum: MAX_CLOSED_DATES })}
        />
      )}
      <Button
        label={t('branches.closedDates.confirm', { count: dayCount })}
        disabled={exceedsLimit}
        onPress={() => onConfirm(closure)}
      />
    </Sheet>
  );
}
