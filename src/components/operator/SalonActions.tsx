import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CreditLimitSheet } from './CreditLimitSheet';
import { ParticipationSheet } from './ParticipationSheet';
import type { SettlementBalanceResponse } from '../../api/generated';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { ListRow, RowGroup } from '../ui';

export function SalonActions({
  settlementBalance,
}: {
  settlementBalance: SettlementBalanceResponse;
}) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'creditLimit' | 'participation' | null>(null);
  const { id: salonId, participating } = settlementBalance;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="swap-horizontal-outline"
          title={t('operator.transfer.title')}
          onPress={() => navigation.navigate('RecordTransfer', { salonId })}
        />
        <ListRow
          icon="speedometer-outline"
          title={t('operator.creditLimit.title')}
          onPress={() => setOpenSheet('creditLimit')}
        />
        <ListRow
          icon={participating ? 'pause-outline' : 'play-outline'}
          iconTone={participating ? 'danger' : 'success'}
          title={t(participating ? 'operator.suspend.action' : 'operator.restore.action')}
          onPress={() => setOpenSheet('participation')}
        />
      </RowGroup>
      {openSheet === 'creditLimit' && (
        <CreditLimitSheet settlementBalance={settlementBalance} onClose={closeSheet} />
      )}
      {openSheet === 'participation' && (
        <ParticipationSheet settlementBalance={settlementBalance} onClose={closeSheet} />
      )}
    </>
  );
}
