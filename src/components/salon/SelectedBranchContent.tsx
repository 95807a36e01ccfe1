import { Fragment, type ReactNode } from 'react';

import { NoBranchMessage } from './NoBranchMessage';
import type { BranchResponse } from '../../api/generated';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { useSelectedBranch } from '../../hooks/queries/selectedBranch';
import { QueryFallback } from '../states/QueryStatus';

/** Renders `children` for the selected branch. Their own query shows the offline banner. */
export function SelectedBranchContent({
  children,
}: {
  children: (branch: BranchResponse) => ReactNode;
}) {
  const { branchesQuery, branch } = useSelectedBranch();
  useRefetchOnFocus(branchesQuery);

  if (!branchesQuery.data) return <QueryFallback query={branchesQuery} />;
  if (!branch) return <NoBranchMessage />;
  // The key discards the previous branch's component state after a switch.
  return <Fragment key={branch.id}>{children(branch)}</Fragment>;
}
