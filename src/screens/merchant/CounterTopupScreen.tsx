import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeScanner } from '../../components/domain/CodeScanner';
import { SelectedBranchContent } from '../../components/salon/SelectedBranchContent';
import { Banner, Screen, SkeletonRows, StackHeader, StatusMessage } from '../../components/ui';
import { CounterTopupConfirmation } from '../../components/wallet/CounterTopupConfirmation';
import { useEmployment } from '../../contexts/EmploymentContext';
import { useSelectedBranch } from '../../hooks/queries/selectedBranch';
import { usePreviewCounterTopup, useTopupAllowance } from '../../hooks/queries/topups';
import type { RootScreenProps } from '../../types/navigation';
import { formatMoney } from '../../utils/currency';

export function CounterTopupScreen({ route }: RootScreenProps<'CounterTopup'>) {
  const { t } = useTranslation();
  const { isCashier } = useEmployment();
  const { branch } = useSelectedBranch();
  const branchId = branch?.id;
  const initialCode = route.params?.code;
  // Separate mutations, because the scanner shows the errors of its own requests.
  const initialPreview = usePreviewCounterTopup();
  const scannedPreview = usePreviewCounterTopup();
  const preview = initialPreview.isSuccess ? initialPreview : scannedPreview;

  const { mutate: loadInitialPreview } = initialPreview;
  useEffect(() => {
    if (branchId && initialCode) loadInitialPreview({ branchId, code: initialCode });
  }, [branchId, initialCode, loadInitialPreview]);

  if (branch && preview.isSuccess) {
    const topup = { ...preview.data, code: preview.variables.code, branch };
    return <CounterTopupConfirmation topup={topup} onScanAgain={preview.reset} />;
  }

  const header = <StackHeader title={t('topups.counter.title')} />;
  if (!isCashier) {
    return (
      <Screen header={header}>
        <StatusMessage
          icon="cash-outline"
          title={t('topups.counter.notCashierTitle')}
          message={t('topups.counter.notCashierMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SelectedBranchContent>
        {({ id }) => (
          <>
            {initialPreview.error && (
              <Banner tone="danger" message={initialPreview.error.message} />
            )}
            <AllowanceBanner branchId={id} />
            {initialPreview.isPending ? (
              <SkeletonRows rowCount={2} />
            ) : (
              <CodeScanner
                kinds={['topup']}
                instruction={t('topups.counter.instruction')}
                fieldLabel={t('topups.counter.code')}
                onSubmit={(code) => {
                  initialPreview.reset();
                  return scannedPreview.mutateAsync({ branchId: id, code });
                }}
              />
            )}
          </>
        )}
      </SelectedBranchContent>
    </Screen>
  );
}

function AllowanceBanner({ branchId }: { branchId: string }) {
  const { t } = useTranslation();
  const allowance = useTopupAllowance(branchId).data;
  if (!allowance) return null;
  if (allowance.availableCents === 0) {
    return <Banner tone="warning" message={t('topups.counter.noAllowance')} />;
  }
  const amount = formatMoney(allowance.availableCents);
  return <Banner icon="speedometer-outline" message={t('topups.counter.allowance', { amount })} />;
}
