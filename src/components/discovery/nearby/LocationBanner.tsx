import { useTranslation } from 'react-i18next';

import type { CityFallbackReason } from './useSearchArea';
import { useDependencies } from '../../../contexts/DependenciesContext';
import { useLocationPrompt } from '../../../hooks/device/position';
import { Banner } from '../../ui';

/** Prompts for the location permission, then explains why the list is by city. */
export function LocationBanner({ reason }: { reason: CityFallbackReason }) {
  const { t } = useTranslation();
  const { openSettings } = useDependencies();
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
