import type { BranchStatusResponse, NearbySalonResponse } from '../../../api/generated';
import { isAcceptingJoins } from '../nearby/branchStatus';

const RANKED_SALON_COUNT = 3;
// Above any `nextCallMin`.
const UNKNOWN_WAIT_RANK = 1_000_000;

/** Returns the first of `branches` for each salon. */
export function selectFirstBranches(branches: NearbySalonResponse[]): NearbySalonResponse[] {
  return branches.filter(
    (branch) => branch === branches.find(({ salonId }) => salonId === branch.salonId),
  );
}

/** A branch with no stylist on shift has no `nextCallMin`, and ranks last, by its queue length. */
export function selectShortestWaits(branches: NearbySalonResponse[]): NearbySalonResponse[] {
  return selectLowestRanks(
    branches.filter(({ status }) => isAcceptingJoins(status)),
    ({ nextCallMin, waitingCount }) => nextCallMin ?? UNKNOWN_WAIT_RANK + waitingCount,
  );
}

export function selectNextOpenings(branches: NearbySalonResponse[]): NearbySalonResponse[] {
  return selectLowestRanks(
    branches.filter(({ status }) => !status.isOpen && status.changesAt),
    ({ changesAt }) => Date.parse(changesAt ?? ''),
  );
}

function selectLowestRanks(
  branches: NearbySalonResponse[],
  getRank: (status: BranchStatusResponse) => number,
): NearbySalonResponse[] {
  const rankedBranches = [...branches].sort(
    (first, second) => getRank(first.status) - getRank(second.status),
  );
  return selectFirstBranches(rankedBranches).slice(0, RANKED_SALON_COUNT);
}
