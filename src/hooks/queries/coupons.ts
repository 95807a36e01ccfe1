import { useMutation, useQuery } from '@tanstack/react-query';

import { useUserId } from './profile';
import { convertToApiError } from '../../api/ApiError';
import type { CampaignAudience, CouponRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { usePagedQuery } from '../common/usePagedQuery';
import type { SaveRequest } from '../common/useValidatedForm';

export function useOwnCoupons() {
  const { api } = useDependencies();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['ownCoupons'],
    queryFn: () => api.listOwnCoupons(),
    enabled: useUserId() !== null,
    // The socket does not report a campaign, which can have thousands of recipients.
    staleTime: 0,
  });
}

export function useClaimCoupon(couponId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: async () => {
      try {
        await api.claimCoupon(couponId);
      } catch (error) {
        // A double tap, a lost response or another device has already claimed it.
        if (convertToApiError(error).code !== 'coupon_already_claimed') throw error;
      }
    },
    meta: { showsErrorToast: true },
  });
}

export function useSalonCoupons() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['salonCoupons', salonId],
    fetchPage: (cursor) => api.listCoupons(salonId, { cursor }),
  });
}

/** Updates the coupon `couponId`, or creates one when it is undefined. */
export function useSaveCoupon(couponId: string | undefined) {
  const { api } = useDependencies();
  const sendOnce = useIdempotentRequest();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: ({ values, changes }: SaveRequest<CouponRequest>) =>
      couponId
        ? api.updateCoupon(couponId, changes)
        : sendOnce((options) => api.createCoupon(salonId, values, options)),
  });
}

export function useCampaignPreviews(couponId: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['campaignPreviews', couponId],
    queryFn: () => api.previewCampaigns(couponId),
    // The owner confirms these counts, so they are never shown from an earlier visit.
    gcTime: 0,
  });
}

export function useSendCampaign(couponId: string) {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: (audience: CampaignAudience) => api.sendCampaign(couponId, { audience }),
  });
}
