import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFields } from './DateFields';
import { useBranchDay } from '../../hooks/queries/selectedBranch';
import { buildPresetRanges, type DateRange, type DateRangePreset } from '../../utils/dateRanges';
import { ChipGroup, Column } from '../ui';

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
      {selectedOption === 'custom' && <DateRangeFields {...customRange} onChange={onChange} />}
    </Column>
  );
}

function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.fromDate === right.fromDate && left.toDate === right.toDate;
}
