import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../api/ApiError';
import type { ChangeEmailRequest } from '../../api/generated';
import {
  EmailAndCodeFields,
  getEmailFormSchema,
} from '../../components/account/EmailAndCodeFields';
import { FormSubmitButton } from '../../components/forms/SubmitButton';
import { Banner, GroupHeading, ListRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { PinSheet } from '../../components/wallet/pin/PinSheet';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useChangeOwnEmail, useSendEmailChangeCode } from '../../hooks/queries/auth';
import { useProfile } from '../../hooks/queries/profile';
import { useSummary } from '../../hooks/queries/summary';
import { useWalletOverview } from '../../hooks/queries/wallet';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';
import { formatDateTime } from '../../utils/dates';

export function ChangeEmailScreen({ navigation }: RootScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation();
  const hasPin = useSummary().data?.hasPin;
  const limitedUntil = useWalletOverview().data?.limitedUntil;
  const sendCode = useSendEmailChangeCode();
  const changeEmail = useChangeOwnEmail();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const [requestAwaitingPin, setRequestAwaitingPin] = useState<ChangeEmailRequest | null>(null);
  const closeSheet = () => setRequestAwaitingPin(null);

  const form = useValidatedForm({
    schema: getEmailFormSchema(codeRecipient),
    defaultValues: { email: '', code: '' },
    onSubmit: async (values) => {
      if (!codeRecipient) {
        await sendCode.mutateAsync(values.email);
        setCodeRecipient(values.email);
      } else if (hasPin) setRequestAwaitingPin(values);
      else await submitChange(values);
    },
  });

  function submitChange(request: ChangeEmailRequest) {
    return changeEmail.mutateAsync(request, {
      onSuccess: () => {
        closeSheet();
        showSuccessToast(t('account.email.done'));
        navigation.goBack();
      },
    });
  }

  function showError({ message, fieldErrors }: ApiError) {
    closeSheet();
    const fieldName = (['email', 'code'] as const).find((name) => name in fieldErrors);
    form.setError(fieldName ?? 'root', { message });
  }

  return (
    <Screen
      header={<StackHeader title={t('account.email.title')} />}
      footer={
        <FormSubmitButton
          form={form}
          label={t(codeRecipient ? 'account.email.confirm' : 'account.email.sendCode')}
          disabled={Boolean(limitedUntil)}
        />
      }
    >
      {limitedUntil && (
        <Banner
          tone="warning"
          message={t('account.email.blocked', { time: formatDateTime(limitedUntil) })}
        />
      )}
      <EmailAndCodeFields
        form={form}
        label={t('account.email.newAddress')}
        hint={t('account.email.newAddressHint')}
        codeRecipient={codeRecipient}
        sendCode={sendCode}
        onDiscardCode={() => setCodeRecipient(null)}
      />
      <ChangeConsequences />
      {requestAwaitingPin && (
        <PinSheet
          subtitle={t('account.email.pinSubtitle', { email: requestAwaitingPin.email })}
          onSubmit={(pin) => submitChange({ ...requestAwaitingPin, pin })}
          onError={showError}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

function ChangeConsequences() {
  const { t } = useTranslation();
  const email = useProfile().data?.email ?? '';
  return (
    <>
      <GroupHeading title={t('account.email.consequences')} />
      <RowGroup>
        <ListRow
          icon="wallet-outline"
          title={t('account.email.keptTitle')}
          subtitle={t('account.email.keptDetail')}
        />
        <ListRow icon="mail-outline" title={t('account.email.noticeTitle')} subtitle={email} />
        <ListRow
          icon="phone-portrait-outline"
          title={t('account.email.devicesTitle')}
          subtitle={t('account.email.devicesDetail')}
        />
      </RowGroup>
    </>
  );
}
