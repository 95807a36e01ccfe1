import type { Stylist } from './stylists';
import { StaffAvatar } from '../domain/StaffAvatar';

/** The stylist of an order line. */
export function StylistAvatar({ stylist, size }: { stylist: Stylist; size?: number }) {
  const { staffId: id, staffName: displayName, staffPhotoUrl: photoUrl } = stylist;
  return <StaffAvatar staff={{ id, displayName, photoUrl }} size={size} />;
}
