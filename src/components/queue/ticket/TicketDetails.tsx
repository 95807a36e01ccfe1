import { useTranslation } from 'react-i18next';

import { describePrices, hasEndedEarly } from './ticketLabels';
import type { TicketResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { formatBranchTitle, joinDetails } from '../../../utils/text';
import { CATEGORY_ICONS } from '../../domain/categoryIcons';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { Avatar, ListRow, RowGroup } from '../../ui';

/** The ticket's services, the other tickets of its party, and the salon. */
export function TicketDetails({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { salonId, branchId } = ticket;
  const name = ticket.calledStaffName ?? ticket.preferredStaffName;

  return (
    <RowGroup>
      {ticket.services.map((service) => (
        <ListRow
          key={service.id}
          icon={CATEGORY_ICONS[service.category]}
          title={name ? t('ticket.serviceWith', { service: service.name, name }) : service.name}
          subtitle={hasEndedEarly(ticket) ? null : describePrices([service], ticket.participating)}
        />
      ))}
      {ticket.partyTickets.map(({ id, number, status, companionName }) => (
        <ListRow
          key={id}
          icon={companionName ? undefined : 'people-outline'}
          leading={companionName && <Avatar personId={companionName} name={companionName} />}
          title={
            companionName ? t('ticket.companionTitle', { name: companionName }) : t('ticket.title')
          }
          subtitle={joinDetails(t('ticket.party.number', { number }), t(`ticket.steps.${status}`))}
          onPress={() => navigation.push('Ticket', { ticketId: id })}
        />
      ))}
      <ListRow
        leading={<SalonPhoto salonName={ticket.salonName} photoUrl={ticket.coverUrl} />}
        title={formatBranchTitle(ticket.salonName, ticket.branchName)}
        subtitle={ticket.branchAddress}
        onPress={() => navigation.navigate('SalonDetail', { salonId, branchId })}
      />
    </RowGroup>
  );
}
