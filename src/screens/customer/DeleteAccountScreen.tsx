import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DeletionPreviewResponse } from '../../api/generated';
import { DeleteAccountButton } from '../../components/account/DeleteAccountButton';
import { DeletionBlockerRow } from '../../components/account/DeletionBlockerRow';
import { UserCouponItem } from '../../components/coupons/UserCouponItem';
import { SummaryRow } from '../../components/domain/SummaryRow';
import { ServiceCardItem } from '../../components/orders/serviceCards/ServiceCardItem';
import { QueryContent } from '../../components/states/QueryContent';
import {
  Column,
  GroupHeading,
  ListRow,
  RowGroup,
  Screen,
  StackHeader,
  Text,
} from '../../components/ui';
import { useDeletionPreview } from '../../hooks/queries/accountDeletion';
import { useProfile } from '../../hooks/queries/profile';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/currency';

const AMOUNT_NAMES = ['balanceCents', 'pendingOrderRefundCents', 'pendingWithdrawalCents'] as const;

interface PreviewProps {
  preview: DeletionPreviewResponse;
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  return (
    <Screen
      header={<StackHeader title={t('account.deletion.title')} />}
      footer={query.data && <DeleteAccountButton preview={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(preview) => <DeletionPreview preview={preview} />}
      </QueryContent>
    </Screen>
  );
}

function DeletionPreview({ preview }: PreviewProps) {
  const { t } = useTranslation();
  const { blockers, serviceCards, coupons } = preview;
  return (
    <>
      {blockers.length > 0 && (
        <>
          <GroupHeading title={t('account.deletion.blockersHeading')} />
          <RowGroup>
            {blockers.map((blocker) => (
              <DeletionBlockerRow key={blocker.reason} {...blocker} />
            ))}
          </RowGroup>
        </>
      )}
      <WithdrawalCard preview={preview} />
      {serviceCards.length + coupons.length > 0 && (
        <GroupHeading title={t('account.deletion.lossesHeading')} />
      )}
      {serviceCards.map((card) => (
        <ServiceCardItem key={card.id} card={card} />
      ))}
      {coupons.map((coupon) => (
        <UserCouponItem key={coupon.id} userCoupon={coupon} />
      ))}
      <GroupHeading title={t('account.deletion.effectsHeading')} />
      <DeletionEffects preview={preview} />
    </>
  );
}

function WithdrawalCard({ preview }: PreviewProps) {
  const { t } = useTranslation();
  const amountNames = AMOUNT_NAMES.filter((name) => preview[name] > 0);
  const totalCents = preview.withdrawalCents + preview.pendingWithdrawalCents;
  if (totalCents === 0) return null;
  return (
    <RowGroup>
      <Column style={styles.total}>
        <Text variant="secondary">{t('account.deletion.withdrawalHeading')}</Text>
        <Text variant="amount">{formatMoney(totalCents)}</Text>
        <Text variant="secondary">{t('account.deletion.withdrawalDetail')}</Text>
      </Column>
      {totalCents !== preview.balanceCents &&
        amountNames.map((name) => (
          <SummaryRow
            key={name}
            label={t(`account.deletion.amounts.${name}`)}
            value={formatMoney(preview[name])}
          />
        ))}
    </RowGroup>
  );
}

function DeletionEffects({ preview: { emailRetentionDays } }: PreviewProps) {
  const { t } = useTranslation();
  const { salonName, isOwner } = useProfile().data?.employment ?? {};
  return (
    <RowGroup>
      <ListRow
        icon="person-remove-outline"
        title={t('account.deletion.erased')}
        subtitle={t(
          emailRetentionDays === null
            ? 'account.deletion.erasedDetail'
            : 'account.deletion.erasedDetailWithoutEmail',
        )}
      />
      {emailRetentionDays !== null && (
        <ListRow
          icon="mail-outline"
          title={t('account.deletion.emailKept')}
          subtitle={t('account.deletion.emailKeptDetail', { dayCount: emailRetentionDays })}
        />
      )}
      <ListRow
        icon="receipt-outline"
        title={t('account.deletion.kept')}
        subtitle={t('account.deletion.keptDetail')}
      />
      {salonName ? (
        <ListRow
          icon="storefront-outline"
          title={t(isOwner ? 'account.deletion.salonClosed' : 'account.deletion.salonLeft', {
            salonName,
          })}
          subtitle={isOwner ? t('account.deletion.salonClosedDetail') : null}
        />
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  total: { paddingVertical: spacing.lg },
});
