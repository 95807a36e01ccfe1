import type { UserResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { Avatar } from '../ui';

interface StaffAvatarProps {
  /** `photoUrl` is relative to the API's base URL. */
  staff: { id: string; displayName: string; photoUrl: string | null };
  size?: number;
}

export function StaffAvatar({ staff: { id, displayName, photoUrl }, size }: StaffAvatarProps) {
  const { apiUrl } = useDependencies();
  const photoUri = photoUrl ? apiUrl + photoUrl : undefined;
  return <Avatar personId={id} name={displayName} photoUri={photoUri} size={size} />;
}

/** The signed-in user. A staff member gets the photo and colour that other users see. */
export function OwnAvatar({ user, size }: { user: UserResponse; size?: number }) {
  const { id, displayName, employment } = user;
  if (!employment) return <Avatar personId={id} name={displayName} size={size} />;
  const { staffId, photoUrl } = employment;
  return <StaffAvatar staff={{ id: staffId, displayName, photoUrl }} size={size} />;
}
