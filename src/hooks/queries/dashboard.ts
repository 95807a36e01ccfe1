import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useSelectedBranch } from './selectedBranch';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';

const REFETCH_INTERVAL_MS = 30_000;

/** The `refetchInterval` of a report of the current day, which polls only while on screen. */
export function useReportRefetchInterval(): number | false {
  return useIsFocused() && REFETCH_INTERVAL_MS;
}

/** Loads the selected branch's metrics, or the salon's for "All branches" and for no branch. */
export function useDashboard() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  const { branchesQuery, branch, isAllBranches } = useSelectedBranch();
  const branchId = isAllBranches ? undefined : branch?.id;
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['dashboard', salonId, branchId],
    queryFn: () => (branchId ? api.getBranchDashboard(branchId) : api.getSalonDashboard(salonId)),
    enabled: !branchesQuery.isPending,
    refetchInterval: useReportRefetchInterval(),
  });
}

export function useSetupProgress() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['setupProgress', salonId],
    queryFn: () => api.getSetupProgress(salonId),
  });
}
