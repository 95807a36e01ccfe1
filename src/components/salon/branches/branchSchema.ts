import { getCalendars } from 'expo-localization';
import { z } from 'zod';

import type { BranchResponse } from '../../../api/generated';
import {
  MAX_DURATION_MINUTES,
  MAX_SHORT_TEXT_LENGTH,
  MAX_WAITING_COUNT,
} from '../../../config/generatedLimits';
import { i18n } from '../../../i18n';
import { removePastDates } from '../../../utils/closedDates';
import { formatCoordinate, parseCoordinate } from '../../../utils/coordinates';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  optionalPhoneSchema,
} from '../../../utils/fieldSchemas';
import { WEEKDAYS } from '../../../utils/openingHours';

export const DEFAULT_TIMES = { opensAt: '09:00', closesAt: '19:00' };

function createCoordinateSchema(axis: 'lat' | 'lng', limit: number) {
  const message = i18n.t('branches.location.invalidCoordinate', { limit });
  return createRequiredTextSchema(i18n.t(`branches.location.${axis}Required`))
    .transform((text) => parseCoordinate(text, axis))
    .pipe(z.number(message).min(-limit, message).max(limit, message));
}

export const branchSchema = z.object({
  name: createRequiredTextSchema(i18n.t('branches.form.nameRequired')),
  phone: optionalPhoneSchema,
  address: createRequiredTextSchema(
    i18n.t('branches.location.addressRequired'),
    MAX_SHORT_TEXT_LENGTH,
  ),
  city: createRequiredTextSchema(i18n.t('branches.location.cityRequired')),
  lat: createCoordinateSchema('lat', 90),
  lng: createCoordinateSchema('lng', 180),
  timeZone: z.string(),
  hours: z.array(z.object({ weekday: z.number(), opensAt: z.string(), closesAt: z.string() })),
  closedDates: z.array(z.string()),
  avgServiceMin: createIntegerSchema(1, MAX_DURATION_MINUTES),
  maxWaitingCount: createIntegerSchema(1, MAX_WAITING_COUNT),
});

export type BranchValues = z.input<typeof branchSchema>;

/** A new branch takes its city, time zone and hours from `template`, another of the salon's. */
export function buildNewBranchValues(template: BranchResponse | undefined): BranchValues {
  return {
    name: '',
    phone: '',
    address: '',
    city: template?.city ?? '',
    lat: '',
    lng: '',
    timeZone: template?.timeZone ?? getCalendars()[0].timeZone ?? 'UTC',
    hours:
      template?.hours ?? WEEKDAYS.slice(0, 6).map((weekday) => ({ weekday, ...DEFAULT_TIMES })),
    closedDates: [],
    avgServiceMin: '30',
    maxWaitingCount: '50',
  };
}

export function convertToBranchValues(branch: BranchResponse): BranchValues {
  return {
    ...branch,
    phone: branch.phone ?? '',
    lat: formatCoordinate(branch.lat),
    lng: formatCoordinate(branch.lng),
    closedDates: removePastDates(branch.closedDates),
    avgServiceMin: String(branch.avgServiceMin),
    maxWaitingCount: String(branch.maxWaitingCount),
  };
}
