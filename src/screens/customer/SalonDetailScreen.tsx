import { useTranslation } from 'react-i18next';

import { CouponOffer } from '../../components/coupons/CouponOffer';
import { BranchSummary } from '../../components/discovery/salonDetail/BranchSummary';
import { CallButton } from '../../components/discovery/salonDetail/CallButton';
import {
  GalleryLayout,
  GallerySkeleton,
} from '../../components/discovery/salonDetail/GalleryLayout';
import { JoinQueueBar } from '../../components/discovery/salonDetail/JoinQueueBar';
import { OtherBranches } from '../../components/discovery/salonDetail/OtherBranches';
import { ServiceMenu } from '../../components/discovery/salonDetail/ServiceMenu';
import { StylistCards } from '../../components/discovery/salonDetail/StylistCards';
import { SupportEmailLink } from '../../components/domain/OperatorLinks';
import { QueryFallback, StaleDataBanner } from '../../components/states/QueryStatus';
import { Banner, Screen, SectionHeading, StackHeader } from '../../components/ui';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { useSalonDetail } from '../../hooks/queries/discovery';
import type { RootScreenProps } from '../../types/navigation';

export function SalonDetailScreen({ route }: RootScreenProps<'SalonDetail'>) {
  const { t } = useTranslation();
  const detailQuery = useSalonDetail(route.params.salonId, route.params.branchId);
  useRefetchOnFocus(detailQuery);

  if (!detailQuery.data) {
    return (
      <Screen header={<StackHeader title={t('discovery.detail.title')} />}>
        <QueryFallback query={detailQuery} skeleton={<GallerySkeleton />} />
      </Screen>
    );
  }

  const { salon, branch, otherBranches, stylists, services, coupons } = detailQuery.data;
  return (
    <Screen isScrollable={false} footer={branch && <JoinQueueBar branch={branch} />}>
      <GalleryLayout
        salonName={salon.name}
        photoUrls={branch?.photoUrls ?? []}
        headerAction={branch?.phone ? <CallButton phone={branch.phone} /> : null}
        onRefresh={detailQuery.refetch}
      >
        {branch ? (
          <BranchSummary salonName={salon.name} takesTopups={salon.takesTopups} branch={branch} />
        ) : (
          <SectionHeading title={salon.name} />
        )}
        <StaleDataBanner query={detailQuery} />
        {!branch && <Banner tone="warning" message={t('discovery.detail.noBranch')} />}
        {!salon.participating && (
          <Banner tone="warning" message={t('discovery.detail.suspended')} />
        )}
        <StylistCards stylists={stylists} />
        <ServiceMenu services={services} />
        {coupons.map((coupon) => (
          <CouponOffer key={coupon.id} coupon={coupon} />
        ))}
        <OtherBranches salonId={salon.id} branches={otherBranches} />
        <SupportEmailLink
          label={t('support.salon.label')}
          subject={t('support.salon.subject', { salonName: salon.name })}
          reference={salon.id}
        />
      </GalleryLayout>
    </Screen>
  );
}
