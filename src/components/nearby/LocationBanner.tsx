import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useLocationPrompt } from '../../hooks/position';
import type { CityFallbackReason } from '../../hooks/useSearchArea';
import { Banner } from '../ui';

/** Prompts for the location permission, then explains why the list is by city. */
export function LocationBanner({ reason }: { reason: CityFallbackReason }) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const prompt = useLocationPrompt();

  if (prompt.isPending)
    return <Banner icon="locate-outline" message={t('discovery.location.pending')} />;
  return (
    <Banner
      icon="location-outline"
      message={t(`discovery.location.${reason}`)}
      action={
        reason === 'outOfRange'
          ? undefined
          : { label: t('common.openSettings'), onPress: openSettings }
      }
    />
  );
}
