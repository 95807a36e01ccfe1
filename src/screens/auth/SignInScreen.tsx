import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmailAndCodeFields,
  getEmailFormSchema,
} from '../../components/account/EmailAndCodeFields';
import { IntroductionCard } from '../../components/account/IntroductionCard';
import { PolicyLinks } from '../../components/domain/OperatorLinks';
import { FormSubmitButton } from '../../components/forms/SubmitButton';
import { Banner, Screen, StackHeader } from '../../components/ui';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useStoredValue } from '../../hooks/common/useStoredValue';
import { useValidatedForm } from '../../hooks/common/useValidatedForm';
import { useSignInNavigation } from '../../hooks/navigation/useSignInNavigation';
import { useSendSignInCode, useSignIn } from '../../hooks/queries/auth';
import type { RootScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { session, savedRoutes } = useDependencies();
  const signOutMessage = savedRoutes.getSignOutMessage();
  const { finishSignIn } = useSignInNavigation();
  const sendCode = useSendSignInCode();
  const signIn = useSignIn();
  // Stored, because the phone can end the app while the user reads the email.
  const [codeRecipient, setCodeRecipient] = useStoredValue<string | null>('signInCodeRecipient');

  const form = useValidatedForm({
    schema: getEmailFormSchema(codeRecipient),
    defaultValues: { email: codeRecipient ?? '', code: '' },
    onSubmit: async (values) => {
      if (!codeRecipient) {
        await sendCode.mutateAsync(values.email);
        setCodeRecipient(values.email);
        savedRoutes.markSignInPending();
        return;
      }
      const user = await signIn.mutateAsync(values);
      setCodeRecipient(null);
      if (user.displayName) finishSignIn(user);
      else navigation.reset({ routes: [{ name: 'Onboarding' }] });
    },
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        setCodeRecipient(null);
        if (!session.getUserId()) savedRoutes.clearRoutes();
      }),
    [navigation, session, savedRoutes, setCodeRecipient],
  );

  return (
    <Screen
      header={<StackHeader title={t('auth.signIn')} />}
      footer={<FormSubmitButton form={form} label={t('auth.signIn')} />}
    >
      {signOutMessage ? <Banner icon="log-out-outline" message={signOutMessage} /> : null}
      <IntroductionCard />
      <EmailAndCodeFields
        form={form}
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        codeRecipient={codeRecipient}
        sendCode={sendCode}
        onDiscardCode={() => setCodeRecipient(null)}
      />
      {!codeRecipient && <PolicyLinks />}
    </Screen>
  );
}
