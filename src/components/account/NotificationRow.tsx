import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesContext';
import { useUpdateProfile } from '../../hooks/queries/profile';
import { useEnablePush, usePushPermission } from '../../hooks/queries/push';
import { showErrorToast } from '../../services/toasts';
import { ListRow, SwitchRow } from '../ui';

/** Shows the combined state of the account's setting `isEnabled` and this phone's permission. */
export function NotificationRow({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();
  const permission = usePushPermission();
  const enablePush = useEnablePush();
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();
  const isSettingOn = isPending ? variables.notificationsEnabled === true : isEnabled;

  function updateSetting(notificationsEnabled: boolean) {
    if (notificationsEnabled) enablePush();
    updateProfile({ notificationsEnabled }, { onError: showErrorToast });
  }

  if (permission === 'denied') {
    return (
      <ListRow
        icon="notifications-off-outline"
        iconTone="warning"
        title={t('account.notifications.title')}
        subtitle={t('account.notifications.denied')}
        onPress={openSettings}
      />
    );
  }
  return (
    <SwitchRow
      icon="notifications-outline"
      title={t('account.notifications.title')}
      subtitle={t('account.notifications.detail')}
      value={isSettingOn && permission === 'granted'}
      onChange={updateSetting}
    />
  );
}
