import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { BranchChips } from './BranchChips';
import { ReportSkeleton } from './ReportSkeleton';
import type { ReportFilters } from '../../hooks/useReportFilters';
import { DateRangeFilter } from '../forms/DateRangeFilter';
import { QueryContent } from '../states/QueryContent';
import { Screen, StackHeader } from '../ui';

interface FilteredReportScreenProps<Report> {
  title: string;
  filters: ReportFilters;
  onFiltersChange: (filters: ReportFilters) => void;
  query: UseQueryResult<Report>;
  children: (report: Report) => ReactNode;
}

/** The layout of a report that covers a date range and one or all branches. */
export function FilteredReportScreen<Report>({
  title,
  filters,
  onFiltersChange,
  query,
  children,
}: FilteredReportScreenProps<Report>) {
  return (
    <Screen header={<StackHeader title={title} />} onRefresh={query.refetch}>
      <BranchChips
        allowsAllBranches
        value={filters.branchId}
        onChange={(branchId) => onFiltersChange({ ...filters, branchId })}
      />
      <DateRangeFilter
        value={filters}
        onChange={(range) => onFiltersChange({ ...filters, ...range })}
      />
      <QueryContent query={query} skeleton={<ReportSkeleton />}>
        {children}
      </QueryContent>
    </Screen>
  );
}
