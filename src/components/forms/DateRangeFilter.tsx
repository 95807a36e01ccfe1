import { useTranslation } from 'react-i18next';

import { DateRangeFields } from './DateFields';
import {
  buildPresetRanges,
  type DateRangePreset,
  getPeriodRange,
  type Period,
} from '../../utils/dateRanges';
import { ChipGroup, Column } from '../ui';

interface DateRangeFilterProps {
  value: Period;
  /** The current branch day. */
  today: string;
  onChange: (period: Period) => void;
  /** Offers the range without bounds. */
  allowsAllTime?: boolean;
}

/** Preset chips, and two date fields while "Custom" is selected. */
export function DateRangeFilter({ value, today, onChange, allowsAllTime }: DateRangeFilterProps) {
  const { t } = useTranslation();
  const presetRanges = buildPresetRanges(today);
  const presets = (Object.keys(presetRanges) as DateRangePreset[]).filter(
    (preset) => allowsAllTime || preset !== 'allTime',
  );
  const isPreset = typeof value === 'string';
  const customRange = { ...presetRanges.last30Days, ...getPeriodRange(value, today) };

  return (
    <Column gap="md">
      <ChipGroup<DateRangePreset | 'custom'>
        label={t('reports.period.label')}
        options={[...presets, 'custom' as const].map((option) => ({
          value: option,
          label: t(`reports.period.${option}`),
        }))}
        value={isPreset ? value : 'custom'}
        onChange={(option) => onChange(option === 'custom' ? customRange : option)}
      />
      {!isPreset && <DateRangeFields {...value} onChange={onChange} />}
    </Column>
  );
}
