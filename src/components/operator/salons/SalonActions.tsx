import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditLimitSheet } from './CreditLimitSheet';
import { RestoreSalonSheet, SuspendSalonSheet } from './ParticipationSheets';
import type { OperatorSalonResponse } from '../../../api/generated';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { Badge, Banner, ListRow, RowGroup } from '../../ui';

export function SalonActions({ salon }: { salon: OperatorSalonResponse }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'creditLimit' | 'suspend' | 'restore' | null>(null);
  const { id: salonId, status, approval, isOwnSalon } = salon;
  const hasPendingApplication = approval.unapprovedApplication?.status === 'pending';
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      {isOwnSalon && <Banner message={t('operator.ownSalon')} />}
      <RowGroup>
        <ListRow
          icon="business-outline"
          title={t('approval.details.title')}
          subtitle={approval.approvedApplication?.legalName}
          trailing={
            hasPendingApplication && <Badge tone="warning" label={t('operator.review.badge')} />
          }
          onPress={() => navigation.navigate('SalonReview', { salonId })}
        />
        {!isOwnSalon && (
          <ListRow
            icon="swap-horizontal-outline"
            title={t('operator.transfer.title')}
            onPress={() => navigation.navigate('RecordTransfer', { salonId })}
          />
        )}
        {!isOwnSalon && status !== 'closed' && (
          <ListRow
            icon="speedometer-outline"
            title={t('operator.creditLimit.title')}
            onPress={() => setOpenSheet('creditLimit')}
          />
        )}
        {!isOwnSalon && status === 'approved' && (
          <ListRow
            icon="pause-outline"
            iconTone="danger"
            title={t('operator.suspend.action')}
            onPress={() => setOpenSheet('suspend')}
          />
        )}
        {!isOwnSalon && status === 'suspended' && (
          <ListRow
            icon="play-outline"
            iconTone="success"
            title={t('operator.restore.action')}
            onPress={() => setOpenSheet('restore')}
          />
        )}
      </RowGroup>
      {openSheet === 'creditLimit' && (
        <CreditLimitSheet settlementBalance={salon} onClose={closeSheet} />
      )}
      {openSheet === 'suspend' && <SuspendSalonSheet salon={salon} onClose={closeSheet} />}
      {openSheet === 'restore' && <RestoreSalonSheet salon={salon} onClose={closeSheet} />}
    </>
  );
}
