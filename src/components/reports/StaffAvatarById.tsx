import { useSalonStaff } from '../../hooks/queries/staff';
import { StaffAvatar } from '../domain/StaffAvatar';

/** A report has no photos, so this reads the photo from the salon's staff list. */
export function StaffAvatarById({ staffId, name }: { staffId: string; name: string }) {
  const photoUrl = useSalonStaff().data?.find(({ id }) => id === staffId)?.photoUrl ?? null;
  return <StaffAvatar staff={{ id: staffId, displayName: name, photoUrl }} />;
}
