import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { BranchChips } from './BranchChips';
import type { ReportFilters } from './useReportFilters';
import { ReportSkeleton } from '../domain/MetricCard';
import { DateRangeFilter } from '../forms/DateRangeFilter';
import { QueryContent } from '../states/QueryContent';
import { Screen, StackHeader } from '../ui';

interface FilteredReportScreenProps<Report> {
  title: string;
  headerAction?: ReactNode;
  filters: ReportFilters;
  query: UseQueryResult<Report>;
  children: (report: Report) => ReactNode;
}

/** The layout of a report that covers a date range and one or all branches. */
export function FilteredReportScreen<Report>({
  title,
  headerAction,
  filters,
  query,
  children,
}: FilteredReportScreenProps<Report>) {
  return (
    <Screen
      header={<StackHeader title={title} trailing={headerAction} />}
      onRefresh={query.refetch}
    >
      <BranchChips
        allowsAllBranches
        value={filters.params.branchId}
        onChange={filters.setBranchId}
      />
      <DateRangeFilter {...filters.filterProps} />
      <QueryContent query={query} skeleton={<ReportSkeleton />}>
        {children}
      </QueryContent>
    </Screen>
  );
}
