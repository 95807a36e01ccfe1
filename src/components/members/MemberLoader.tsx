import type { ReactNode } from 'react';

import type { MemberResponse } from '../../api/generated';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { useMember } from '../../hooks/queries/members';
import { QueryFallback } from '../states/QueryStatus';
import { Screen, StackHeader } from '../ui';

interface MemberLoaderProps {
  userId: string;
  /** The header's title until the member has loaded. */
  title: string;
  children: (member: MemberResponse) => ReactNode;
}

/** Shows a screen's loading, failed and offline states until its member is available. */
export function MemberLoader({ userId, title, children }: MemberLoaderProps) {
  const memberQuery = useMember(userId);
  useRefetchOnFocus(memberQuery);
  if (memberQuery.data) return children(memberQuery.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={memberQuery} />
    </Screen>
  );
}
