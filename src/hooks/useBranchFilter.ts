import { useState } from 'react';

import { useSelectedBranch } from './useSelectedBranch';

/** A list's branch id, or undefined for all. It follows the branch switcher until it is set. */
export function useBranchFilter() {
  const { branch, isAllBranches } = useSelectedBranch();
  const [choice, setChoice] = useState<{ branchId: string | undefined }>();
  const { branchId } = choice ?? { branchId: isAllBranches ? undefined : branch?.id };
  return [branchId, (value: string | undefined) => setChoice({ branchId: value })] as const;
}
