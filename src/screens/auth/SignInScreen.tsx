import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PrivacyPolicyLink } from '../../components/account/AboutFooter';
import { IntroductionCard } from '../../components/account/IntroductionCard';
import { EmailCodeField } from '../../components/forms/EmailCodeField';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormSubmitButton } from '../../components/forms/SubmitButton';
import { Banner, Screen, StackHeader } from '../../components/ui';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useSignInNavigation } from '../../hooks/navigation/useSignInNavigation';
import { useSendSignInCode, useSignIn } from '../../hooks/queries/auth';
import type { RootScreenProps } from '../../types/navigation';
import { emailCodeSchema, emailSchema } from '../../utils/fieldSchemas';

const emailStepSchema = z.object({ email: emailSchema, code: z.string() });
const codeStepSchema = z.object({ email: emailSchema, code: emailCodeSchema });

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { session, savedRoutes } = useDependencies();
  const signOutMessage = savedRoutes.getSignOutMessage();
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
        if (!session.getUserId()) savedRoutes.clearRoutes();
      }),
    [navigation, session, savedRoutes],
  );

  function discardCode() {
    setCodeRecipient(null);
    form.resetField('code');
  }

  return (
    <Screen
      header={<StackHeader title={t('auth.signIn')} />}
      footer={<FormSubmitButton form={form} label={t('auth.signIn')} />}
    >
      {signOutMessage ? <Banner icon="log-out-outline" message={signOutMessage} /> : null}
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
        onChange={discardCode}
        onSubmitEditing={form.submitForm}
      />
      {codeRecipient ? (
        <EmailCodeField
          control={form.control}
          name="code"
          email={codeRecipient}
          autoFocus
          onSubmitEditing={form.submitForm}
          isResending={sendCode.isPending}
          onResend={() => sendCode.mutateAsync(codeRecipient)}
        />
      ) : (
        <PrivacyPolicyLink />
      )}
    </Screen>
  );
}
