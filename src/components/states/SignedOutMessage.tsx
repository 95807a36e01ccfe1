import { useTranslation } from 'react-i18next';

import { useSignInNavigation } from '../../hooks/navigation/useSignInNavigation';
import { type IllustrationName, StatusMessage } from '../ui';

interface SignedOutMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** States what signing in gives on this screen, and returns here afterwards. */
export function SignedOutMessage(props: SignedOutMessageProps) {
  const { t } = useTranslation();
  const { openSignIn } = useSignInNavigation();
  return <StatusMessage {...props} action={{ label: t('auth.signIn'), onPress: openSignIn }} />;
}
