import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useValidatedForm } from '../../../hooks/common/useValidatedForm';
import { useSendPinResetCode } from '../../../hooks/queries/pins';
import { useProfile } from '../../../hooks/queries/profile';
import { useSummary } from '../../../hooks/queries/summary';
import { useWalletOverview } from '../../../hooks/queries/wallet';
import { formatMoney } from '../../../utils/currency';
import { formatTime } from '../../../utils/dates';
import { emailCodeSchema } from '../../../utils/fieldSchemas';
import { EmailCodeField } from '../../forms/EmailCodeField';
import { FormSubmitButton } from '../../forms/SubmitButton';
import { GroupHeading, ListRow, RowGroup, Screen, SectionHeading } from '../../ui';

const codeFormSchema = z.object({ code: emailCodeSchema });

interface ResetCodeStepProps {
  header: ReactNode;
  onSubmit: (code: string) => Promise<unknown>;
}

export function ResetCodeStep({ header, onSubmit }: ResetCodeStepProps) {
  const { t } = useTranslation();
  const email = useProfile().data?.email ?? '';
  const sendCode = useSendPinResetCode();
  const form = useValidatedForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onSubmit(code),
  });

  return (
    <Screen header={header} footer={<FormSubmitButton form={form} label={t('pin.reset.title')} />}>
      <SectionHeading title={t('pin.reset.codeTitle')} />
      <EmailCodeField
        control={form.control}
        name="code"
        email={email}
        onSubmitEditing={form.submitForm}
        isResending={sendCode.isPending}
        onResend={sendCode.mutateAsync}
      />
      <ResetConsequences />
    </Screen>
  );
}

function ResetConsequences() {
  const { t } = useTranslation();
  const lockedUntil = useSummary().data?.pinLockedUntil;
  const limitCents = useWalletOverview().data?.pinResetLimitCents;
  return (
    <>
      <GroupHeading title={t('pin.reset.consequences')} />
      <RowGroup>
        {lockedUntil && (
          <ListRow
            icon="time-outline"
            iconTone="warning"
            title={t('pin.reset.lockTitle', { time: formatTime(lockedUntil) })}
            subtitle={t('pin.reset.lockDetail')}
          />
        )}
        {limitCents !== undefined && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('pin.reset.limitTitle', { limit: formatMoney(limitCents) })}
            subtitle={t('pin.reset.limitDetail')}
          />
        )}
        <ListRow
          icon="return-up-back-outline"
          title={t('pin.reset.restrictionsTitle')}
          subtitle={t('pin.reset.restrictionsDetail')}
        />
      </RowGroup>
    </>
  );
}
