import { useSelectedBranch } from './useSelectedBranch';
import { useServerTime } from './useServerTime';
import { getBranchDay } from '../utils/dateRanges';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the selected branch's current branch day as 'yyyy-MM-dd'. */
export function useBranchDay(): string {
  return getBranchDay(useServerTime(UPDATE_INTERVAL_MS), useSelectedBranch().branch?.timeZone);
}
