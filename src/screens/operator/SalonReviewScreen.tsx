import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationResponse, OperatorSalonResponse } from '../../api/generated';
import { ApplicationCard } from '../../components/operator/salons/ApplicationCard';
import { ApproveSheet, DeclineSheet } from '../../components/operator/salons/ReviewSheets';
import { SalonStatusBadge } from '../../components/operator/salons/SalonStatusBadge';
import { QueryContent } from '../../components/states/QueryContent';
import {
  Banner,
  Button,
  Column,
  GroupHeading,
  InitialsCircle,
  ListRow,
  Row,
  RowGroup,
  Screen,
  StackHeader,
  Text,
} from '../../components/ui';
import { useOperatorSalon } from '../../hooks/queries/operator';
import { sizes } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';

/** Holds the application as it was shown, so that a later submission is not decided unseen. */
interface Decision {
  action: 'approve' | 'decline';
  salon: OperatorSalonResponse;
  application: ApplicationResponse;
}

export function SalonReviewScreen({ route }: RootScreenProps<'SalonReview'>) {
  const { t } = useTranslation();
  const salonQuery = useOperatorSalon(route.params.salonId);
  const [decision, setDecision] = useState<Decision | null>(null);
  const salon = salonQuery.data;
  const application = salon?.approval.unapprovedApplication;
  const canDecide = salon && !salon.isOwnSalon && application?.status === 'pending';
  const closeSheet = () => setDecision(null);

  return (
    <Screen
      header={<StackHeader title={t('approval.details.title')} />}
      footer={
        canDecide && (
          <Row wrap gap="sm">
            <Button
              grow
              variant="dangerSecondary"
              label={t('operator.decline.action')}
              onPress={() => setDecision({ action: 'decline', salon, application })}
            />
            <Button
              grow
              label={t('operator.approve.action')}
              onPress={() => setDecision({ action: 'approve', salon, application })}
            />
          </Row>
        )
      }
      onRefresh={salonQuery.refetch}
    >
      <QueryContent query={salonQuery}>{(data) => <SalonIdentity salon={data} />}</QueryContent>
      {decision?.action === 'approve' && <ApproveSheet {...decision} onClose={closeSheet} />}
      {decision?.action === 'decline' && <DeclineSheet {...decision} onClose={closeSheet} />}
    </Screen>
  );
}

function SalonIdentity({ salon }: { salon: OperatorSalonResponse }) {
  const { t } = useTranslation();
  const { approvedApplication, unapprovedApplication } = salon.approval;
  const hasNewIban =
    approvedApplication &&
    unapprovedApplication?.status === 'pending' &&
    unapprovedApplication.iban !== approvedApplication.iban;

  return (
    <>
      <Row>
        <InitialsCircle name={salon.name} size={sizes.header} />
        <Column grow gap="xs">
          <Text role="heading" variant="title">
            {salon.name}
          </Text>
          <SalonStatusBadge status={salon.status} />
        </Column>
      </Row>
      {salon.isOwnSalon && <Banner message={t('operator.ownSalon')} />}
      {salon.hasDuplicateName && (
        <Banner tone="warning" message={t('operator.review.duplicateName')} />
      )}
      {hasNewIban && (
        <Banner
          tone="warning"
          message={t('operator.review.newIban', { phone: approvedApplication.phone })}
        />
      )}
      {!approvedApplication && !unapprovedApplication && (
        <Banner message={t('operator.review.noDetails')} />
      )}
      {unapprovedApplication && <ApplicationCard application={unapprovedApplication} />}
      {approvedApplication && <ApplicationCard application={approvedApplication} />}
      <GroupHeading title={t('operator.review.ownerAndBranches')} />
      <RowGroup>
        <ListRow icon="person-outline" title={salon.ownerName} subtitle={salon.ownerEmail} />
        {salon.branches.map(({ id, name, address, city }) => (
          <ListRow key={id} icon="location-outline" title={name} subtitle={`${address}, ${city}`} />
        ))}
        {salon.branches.length === 0 && (
          <ListRow
            icon="location-outline"
            iconTone="neutral"
            title={t('operator.review.noBranch')}
          />
        )}
      </RowGroup>
    </>
  );
}
