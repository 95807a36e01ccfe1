import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectedBranchContent } from '../../components/merchant/SelectedBranchContent';
import { CodeScanner } from '../../components/scanner/CodeScanner';
import {
  CounterTopupConfirmation,
  type ScannedTopup,
} from '../../components/topups/CounterTopupConfirmation';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useEmployment } from '../../contexts/EmploymentContext';
import { usePreviewCounterTopup } from '../../hooks/topups';

export function CounterTopUpScreen() {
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
