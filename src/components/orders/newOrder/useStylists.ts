import type { DraftLine, ServiceCategory } from '../../../api/generated';
import { useEmployment } from '../../../contexts/EmploymentContext';
import { useProfile } from '../../../hooks/queries/profile';
import { useQueue } from '../../../hooks/queries/queue';
import { useSalonStaff } from '../../../hooks/queries/staff';
import { convertToStylist, type Stylist } from '../stylists';

/** Chooses among the staff of a branch. A `category` of null, for a product, allows anyone. */
export function useStylists(branchId: string) {
  const staff = useSalonStaff().data ?? [];
  const queueStylists = useQueue(branchId).data?.stylists ?? [];
  const onShiftStylists = queueStylists.filter(({ isOnShift }) => isOnShift).map(convertToStylist);
  const employment = useEmployment();
  const viewer = {
    staffId: employment.staffId,
    staffName: useProfile().data?.displayName ?? '',
    staffPhotoUrl: employment.photoUrl,
  };

  function listStylists(category: ServiceCategory | null): Stylist[] {
    return staff
      .filter(
        ({ branchIds, categories }) =>
          branchIds.includes(branchId) && (!category || categories.includes(category)),
      )
      .map(convertToStylist);
  }

  /** Of those who do `category`, prefers the stylists of `lines`, the viewer, then those on shift. */
  function suggestStylist(category: ServiceCategory | null, lines: DraftLine[]): Stylist {
    const stylists = listStylists(category);
    const isQualified = (candidate: Stylist) =>
      stylists.some(({ staffId }) => staffId === candidate.staffId);
    const { staffId, staffName, staffPhotoUrl } =
      [...lines, viewer, ...onShiftStylists, ...stylists].find(isQualified) ?? lines[0] ?? viewer;
    return { staffId, staffName, staffPhotoUrl };
  }

  return { listStylists, suggestStylist };
}
