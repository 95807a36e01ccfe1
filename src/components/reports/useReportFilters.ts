import { useState } from 'react';

import { useBranchDay, useBranchFilter } from '../../hooks/queries/selectedBranch';
import { buildPresetRanges, type DateRange } from '../../utils/dateRanges';

export interface ReportFilters {
  params: Required<DateRange> & { branchId: string | undefined };
  setBranchId: (branchId: string | undefined) => void;
  setRange: (range: DateRange) => void;
}

/** Starts with the last 7 days at the branch that the dashboard shows. */
export function useReportFilters(): ReportFilters {
  const [branchId, setBranchId] = useBranchFilter();
  const [range, setRange] = useState<DateRange>();
  const defaultRange = buildPresetRanges(useBranchDay()).last7Days;
  return { params: { ...defaultRange, ...range, branchId }, setBranchId, setRange };
}
