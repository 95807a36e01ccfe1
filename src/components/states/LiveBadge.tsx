import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useObservable } from '../../hooks/useObservable';
import { Badge } from '../ui';

export function LiveBadge() {
  const { t } = useTranslation();
  const isLive = useObservable(useServices().realtime.isLive);
  return isLive ? (
    <Badge hasDot tone="success" label={t('common.live')} />
  ) : (
    <Badge tone="warning" label={t('common.reconnecting')} />
  );
}
