import { useTranslation } from 'react-i18next';

import { SalonWaitRow } from './SalonWaitRow';
import type { VisitedSalonResponse } from '../../../api/generated';
import { useRefetchOnFocus } from '../../../hooks/navigation/useRefetchOnFocus';
import { useIsQueueCurrent, useVisitedSalons } from '../../../hooks/queries/discovery';
import { i18n } from '../../../i18n';
import { formatTimeAgo } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { RowGroup, SectionHeading } from '../../ui';

/** Renders nothing before the user's first visit. */
export function VisitedSalons() {
  const { t } = useTranslation();
  const query = useVisitedSalons();
  useRefetchOnFocus(query);
  const isCurrent = useIsQueueCurrent(query);

  if (!query.data?.length) return null;
  return (
    <>
      <SectionHeading title={t('home.visited.title')} />
      <RowGroup>
        {query.data.map((salon) => (
          <SalonWaitRow
            key={salon.salonId}
            salon={salon}
            subtitle={joinDetails(isCurrent && describeLastStylist(salon), describeVisits(salon))}
            showsWait={isCurrent}
          />
        ))}
      </RowGroup>
    </>
  );
}

function describeLastStylist({ lastStylist, status }: VisitedSalonResponse): string | null {
  if (!lastStylist || !status.isOpen) return null;
  const { displayName: name, isAvailable } = lastStylist;
  return i18n.t(isAvailable ? 'home.visited.stylistAvailable' : 'home.visited.stylistUnavailable', {
    name,
  });
}

function describeVisits({ usesLeft, lastVisitAt }: VisitedSalonResponse): string {
  return usesLeft > 0
    ? i18n.t('home.visited.visitsLeft', { count: usesLeft })
    : i18n.t('home.visited.lastVisit', { timeAgo: formatTimeAgo(lastVisitAt) });
}
