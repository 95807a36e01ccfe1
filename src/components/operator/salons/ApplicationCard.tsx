import { useTranslation } from 'react-i18next';

import type { ApplicationResponse } from '../../../api/generated';
import { formatDateTime } from '../../../utils/dates';
import { formatIban } from '../../../utils/ibans';
import { SummaryRow } from '../../domain/SummaryRow';
import { GroupHeading, RowGroup } from '../../ui';

export function ApplicationCard({ application }: { application: ApplicationResponse }) {
  const { t } = useTranslation();
  const { status, legalName, registrationNumber, phone, iban, declineReason } = application;
  return (
    <>
      <GroupHeading title={t(`operator.review.heading.${status}`)} />
      <RowGroup>
        <SummaryRow label={t('approval.details.legalName')} value={legalName} />
        <SummaryRow label={t('approval.details.registrationNumber')} value={registrationNumber} />
        <SummaryRow label={t('approval.details.phone')} value={phone} />
        <SummaryRow label={t('approval.details.iban')} value={formatIban(iban)} />
        <SummaryRow
          label={t('operator.review.sent')}
          value={formatDateTime(application.createdAt)}
        />
        {declineReason ? <SummaryRow label={t('common.reason')} value={declineReason} /> : null}
      </RowGroup>
    </>
  );
}
