import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from './DateTimeField';
import { useBranchDay } from '../../hooks/useBranchDay';
import { buildPresetRanges, type DateRange, type DateRangePreset } from '../../utils/dateRanges';
import { ChipGroup, Column, Row } from '../ui';

type RangeOption = DateRangePreset | 'custom';

interface DateRangeFilterProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** Offers the range without bounds. */
  allowsAllTime?: boolean;
}

/** Preset chips, and two date fields while "Custom" is selected. */
export function DateRangeFilter({ value, onChange, allowsAllTime }: DateRangeFilterProps) {
  const { t } = useTranslation();
  const presetRanges = buildPresetRanges(useBranchDay());
  const presets = (Object.keys(presetRanges) as DateRangePreset[]).filter(
    (preset) => allowsAllTime || preset !== 'allTime',
  );
  // Not derived from `value`: on the first of a month, "Today" and "This month" are one range.
  const [selectedOption, setSelectedOption] = useState<RangeOption>(
    () => presets.find((preset) => isSameRange(presetRanges[preset], value)) ?? 'custom',
  );
  const customRange = {
    fromDate: value.fromDate ?? presetRanges.last30Days.fromDate,
    toDate: value.toDate ?? presetRanges.last30Days.toDate,
  };

  const selectOption = (option: RangeOption) => {
    setSelectedOption(option);
    onChange(option === 'custom' ? customRange : presetRanges[option]);
  };

  return (
    <Column gap="md">
      <ChipGroup
        label={t('reports.period.label')}
        options={[...presets, 'custom' as const].map((option) => ({
          value: option,
          label: t(`reports.period.${option}`),
        }))}
        value={selectedOption}
        onChange={selectOption}
      />
      {selectedOption === 'custom' && <CustomRangeFields {...customRange} onChange={onChange} />}
    </Column>
  );
}

/** Moving one bound past the other moves both, so the range is never reversed. */
function CustomRangeFields({
  fromDate,
  toDate,
  onChange,
}: Required<DateRange> & Pick<DateRangeFilterProps, 'onChange'>) {
  const { t } = useTranslation();
  return (
    <Row>
      <Column grow>
        <DateTimeField
          mode="date"
          label={t('reports.period.from')}
          value={fromDate}
          onChange={(date) => onChange({ fromDate: date, toDate: date > toDate ? date : toDate })}
        />
      </Column>
      <Column grow>
        <DateTimeField
          mode="date"
          label={t('reports.period.to')}
          value={toDate}
          onChange={(date) =>
            onChange({ fromDate: date < fromDate ? date : fromDate, toDate: date })
          }
        />
      </Column>
    </Row>
  );
}

function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.fromDate === right.fromDate && left.toDate === right.toDate;
}
