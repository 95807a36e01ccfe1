import type { StaffResponse } from '../../api/generated';

/** A staff member, in the field names of an order line. */
export interface Stylist {
  staffId: string;
  staffName: string;
  staffPhotoUrl: string | null;
}

export function convertToStylist(
  staff: Pick<StaffResponse, 'id' | 'displayName' | 'photoUrl'>,
): Stylist {
  return { staffId: staff.id, staffName: staff.displayName, staffPhotoUrl: staff.photoUrl };
}

export function listDistinctStylists(lines: Stylist[]): Stylist[] {
  return [...new Map(lines.map((line) => [line.staffId, line])).values()];
}
