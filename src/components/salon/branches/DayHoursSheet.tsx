import { useTranslation } from 'react-i18next';

import { DEFAULT_TIMES } from './branchSchema';
import { IntervalFields } from './IntervalFields';
import type { OpeningHoursInterval } from '../../../api/generated';
import { MAX_OPENING_INTERVALS } from '../../../config/generatedLimits';
import { formatWeekday, getDayIntervals, WEEKDAYS } from '../../../utils/openingHours';
import { Button, Sheet, SwitchRow } from '../../ui';

const MAX_INTERVALS_PER_DAY = MAX_OPENING_INTERVALS / 7;

interface DayHoursSheetProps {
  weekday: number;
  /** The whole week. */
  hours: OpeningHoursInterval[];
  onChange: (hours: OpeningHoursInterval[]) => void;
  onClose: () => void;
}

export function DayHoursSheet({ weekday, hours, onChange, onClose }: DayHoursSheetProps) {
  const { t } = useTranslation();
  const intervals = getDayIntervals(hours, weekday);
  const lastInterval = intervals.at(-1);

  function setIntervals(dayIntervals: OpeningHoursInterval[]) {
    onChange(
      WEEKDAYS.flatMap((day) => (day === weekday ? dayIntervals : getDayIntervals(hours, day))),
    );
  }

  function copyToAllDays() {
    onChange(WEEKDAYS.flatMap((day) => intervals.map((item) => ({ ...item, weekday: day }))));
    onClose();
  }

  return (
    <Sheet
      title={formatWeekday(weekday)}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            icon="copy-outline"
            label={t('branches.hours.copyToAllDays')}
            onPress={copyToAllDays}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <SwitchRow
        title={t('branches.hours.open')}
        value={intervals.length > 0}
        onChange={(isOpen) => setIntervals(isOpen ? [{ weekday, ...DEFAULT_TIMES }] : [])}
      />
      {intervals.map((interval, index) => (
        <IntervalFields
          key={index}
          interval={interval}
          isRemovable={intervals.length > 1}
          onChange={(changed) =>
            setIntervals(intervals.map((item) => (item === interval ? changed : item)))
          }
          onRemove={() => setIntervals(intervals.filter((item) => item !== interval))}
        />
      ))}
      {lastInterval && intervals.length < MAX_INTERVALS_PER_DAY && (
        <Button
          variant="link"
          icon="add"
          label={t('branches.hours.addInterval')}
          onPress={() => setIntervals([...intervals, buildNextInterval(lastInterval)])}
        />
      )}
    </Sheet>
  );
}

/** Returns a three-hour interval that starts one hour after `previous` closes. */
function buildNextInterval(previous: OpeningHoursInterval): OpeningHoursInterval {
  return {
    ...previous,
    opensAt: shiftTime(previous.closesAt, 1),
    closesAt: shiftTime(previous.closesAt, 4),
  };
}

function shiftTime(time: string, hourCount: number): string {
  const hour = (Number(time.slice(0, 2)) + hourCount) % 24;
  return String(hour).padStart(2, '0') + time.slice(2);
}
