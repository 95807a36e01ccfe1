import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SalonMap } from '../../components/discovery/nearby/SalonMap';
import { SalonRow } from '../../components/discovery/nearby/SalonRow';
import { QueryFallback, StaleDataBanner } from '../../components/states/QueryStatus';
import { Screen, StackHeader, StatusMessage } from '../../components/ui';
import { useRefetchOnFocus } from '../../hooks/navigation/useRefetchOnFocus';
import { useNearbySalons } from '../../hooks/queries/discovery';
import { createThemedStyles } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';

const FITTED_MARKER_COUNT = 8;

/** Nearby's results on a full-screen map. A marker selects the salon that the footer shows. */
export function NearbyMapScreen({ route }: RootScreenProps<'NearbyMap'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { area, filters } = route.params;
  const query = useNearbySalons(area, filters);
  useRefetchOnFocus(query);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [selectedBranchId, setSelectedBranchId] = useState<string>();
  const salons = query.data;
  const header = <StackHeader title={t('discovery.map.title')} />;

  if (isUnavailable || !salons) {
    return (
      <Screen header={header}>
        {isUnavailable ? (
          <StatusMessage
            icon="map-outline"
            title={t('discovery.map.unavailable')}
            action={{ label: t('common.retry'), onPress: () => setIsUnavailable(false) }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const salon = salons.find(({ branchId }) => branchId === selectedBranchId) ?? salons.at(0);
  const footer = salon && (
    <>
      <StaleDataBanner query={query} />
      <SalonRow salon={salon} />
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <View style={styles.map}>
        <SalonMap
          salons={salons}
          fittedCount={FITTED_MARKER_COUNT}
          highlightedSalon={salon}
          userPosition={'city' in area ? null : area}
          onSalonPress={({ branchId }) => setSelectedBranchId(branchId)}
          onUnavailable={() => setIsUnavailable(true)}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, backgroundColor: colors.tint },
}));
