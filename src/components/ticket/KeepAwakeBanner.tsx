import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { usePushPermission } from '../../hooks/push';
import { Banner } from '../ui';

/** Keeps the screen awake while it is shown, for a user who cannot receive the call as a push. */
export function KeepAwakeBanner() {
  const { t } = useTranslation();
  const { keepAwake, openSettings } = useServices();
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
