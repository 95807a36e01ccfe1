import { useTranslation } from 'react-i18next';

import type { UserResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useUpdateProfile } from '../../hooks/queries/profile';
import { useEnablePush, usePushPermission } from '../../hooks/queries/push';
import { showErrorToast } from '../../services/toasts';
import { type IconName, ListRow, Separator, SwitchRow } from '../ui';

/** A switch for each notification setting, or a link to Settings while the permission is denied. */
export function NotificationRows({ user }: { user: UserResponse }) {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();
  const permission = usePushPermission();
  const switchProps = { user, isPermitted: permission === 'granted' };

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
    <>
      <SettingSwitch
        setting="notificationsEnabled"
        icon="notifications-outline"
        title={t('account.notifications.title')}
        subtitle={t('account.notifications.detail')}
        {...switchProps}
      />
      <Separator />
      <SettingSwitch
        setting="campaignNotificationsEnabled"
        icon="pricetag-outline"
        title={t('account.notifications.campaigns')}
        subtitle={t('account.notifications.campaignsDetail')}
        {...switchProps}
      />
    </>
  );
}

interface SettingSwitchProps {
  user: UserResponse;
  setting: 'notificationsEnabled' | 'campaignNotificationsEnabled';
  isPermitted: boolean;
  icon: IconName;
  title: string;
  subtitle: string;
}

/** Shows the combined state of the account's `setting` and this phone's permission. */
function SettingSwitch({ user, setting, isPermitted, ...rowProps }: SettingSwitchProps) {
  const enablePush = useEnablePush();
  const { mutate: updateProfile, isPending, variables } = useUpdateProfile();

  function updateSetting(isEnabled: boolean) {
    if (isEnabled) enablePush();
    updateProfile({ [setting]: isEnabled }, { onError: showErrorToast });
  }

  return (
    <SwitchRow
      value={user[setting] && isPermitted}
      pendingValue={isPending ? variables[setting] === true && isPermitted : undefined}
      onChange={updateSetting}
      {...rowProps}
    />
  );
}
