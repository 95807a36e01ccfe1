import { useState } from 'react';

import { useBranchFilter, useCalendar } from '../../hooks/queries/selectedBranch';
import { buildPresetRanges, getPeriodRange, type Period } from '../../utils/dateRanges';

/** A period with both bounds. Spread `filterProps` into `DateRangeFilter`. */
export function useBoundedPeriod(branchId?: string) {
  const { today } = useCalendar(branchId);
  const [period, setPeriod] = useState<Period>('last7Days');
  return {
    range: { ...buildPresetRanges(today).last7Days, ...getPeriodRange(period, today) },
    filterProps: { value: period, today, onChange: setPeriod },
  };
}

export type ReportFilters = ReturnType<typeof useReportFilters>;

/** Starts at the branch that the dashboard shows. */
export function useReportFilters() {
  const [branchId, setBranchId] = useBranchFilter();
  const { range, filterProps } = useBoundedPeriod(branchId);
  return { params: { ...range, branchId }, setBranchId, filterProps };
}
