import type { ServiceResponse } from '../../api/generated';
import { i18n } from '../../i18n';
import { formatDuration } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export interface ServicePrices {
  priceCents: number;
  memberPriceCents: number;
  isFromPrice: boolean;
}

/** Returns the prices of the stylist `staffId`. Without one, it returns the lowest of any stylist. */
export function getServicePrices(service: ServiceResponse, staffId?: string | null): ServicePrices {
  const candidates = staffId
    ? [service.staffPrices.find((prices) => prices.staffId === staffId) ?? service]
    : [service, ...service.staffPrices];
  const { priceCents, memberPriceCents } = candidates.reduce((lowest, prices) =>
    (prices.memberPriceCents - lowest.memberPriceCents || prices.priceCents - lowest.priceCents) < 0
      ? prices
      : lowest,
  );
  const hasOtherPrices = candidates.some(
    (prices) => prices.priceCents !== priceCents || prices.memberPriceCents !== memberPriceCents,
  );
  return { priceCents, memberPriceCents, isFromPrice: service.isFromPrice || hasOtherPrices };
}

/** Formats the subtitle of a price list's row, such as "45 min · price by stylist". */
export function formatServiceDetails({ durationMin, staffPrices }: ServiceResponse): string {
  const hasStaffPrices = staffPrices.length > 0;
  return joinDetails(formatDuration(durationMin), hasStaffPrices && i18n.t('services.byStylist'));
}
