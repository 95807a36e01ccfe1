import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SalonCarousel } from './SalonCarousel';
import { SalonTileSkeletons } from './SalonTile';
import { ShortestWaits } from './ShortestWaits';
import type { ServiceCategory } from '../../../api/generated';
import { useRefetchOnFocus } from '../../../hooks/navigation/useRefetchOnFocus';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useHomeSalons, useIsQueueCurrent } from '../../../hooks/queries/discovery';
import { spacing } from '../../../theme';
import { QueryFallback } from '../../states/QueryStatus';
import { Button, SectionHeading, SkeletonRows, StatusMessage } from '../../ui';
import { CategoryChips } from '../nearby/CategoryChips';
import { NoSalonsMessage } from '../nearby/NoSalonsMessage';
import { useFallbackCity, useSearchArea } from '../nearby/useSearchArea';

export function NearbySalons() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { area, fallbackReason } = useSearchArea();
  const [city] = useFallbackCity();
  const [category, setCategory] = useState<ServiceCategory>();
  const query = useHomeSalons(area, category);
  useRefetchOnFocus(query);
  const isCityList = city && (fallbackReason || query.data?.at(0)?.distanceMeters === null);
  const openNearby = () =>
    navigation.navigate('CustomerTabs', { screen: 'Nearby', params: { category } });

  if (fallbackReason && !area) return <NoSalonsMessage />;
  return (
    <>
      <View style={styles.heading}>
        <SectionHeading
          title={isCityList ? t('home.salons.inCity', { city }) : t('home.salons.nearby')}
          trailing={<Button variant="link" label={t('home.salons.seeAll')} onPress={openNearby} />}
        />
      </View>
      <CategoryChips value={category} onChange={setCategory} />
      {category && query.data?.length === 0 ? (
        <StatusMessage
          icon="search-outline"
          title={t('home.salons.noResults')}
          action={{
            variant: 'secondary',
            label: t('home.salons.showAll'),
            onPress: () => setCategory(undefined),
          }}
        />
      ) : (
        <SalonLists query={query} />
      )}
    </>
  );
}

function SalonLists({ query }: { query: ReturnType<typeof useHomeSalons> }) {
  const isCurrent = useIsQueueCurrent(query);
  // After an empty result, `useSearchArea` changes to a city, so the skeleton stays until then.
  if (!query.data?.length) {
    const skeleton = (
      <>
        <SalonTileSkeletons />
        <SkeletonRows rowCount={3} />
      </>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <SalonCarousel branches={query.data} showsWait={isCurrent} />
      {isCurrent && <ShortestWaits branches={query.data} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target is taller than the heading's text.
  heading: { marginVertical: -spacing.sm },
});
