import type { PartyTicketResponse, TicketResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatMoney } from '../../../utils/currency';
import type { ServicePrices } from '../../domain/servicePrices';

export function hasEndedEarly({ status }: TicketResponse): boolean {
  return status === 'cancelled' || status === 'no_show';
}

export function getCallWindow({ callWindowStart: start, callWindowEnd: end }: TicketResponse) {
  return start && end ? { start, end } : null;
}

export function formatHeadline({ status, companionName: name }: TicketResponse): string {
  return name
    ? i18n.t(`ticket.companionHeadline.${status}`, { name })
    : i18n.t(`ticket.headline.${status}`);
}

/** Formats another ticket of the party, as in "Tom has 13". */
export function formatPartyTicket({ companionName: name, number }: PartyTicketResponse): string {
  return name
    ? i18n.t('ticket.party.companion', { name, number })
    : i18n.t('ticket.party.holder', { number });
}

/** Returns why the call window is missing or differs from `etaMin`, or null when they agree. */
export function explainWindow(ticket: TicketResponse): string | null {
  const { noWindowReason, callWindowReason } = ticket;
  const name = ticket.preferredStaffName || i18n.t('ticket.unnamedStylist');
  if (noWindowReason) return i18n.t(`ticket.noWindowReason.${noWindowReason}`, { name });
  return callWindowReason && i18n.t(`ticket.windowReason.${callWindowReason}`, { name });
}

export function describeOutcome(ticket: TicketResponse): string {
  const { status, salonName, removalReason } = ticket;
  if (status === 'done') return i18n.t('ticket.outcome.done', { salonName });
  if (status === 'no_show') return i18n.t('ticket.outcome.no_show', { salonName });
  if (removalReason) return i18n.t('ticket.outcome.removed', { salonName, reason: removalReason });
  if (ticket.isExpired) return i18n.t('ticket.outcome.expired');
  return i18n.t(ticket.companionName ? 'ticket.outcome.cancelled' : 'ticket.outcome.left');
}

/** Formats the sum of `prices`, as in "€60.00 from your balance, otherwise €80.00". */
export function describePrices(prices: ServicePrices[], acceptsBalance: boolean): string {
  const sumPrices = (key: 'priceCents' | 'memberPriceCents') =>
    formatMoney(prices.reduce((sum, price) => sum + price[key], 0));
  const standardPrice = sumPrices('priceCents');
  const memberPrice = sumPrices('memberPriceCents');
  const text =
    acceptsBalance && memberPrice !== standardPrice
      ? i18n.t('ticket.prices', { memberPrice, standardPrice })
      : standardPrice;
  const isFromPrice = prices.some((price) => price.isFromPrice);
  return isFromPrice ? i18n.t('ticket.fromPrices', { prices: text }) : text;
}
