import type { UseQueryResult } from '@tanstack/react-query';

import { useBranches } from './branches';
import { useStoredValue } from './useStoredValue';
import type { BranchResponse } from '../api/generated';
import { useEmployment } from '../contexts/EmploymentContext';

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
