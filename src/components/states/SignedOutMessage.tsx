import { useTranslation } from 'react-i18next';

import { useSignInNavigation } from '../../hooks/navigation/useSignInNavigation';
import { StatusMessage, type StatusMessageProps } from '../ui';

/** States what signing in gives on this screen, and returns here afterwards. */
export function SignedOutMessage(props: Omit<StatusMessageProps, 'action'>) {
  const { t } = useTranslation();
  const { openSignIn } = useSignInNavigation();
  return <StatusMessage {...props} action={{ label: t('auth.signIn'), onPress: openSignIn }} />;
}
