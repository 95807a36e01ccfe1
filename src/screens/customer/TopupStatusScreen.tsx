import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopupResponse } from '../../api/generated';
import { ConfirmedActionButton } from '../../components/forms/ConfirmedActionButton';
import { LiveBadge } from '../../components/states/LiveBadge';
import { QueryContent } from '../../components/states/QueryContent';
import { Button, PaperSkeleton, Screen, StackHeader } from '../../components/ui';
import { TopupCode } from '../../components/wallet/TopupCode';
import { TransactionReceipt } from '../../components/wallet/TransactionReceipt';
import { useSuccessFeedback } from '../../hooks/device/useSuccessFeedback';
import { useCancelTopup, useTopup } from '../../hooks/queries/topups';
import type { RootScreenProps } from '../../types/navigation';
import { formatMoney } from '../../utils/currency';
import { formatDateTime } from '../../utils/dates';

/** The code of a pending top-up, which turns into its receipt. */
export function TopupStatusScreen({ navigation, route }: RootScreenProps<'TopupStatus'>) {
  const { t } = useTranslation();
  const topupQuery = useTopup(route.params.topupId);
  const status = topupQuery.data?.status;
  // A receipt that is opened from the history is not a new result.
  const [isAwaited, setIsAwaited] = useState(route.params.isNew ?? false);
  if (status === 'pending' && !isAwaited) setIsAwaited(true);
  useSuccessFeedback(isAwaited && status === 'succeeded', t('topups.succeeded.title'));

  const footers = {
    pending: null,
    succeeded: <Button label={t('common.done')} onPress={navigation.goBack} />,
    failed: (
      <Button label={t('topups.startAgain')} onPress={() => navigation.replace('Topup', {})} />
    ),
  };

  return (
    <Screen
      header={
        <StackHeader
          title={t('wallet.entry.topup')}
          trailing={status === 'pending' && <LiveBadge />}
        />
      }
      footer={status && footers[status]}
      onRefresh={topupQuery.refetch}
    >
      <QueryContent query={topupQuery} skeleton={<PaperSkeleton />}>
        {(topup) =>
          topup.code ? (
            <>
              <TopupCode
                code={topup.code}
                amountCents={topup.amountCents}
                expiresAt={topup.expiresAt}
              />
              <CancelTopupButton topupId={topup.id} />
            </>
          ) : (
            <TopupReceipt topup={topup} />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function CancelTopupButton({ topupId }: { topupId: string }) {
  const { t } = useTranslation();
  const cancelTopup = useCancelTopup(topupId);
  return (
    <ConfirmedActionButton
      variant="dangerLink"
      label={t('topups.cancel.action')}
      mutation={cancelTopup}
      confirmation={{
        title: t('topups.cancel.title'),
        message: t('topups.cancel.message'),
        confirmLabel: t('topups.cancel.action'),
        cancelLabel: t('topups.cancel.keep'),
      }}
    />
  );
}

function TopupReceipt({ topup }: { topup: TopupResponse }) {
  const { t } = useTranslation();
  const { status, failureReason, balanceAfterCents } = topup;
  const outcome = failureReason ?? status;
  return (
    <TransactionReceipt
      status={status}
      title={t(`topups.${outcome}.title`)}
      amountCents={topup.amountCents}
      message={t(`topups.${outcome}.message`)}
      details={[
        {
          label: t('wallet.receipt.balanceAfter'),
          value: balanceAfterCents === null ? null : formatMoney(balanceAfterCents),
        },
        { label: t('wallet.receipt.paidAt'), value: topup.salonName },
        { label: t('wallet.receipt.date'), value: formatDateTime(topup.postedAt) },
      ]}
    />
  );
}
