import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CampaignAudience, CampaignResponse, CouponResponse } from '../../api/generated';
import { useCampaignPreviews, useSendCampaign } from '../../hooks/queries/coupons';
import { showSuccessToast } from '../../services/toasts';
import { formatCouponValue, getRemainingCount } from '../../utils/coupons';
import { joinDetails } from '../../utils/text';
import { SubmitButton } from '../forms/SubmitButton';
import { QueryContent } from '../states/QueryContent';
import { Banner, OptionList, OptionRow, Sheet, SkeletonRows, Text } from '../ui';

const AUDIENCE_ICONS = { all_members: 'people-outline', lapsed_members: 'time-outline' } as const;

interface CampaignSheetProps {
  coupon: CouponResponse;
  onClose: () => void;
}

export function CampaignSheet({ coupon, onClose }: CampaignSheetProps) {
  const { t } = useTranslation();
  const previewsQuery = useCampaignPreviews(coupon.id);
  const sendCampaign = useSendCampaign(coupon.id);
  const [selectedAudience, setSelectedAudience] = useState<CampaignAudience>('all_members');
  const count = previewsQuery.data?.find(
    ({ audience }) => audience === selectedAudience,
  )?.recipientCount;
  const remainingCount = getRemainingCount(coupon);
  const isOverLimit = count !== undefined && count > remainingCount;

  function handleSuccess({ recipientCount }: CampaignResponse) {
    onClose();
    showSuccessToast(t('coupons.campaign.sent', { count: recipientCount }));
  }

  return (
    <Sheet
      title={t('coupons.campaign.title')}
      subtitle={joinDetails(coupon.title, formatCouponValue(coupon))}
      onClose={onClose}
      footer={
        count !== undefined && (
          <SubmitButton
            label={t('coupons.campaign.send', { count })}
            disabled={count === 0 || isOverLimit}
            isLoading={sendCampaign.isPending}
            errorMessage={sendCampaign.error?.message}
            onPress={() => sendCampaign.mutate(selectedAudience, { onSuccess: handleSuccess })}
          />
        )
      }
    >
      <QueryContent query={previewsQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(previews) => (
          <OptionList label={t('coupons.campaign.title')}>
            {previews.map(({ audience, recipientCount }) => (
              <OptionRow
                key={audience}
                icon={AUDIENCE_ICONS[audience]}
                title={t(`coupons.campaign.audiences.${audience}`)}
                subtitle={t('coupons.campaign.recipientCount', { count: recipientCount })}
                isSelected={audience === selectedAudience}
                onPress={() => setSelectedAudience(audience)}
              />
            ))}
          </OptionList>
        )}
      </QueryContent>
      {isOverLimit && (
        <Banner tone="warning" message={t('coupons.campaign.overLimit', { remainingCount })} />
      )}
      <Text variant="secondary">{t('coupons.campaign.explanation')}</Text>
    </Sheet>
  );
}
