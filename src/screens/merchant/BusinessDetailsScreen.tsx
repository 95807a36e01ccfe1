import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { convertToApiError } from '../../api/ApiError';
import type { ApplicationRequest, SalonApprovalResponse } from '../../api/generated';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { ApprovalStatusRow } from '../../components/salon/approval/ApprovalStatusRow';
import { BankAccountCodeSheet } from '../../components/salon/approval/BankAccountCodeSheet';
import { Banner, RowGroup } from '../../components/ui';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import {
  useSalonApproval,
  useSendBankAccountCode,
  useSubmitApplication,
} from '../../hooks/queries/salons';
import { useOperatorName } from '../../hooks/queries/settings';
import { i18n } from '../../i18n';
import { showSuccessToast } from '../../services/toasts';
import { createRequiredTextSchema, optionalPhoneSchema } from '../../utils/fieldSchemas';
import { formatIban } from '../../utils/ibans';

export function BusinessDetailsScreen() {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('approval.details.title')} query={useSalonApproval()}>
      {(approval) => <ApplicationForm approval={approval} />}
    </FormLoader>
  );
}

const applicationSchema = z.object({
  legalName: createRequiredTextSchema(i18n.t('approval.details.legalNameRequired')),
  registrationNumber: createRequiredTextSchema(
    i18n.t('approval.details.registrationNumberRequired'),
  ),
  phone: optionalPhoneSchema.pipe(z.string(i18n.t('approval.details.phoneRequired'))),
  iban: createRequiredTextSchema(i18n.t('approval.details.ibanRequired')),
});

function ApplicationForm({ approval }: { approval: SalonApprovalResponse }) {
  const { t } = useTranslation();
  const operatorName = useOperatorName();
  const submitApplication = useSubmitApplication();
  const sendCode = useSendBankAccountCode();
  const [unconfirmedRequest, setUnconfirmedRequest] = useState<ApplicationRequest | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const application = approval.unapprovedApplication ?? approval.approvedApplication;

  function handleSuccess() {
    setUnconfirmedRequest(null);
    setIsSaved(true);
    showSuccessToast(t('approval.details.done'));
  }

  const form = useValidatedForm({
    schema: applicationSchema,
    defaultValues: {
      legalName: application?.legalName ?? '',
      registrationNumber: application?.registrationNumber ?? '',
      phone: application?.phone ?? '',
      iban: formatIban(application?.iban ?? ''),
    },
    onSubmit: async (_values, changes) => {
      try {
        await submitApplication.mutateAsync(changes);
        handleSuccess();
      } catch (error) {
        if (convertToApiError(error).code !== 'bank_account_code_required') throw error;
        await sendCode.mutateAsync();
        setUnconfirmedRequest(changes);
      }
    },
  });

  return (
    <FormScreen
      title={t('approval.details.title')}
      form={{ ...form, isSaved }}
      submitLabel={t('approval.details.submit')}
    >
      <RowGroup>
        <ApprovalStatusRow approval={approval} />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="legalName"
        label={t('approval.details.legalName')}
        hint={t('approval.details.legalNameHint')}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="registrationNumber"
        label={t('approval.details.registrationNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('approval.details.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={form.control}
        name="iban"
        label={t('approval.details.iban')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Banner
        icon="lock-closed-outline"
        message={t('approval.details.privacy', { operatorName })}
      />
      {unconfirmedRequest && (
        <BankAccountCodeSheet
          request={unconfirmedRequest}
          onSuccess={handleSuccess}
          onClose={() => setUnconfirmedRequest(null)}
        />
      )}
    </FormScreen>
  );
}
