import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useBranches } from './branches';
import type { BranchResponse } from '../../api/generated';
import { useEmployment } from '../../contexts/EmploymentContext';
import { getBranchDay } from '../../utils/dateRanges';
import { useServerTime } from '../common/useServerTime';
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
  const canSelectAllBranches = isOwner && branches.length > 1;

  return {
    branchesQuery,
    branch,
    isAllBranches: canSelectAllBranches && Boolean(selection?.isAllBranches),
    canSelectAllBranches,
    selectBranch: (branchId) => setSelection({ branchId, isAllBranches: false }),
    selectAllBranches: () => setSelection({ branchId: branch?.id, isAllBranches: true }),
  };
}

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the selected branch's current branch day as 'yyyy-MM-dd'. */
export function useBranchDay(): string {
  return getBranchDay(useServerTime(UPDATE_INTERVAL_MS), useSelectedBranch().branch?.timeZone);
}

/** A list's branch id, or undefined for all. It follows the branch switcher until it is set. */
export function useBranchFilter() {
  const { branch, isAllBranches } = useSelectedBranch();
  const [choice, setChoice] = useState<{ branchId: string | undefined }>();
  const { branchId } = choice ?? { branchId: isAllBranches ? undefined : branch?.id };
  return [branchId, (value: string | undefined) => setChoice({ branchId: value })] as const;
}
