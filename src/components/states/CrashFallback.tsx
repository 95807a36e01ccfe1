import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen, StatusMessage } from '../ui';

/** Replaces screens that threw while rendering, and offers to mount them again. */
export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StatusMessage
        icon="construct-outline"
        title={t('account.crash.title')}
        message={t('account.crash.message')}
        action={{ label: t('account.crash.restart'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
