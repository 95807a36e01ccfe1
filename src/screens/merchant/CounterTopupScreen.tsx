import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeScanner } from '../../components/domain/CodeScanner';
import { SelectedBranchContent } from '../../components/salon/SelectedBranchContent';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import {
  CounterTopupConfirmation,
  type ScannedTopup,
} from '../../components/wallet/CounterTopupConfirmation';
import { useEmployment } from '../../contexts/EmploymentContext';
import { usePreviewCounterTopup } from '../../hooks/queries/topups';

export function CounterTopupScreen() {
  const { t } = useTranslation();
  const { isCashier } = useEmployment();
  const previewTopup = usePreviewCounterTopup();
  const [topup, setTopup] = useState<ScannedTopup | null>(null);

  async function loadTopup(branch: ScannedTopup['branch'], code: string) {
    const preview = await previewTopup.mutateAsync({ branchId: branch.id, code });
    setTopup({ ...preview, branch, code });
  }

  if (topup) return <CounterTopupConfirmation topup={topup} onScanAgain={() => setTopup(null)} />;
  return (
    <Screen header={<StackHeader title={t('topups.counter.title')} />}>
      {isCashier ? (
        <SelectedBranchContent>
          {(branch) => (
            <CodeScanner
              kind="topup"
              instruction={t('topups.counter.instruction')}
              fieldLabel={t('topups.counter.code')}
              onSubmit={(code) => loadTopup(branch, code)}
            />
          )}
        </SelectedBranchContent>
      ) : (
        <StatusMessage
          icon="cash-outline"
          title={t('topups.counter.notCashierTitle')}
          message={t('topups.counter.notCashierMessage')}
        />
      )}
    </Screen>
  );
}
