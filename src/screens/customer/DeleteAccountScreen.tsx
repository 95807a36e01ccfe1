import { useTranslation } from 'react-i18next';

import type { DeletionPreviewResponse } from '../../api/generated';
import { DeleteAccountButton } from '../../components/account/DeleteAccountButton';
import { DeletionBlockerRow } from '../../components/account/DeletionBlockerRow';
import { UserCouponItem } from '../../components/coupons/UserCouponItem';
import { ServiceCardItem } from '../../components/orders/serviceCards/ServiceCardItem';
import { QueryContent } from '../../components/states/QueryContent';
import {
  Column,
  GradientCard,
  GroupHeading,
  ListRow,
  RowGroup,
  Screen,
  StackHeader,
  Text,
} from '../../components/ui';
import { useDeletionPreview } from '../../hooks/queries/accountDeletion';
import { useProfile } from '../../hooks/queries/profile';
import { formatMoney } from '../../utils/currency';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionPreview();
  return (
    <Screen
      header={<StackHeader title={t('account.deletion.title')} />}
      footer={query.data && <DeleteAccountButton preview={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>{(preview) => <DeletionPreview {...preview} />}</QueryContent>
    </Screen>
  );
}

function DeletionPreview({
  blockers,
  balanceCents,
  serviceCards,
  coupons,
}: DeletionPreviewResponse) {
  const { t } = useTranslation();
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
      {balanceCents > 0 && <RefundCard balanceCents={balanceCents} />}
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
      <DeletionEffects />
    </>
  );
}

function RefundCard({ balanceCents }: { balanceCents: number }) {
  const { t } = useTranslation();
  return (
    <GradientCard>
      <Column>
        <Text variant="secondary" color="onGradientMuted">
          {t('account.deletion.refundHeading')}
        </Text>
        <Text variant="amount" color="onPrimary">
          {formatMoney(balanceCents)}
        </Text>
      </Column>
      <Text variant="secondary" color="onGradientMuted">
        {t('account.deletion.refundDetail')}
      </Text>
    </GradientCard>
  );
}

function DeletionEffects() {
  const { t } = useTranslation();
  const { salonName, isOwner } = useProfile().data?.employment ?? {};
  return (
    <RowGroup>
      <ListRow
        icon="person-remove-outline"
        title={t('account.deletion.erased')}
        subtitle={t('account.deletion.erasedDetail')}
      />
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
