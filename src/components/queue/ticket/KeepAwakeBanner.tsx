import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../contexts/DependenciesContext';
import { usePushPermission } from '../../../hooks/queries/push';
import { Banner } from '../../ui';

/** Keeps the screen awake while it is shown, for a user who cannot receive the call as a push. */
export function KeepAwakeBanner() {
  const { t } = useTranslation();
  const { keepAwake, openSettings } = useDependencies();
  const isDenied = usePushPermission() === 'denied';
  useFocusEffect(useCallback(() => keepAwake.acquireLock(), [keepAwake]));

  return (
    <Banner
      icon="notifications-off-outline"
      message={t('ticket.keepOpen')}
      action={isDenied ? { label: t('common.openSettings'), onPress: openSettings } : undefined}
    />
  );
}
