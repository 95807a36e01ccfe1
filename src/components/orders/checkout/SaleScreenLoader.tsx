import type { ReactNode } from 'react';

import type { BranchResponse, MemberResponse } from '../../../api/generated';
import { useMember } from '../../../hooks/queries/members';
import { useSelectedBranch } from '../../../hooks/queries/selectedBranch';
import { SelectedBranchContent } from '../../salon/SelectedBranchContent';
import { QueryFallback } from '../../states/QueryStatus';
import { Screen, StackHeader } from '../../ui';

export interface SaleParties {
  branch: BranchResponse;
  member: MemberResponse;
}

interface SaleScreenLoaderProps {
  title: string;
  userId: string;
  children: (parties: SaleParties) => ReactNode;
}

/** Shows a fallback screen until the selected branch and the member `userId` have loaded. */
export function SaleScreenLoader({ title, userId, children }: SaleScreenLoaderProps) {
  const { branch } = useSelectedBranch();
  const memberQuery = useMember(userId);
  if (branch && memberQuery.data) return children({ branch, member: memberQuery.data });
  return (
    <Screen header={<StackHeader title={title} />}>
      <SelectedBranchContent>{() => <QueryFallback query={memberQuery} />}</SelectedBranchContent>
    </Screen>
  );
}
