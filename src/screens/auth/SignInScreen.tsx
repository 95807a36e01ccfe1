import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSubmitButton } from '../../components/forms/FormSubmitButton';
import { FormTextField } from '../../components/forms/FormTextField';
import {
  BrandMark,
  Button,
  Column,
  GradientCard,
  Row,
  Screen,
  StackHeader,
  Text,
} from '../../components/ui';
import { useServices } from '../../contexts/ServicesContext';
import { useSendSignInCode, useSignIn } from '../../hooks/auth';
import { useSignInNavigation } from '../../hooks/useSignInNavigation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showErrorToast, showSuccessToast } from '../../services/toasts';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { emailCodeSchema, emailSchema } from '../../utils/fieldSchemas';

const emailStepSchema = z.object({ email: emailSchema, code: z.string() });
const codeStepSchema = z.object({ email: emailSchema, code: emailCodeSchema });

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { session, savedRoutes } = useServices();
  const { finishSignIn } = useSignInNavigation();
  const sendCode = useSendSignInCode();
  const signIn = useSignIn();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  const form = useValidatedForm({
    schema: codeRecipient ? codeStepSchema : emailStepSchema,
    defaultValues: { email: '', code: '' },
    onSubmit: async (values) => {
      if (!codeRecipient) {
        await sendCode.mutateAsync(values.email);
        setCodeRecipient(values.email);
        return;
      }
      const user = await signIn.mutateAsync(values);
      if (user.displayName) finishSignIn(user);
      else navigation.reset({ routes: [{ name: 'Onboarding' }] });
    },
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (!session.userId.getValue()) savedRoutes.clearRoutes();
      }),
    [navigation, session, savedRoutes],
  );

  function resendCode(email: string) {
    sendCode.mutate(email, {
      onSuccess: () => showSuccessToast(t('auth.codeResent')),
      onError: showErrorToast,
    });
  }

  return (
    <Screen
      header={<StackHeader title={t('auth.signIn')} />}
      footer={<FormSubmitButton form={form} label={t('auth.signIn')} />}
    >
      <IntroductionCard />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={codeRecipient ? undefined : t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChange={() => setCodeRecipient(null)}
        onSubmitEditing={form.submitForm}
      />
      {codeRecipient && (
        <>
          <FormTextField
            control={form.control}
            name="code"
            label={t('auth.code')}
            hint={t('auth.codeHint', { email: codeRecipient })}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={form.submitForm}
          />
          <Button
            variant="link"
            label={t('auth.resendCode')}
            isLoading={sendCode.isPending}
            onPress={() => resendCode(codeRecipient)}
          />
        </>
      )}
    </Screen>
  );
}

function IntroductionCard() {
  const { t } = useTranslation();
  return (
    <GradientCard style={{ gap: spacing.xxl, marginBottom: spacing.sm }}>
      <Row gap="xs">
        <BrandMark size={spacing.xxl} />
        <Text variant="section" color="onPrimary">
          {t('common.appName')}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="title" color="onPrimary">
          {t('auth.headline')}
        </Text>
        <Text color="onGradientMuted">{t('auth.tagline')}</Text>
      </Column>
    </GradientCard>
  );
}
