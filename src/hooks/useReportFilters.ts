import { useState } from 'react';

import { useBranchDay } from './useBranchDay';
import { useSelectedBranch } from './useSelectedBranch';
import { buildPresetRanges, type DateRange } from '../utils/dateRanges';

export interface ReportFilters extends Required<DateRange> {
  branchId: string | undefined;
}

/** Starts with the last 7 days at the branch that the dashboard shows. */
export function useReportFilters() {
  const { branch, isAllBranches, canSelectAllBranches } = useSelectedBranch();
  return useState<ReportFilters>({
    ...buildPresetRanges(useBranchDay()).last7Days,
    branchId: canSelectAllBranches && !isAllBranches ? branch?.id : undefined,
  });
}
