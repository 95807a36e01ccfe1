import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { formatDuration } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { CATEGORY_ICONS } from '../../domain/categoryIcons';
import { PricePair } from '../../domain/PricePair';
import { ListRow, RowGroup } from '../../ui';

export function TicketDetails({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { service, salonId, branchId } = ticket;
  const name = ticket.calledStaffName ?? ticket.preferredStaffName;

  return (
    <RowGroup>
      <ListRow
        icon={CATEGORY_ICONS[service.category]}
        title={service.name}
        subtitle={joinDetails(
          name ? t('ticket.namedStylist', { name }) : t('ticket.anyStylist'),
          formatDuration(service.durationMin),
        )}
        trailing={<PricePair {...service} />}
      />
      <ListRow
        icon="location-outline"
        title={joinDetails(ticket.salonName, ticket.branchName)}
        subtitle={ticket.branchAddress}
        onPress={() => navigation.navigate('SalonDetail', { salonId, branchId })}
      />
    </RowGroup>
  );
}
