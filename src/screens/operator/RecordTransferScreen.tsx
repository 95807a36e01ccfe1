import { useTranslation } from 'react-i18next';

import { TransferForm } from '../../components/operator/TransferForm';
import { QueryFallback } from '../../components/states/QueryStatus';
import { Screen, StackHeader } from '../../components/ui';
import { useOperatorSalon } from '../../hooks/operator';
import type { RootScreenProps } from '../../types/navigation';

export function RecordTransferScreen({ route }: RootScreenProps<'RecordTransfer'>) {
  const { t } = useTranslation();
  const positionQuery = useOperatorSalon(route.params.salonId);

  if (positionQuery.data) return <TransferForm position={positionQuery.data} />;
  return (
    <Screen header={<StackHeader title={t('operator.transfer.title')} />}>
      <QueryFallback query={positionQuery} />
    </Screen>
  );
}
