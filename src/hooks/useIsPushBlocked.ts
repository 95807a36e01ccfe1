import { useProfile } from './profile';
import { usePushPermission } from './push';

/** True when the system permission or the account's setting prevents a push. False until loaded. */
export function useIsPushBlocked(): boolean {
  const permission = usePushPermission() ?? 'granted';
  const profile = useProfile();
  return permission !== 'granted' || profile.data?.notificationsEnabled === false;
}
