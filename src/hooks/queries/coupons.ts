import { useMutation, useQuery } from '@tanstack/react-query';

import { useUserId } from './profile';
import type { CampaignAudience, CouponRequest } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { usePagedQuery } from '../common/usePagedQuery';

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
    mutationFn: () => api.claimCoupon(couponId),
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
    mutationFn: (request: CouponRequest) =>
      couponId
        ? api.updateCoupon(couponId, request)
        : sendOnce((options) => api.createCoupon(salonId, request, options)),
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
