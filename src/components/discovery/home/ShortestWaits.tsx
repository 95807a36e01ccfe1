import { useTranslation } from 'react-i18next';

import { selectNextOpenings, selectShortestWaits } from './salonSelection';
import { SalonWaitRow } from './SalonWaitRow';
import type { NearbySalonResponse } from '../../../api/generated';
import { RowGroup, SectionHeading } from '../../ui';
import { formatDistanceAndOpening } from '../nearby/branchStatus';

/** While none of `branches` accepts joins, it lists those that open next instead. */
export function ShortestWaits({ branches }: { branches: NearbySalonResponse[] }) {
  const { t } = useTranslation();
  const shortestWaits = selectShortestWaits(branches);
  const hasWaits = shortestWaits.length > 0;
  const salons = hasWaits ? shortestWaits : selectNextOpenings(branches);

  if (salons.length === 0) return null;
  return (
    <>
      <SectionHeading title={t(`home.salons.${hasWaits ? 'shortestWaits' : 'openingNext'}`)} />
      <RowGroup>
        {salons.map((salon) => (
          <SalonWaitRow
            key={salon.salonId}
            salon={salon}
            subtitle={formatDistanceAndOpening(salon)}
          />
        ))}
      </RowGroup>
    </>
  );
}
