import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useBranches } from './branches';
import type { BranchResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { formatIsoDate } from '../../utils/dates';
import { useStoredValue } from '../common/useStoredValue';

interface BranchSelection {
  branchId: string | undefined;
  isAllBranches: boolean;
}

interface SelectedBranch {
  branchesQuery: UseQueryResult<BranchResponse[]>;
  /** Stays set while `isAllBranches`, for the screens that require one branch. */
  branch: BranchResponse | undefined;
  isAllBranches: boolean;
  canSelectAllBranches: boolean;
  selectBranch: (branchId: string) => void;
  selectAllBranches: () => void;
}

/** The branch switcher's remembered choice. It defaults to the user's first active branch. */
export function useSelectedBranch(): SelectedBranch {
  const { isOwner } = useEmployment();
  const branchesQuery = useBranches();
  const [selection, setSelection] = useStoredValue<BranchSelection>('branchSelection');
  const branches = branchesQuery.data ?? [];
  const branch = branches.find(({ id }) => id === selection?.branchId) ?? branches[0];
  // "All branches" holds the history of the deactivated ones, so it replaces such a selection.
  const allBranches = useBranches({ includesInactive: true }).data ?? [];
  const canSelectAllBranches = isOwner && allBranches.length > 1;
  const storedBranch = allBranches.find(({ id }) => id === selection?.branchId) ?? allBranches[0];

  return {
    branchesQuery,
    branch,
    isAllBranches: canSelectAllBranches && (selection?.isAllBranches || !storedBranch?.active),
    canSelectAllBranches,
    selectBranch: (branchId) => setSelection({ branchId, isAllBranches: false }),
    selectAllBranches: () => setSelection({ branchId: branch?.id, isAllBranches: true }),
  };
}

const MIN_REFETCH_INTERVAL_MS = 5_000;

/** The current branch day and the time zone of `branchId`, or of the salon without one. */
export function useCalendar(branchId?: string): { today: string; timeZone: string | undefined } {
  const { api, serverClock } = useDependencies();
  const { salonId } = useEmployment();
  const { data: calendar } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['calendar', salonId, branchId],
    queryFn: () => api.getCalendar(salonId, { branchId }),
    refetchInterval: ({ state: { data } }) => {
      const endTime = data ? Date.parse(data.branchDayEndsAt) : 0;
      return Math.max(endTime - serverClock.getCurrentTime(), MIN_REFETCH_INTERVAL_MS);
    },
  });
  const [mountTime] = useState(() => serverClock.getCurrentTime());
  // Until the response arrives, the phone's date replaces a missing or outdated stored calendar.
  const isCurrent = calendar && Date.parse(calendar.branchDayEndsAt) > mountTime;
  return {
    today: isCurrent ? calendar.branchDay : formatIsoDate(new Date(mountTime)),
    timeZone: calendar?.timeZone,
  };
}

/** A list's branch id, or undefined for all. It follows the branch switcher until it is set. */
export function useBranchFilter() {
  const { branch, isAllBranches } = useSelectedBranch();
  const [choice, setChoice] = useState<{ branchId: string | undefined }>();
  const { branchId } = choice ?? { branchId: isAllBranches ? undefined : branch?.id };
  return [branchId, (value: string | undefined) => setChoice({ branchId: value })] as const;
}
