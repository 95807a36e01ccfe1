import type { DraftLine } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

interface TicketSummary {
  number: number;
  earlierDay?: string | null;
  lines: DraftLine[];
}

/** Formats a ticket as "No. 7 · Cut, Colour · Maya", with its date unless it is today's. */
export function formatUnbilledTicket({ number, earlierDay, lines }: TicketSummary): string {
  return joinDetails(
    i18n.t('checkout.tickets.number', { number }),
    earlierDay && formatDate(earlierDay, 'd MMM'),
    lines.map(({ name }) => name).join(', '),
    lines[0]?.staffName,
  );
}
