import { useTranslation } from 'react-i18next';

import type { HairProfileSalonResponse } from '../../../api/generated';
import { useSetHairProfileSharing } from '../../../hooks/queries/hairProfiles';
import { formatDate } from '../../../utils/dates';
import { SalonPhoto } from '../../domain/SalonPhoto';
import { GroupHeading, ListRow, RowGroup, SwitchRow } from '../../ui';

export function HairProfileSalons({ salons }: { salons: HairProfileSalonResponse[] }) {
  const { t } = useTranslation();
  return (
    <>
      <GroupHeading title={t('account.hairProfile.salons')} />
      <RowGroup>
        {salons.map((salon) => (
          <SharingRow key={salon.salonId} salon={salon} />
        ))}
        {salons.length === 0 && (
          <ListRow
            icon="eye-off-outline"
            title={t('account.hairProfile.noSalons')}
            subtitle={t('account.hairProfile.noSalonsDetail')}
          />
        )}
      </RowGroup>
    </>
  );
}

function SharingRow({ salon }: { salon: HairProfileSalonResponse }) {
  const { t } = useTranslation();
  const setSharing = useSetHairProfileSharing(salon.salonId);
  const pendingValue = setSharing.isPending ? setSharing.variables : undefined;
  const visitLabel = salon.lastVisitAt
    ? t('account.hairProfile.lastVisit', { date: formatDate(salon.lastVisitAt) })
    : t('account.hairProfile.inQueue');

  return (
    <SwitchRow
      leading={<SalonPhoto salonName={salon.salonName} photoUrl={salon.coverUrl} />}
      title={salon.salonName}
      subtitle={(pendingValue ?? salon.isShared) ? visitLabel : t('account.hairProfile.notShared')}
      value={salon.isShared}
      pendingValue={pendingValue}
      onChange={(value) => setSharing.mutate(value)}
    />
  );
}
