import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDependencies } from '../../contexts/DependenciesContext';
import { spacing } from '../../theme';
import { Badge, IconCircle } from '../ui';

/** The socket's state; nothing during the first connection. `isCompact` shows an outage as an icon. */
export function LiveBadge({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const { realtime } = useDependencies();
  const isLive = useStore(realtime.status, (status) => status.isLive);
  const wasInterrupted = useStore(realtime.status, (status) => status.wasInterrupted);

  if (isLive) return <Badge hasDot tone="success" label={t('common.live')} />;
  if (!wasInterrupted) return null;
  if (!isCompact) return <Badge tone="warning" label={t('common.reconnecting')} />;
  return (
    <View accessible role="img" aria-label={t('common.reconnecting')}>
      <IconCircle icon="cloud-offline-outline" tone="warning" size={spacing.xxl} />
    </View>
  );
}
