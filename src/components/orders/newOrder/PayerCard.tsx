import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderForm } from './useOrderForm';
import type { UnbilledTicketResponse } from '../../../api/generated';
import { i18n } from '../../../i18n';
import { OptionGroup } from '../../domain/Options';
import { QueryContent } from '../../states/QueryContent';
import { Button, OptionRow, RowGroup, Sheet, SkeletonRows, StatusMessage } from '../../ui';
import { formatUnbilledTicket } from '../checkout/ticketLabels';
import { useCheckoutOverview } from '../checkout/useCheckoutOverview';
import { CustomerRow } from '../CustomerRow';

/** Names the payer and the order's tickets, and adds other people's. */
export function PayerCard({ form }: { form: OrderForm }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <CustomerRow
          customer={form.draft}
          detail={formatTicketNumbers(form)}
          trailing={
            <Button
              variant="link"
              label={t('checkout.tickets.add')}
              onPress={() => setIsSheetOpen(true)}
            />
          }
        />
      </RowGroup>
      {isSheetOpen && <TicketSheet form={form} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Formats the tickets as "Number 12" or "Numbers 12 and 13 (Tom)". */
function formatTicketNumbers({ draft, tickets }: OrderForm): string {
  const labels = tickets.map(({ number, userId, customerName }) =>
    userId === draft.userId ? `${number}` : `${number} (${customerName})`,
  );
  const last = labels.pop();
  if (!last) return i18n.t('checkout.tickets.none');
  if (labels.length === 0) return i18n.t('checkout.tickets.oneNumber', { number: last });
  return i18n.t('checkout.tickets.numbers', { others: labels.join(', '), last });
}

function TicketSheet({ form, onClose }: { form: OrderForm; onClose: () => void }) {
  const { t } = useTranslation();
  const overviewQuery = useCheckoutOverview(form.branchId);
  return (
    <Sheet
      title={t('checkout.tickets.add')}
      subtitle={t('checkout.tickets.addDetail', { name: form.draft.customerName })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <QueryContent query={overviewQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {({ tickets }) => <TicketOptions form={form} unbilledTickets={tickets} />}
      </QueryContent>
    </Sheet>
  );
}

function TicketOptions({
  form,
  unbilledTickets,
}: {
  form: OrderForm;
  unbilledTickets: UnbilledTicketResponse[];
}) {
  const { t } = useTranslation();
  const { draft } = form;
  // `unbilledTickets` can lack a companion of `draft`. The payer's ticket cannot be removed.
  const companionTickets = draft.tickets
    .filter(({ userId }) => userId !== draft.userId)
    .map((ticket) => ({
      ...ticket,
      lines: draft.lines.filter(({ ticketId }) => ticketId === ticket.id),
    }));
  const otherTickets = unbilledTickets.filter((ticket) =>
    draft.tickets.every(({ id }) => id !== ticket.id),
  );
  const options = [...companionTickets, ...otherTickets];

  if (options.length === 0) {
    return (
      <StatusMessage
        icon="people-outline"
        title={t('checkout.tickets.emptyTitle')}
        message={t('checkout.tickets.emptyMessage')}
      />
    );
  }
  return (
    <OptionGroup isMultiple title={t('checkout.tickets.others')}>
      {options.map((ticket) => {
        const isSelected = form.tickets.some(({ id }) => id === ticket.id);
        return (
          <OptionRow
            key={ticket.id}
            role="checkbox"
            title={ticket.customerName}
            subtitle={formatUnbilledTicket(ticket)}
            isSelected={isSelected}
            onPress={() =>
              isSelected ? form.removeTicket(ticket.id) : form.addTicket(ticket, ticket.lines)
            }
          />
        );
      })}
    </OptionGroup>
  );
}
