import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NearbySort } from '../../api/generated';
import { CategoryChips } from '../../components/discovery/nearby/CategoryChips';
import { CityPicker } from '../../components/discovery/nearby/CityPicker';
import { LocationBanner } from '../../components/discovery/nearby/LocationBanner';
import { MapPreview } from '../../components/discovery/nearby/MapPreview';
import { NoSalonsMessage } from '../../components/discovery/nearby/NoSalonsMessage';
import { SalonRow, SalonRowSkeletons } from '../../components/discovery/nearby/SalonRow';
import { SortPicker } from '../../components/discovery/nearby/SortPicker';
import { useSearchArea } from '../../components/discovery/nearby/useSearchArea';
import { PagedList } from '../../components/states/PagedList';
import { Screen, SearchField, StatusMessage, TabHeader } from '../../components/ui';
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import { useRootNavigation } from '../../hooks/navigation/useRootNavigation';
import { useNearbySalons } from '../../hooks/queries/discovery';
import type { CustomerTabRoutes } from '../../types/navigation';

export function NearbyScreen({
  navigation,
  route,
}: BottomTabScreenProps<CustomerTabRoutes, 'Nearby'>) {
  const { t } = useTranslation();
  const rootNavigation = useRootNavigation();
  const { area, city, selectCity, coordinates, fallbackReason } = useSearchArea();
  const category = route.params?.category;
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<NearbySort>('distance');
  const search = useDebouncedValue(searchText.trim());
  const filters = { category, search, sort };
  const salonsQuery = useNearbySalons(area, filters);

  function clearFilters() {
    setSearchText('');
    navigation.setParams({ category: undefined });
  }

  const userPosition = city ? null : (coordinates ?? null);
  const picker = area && (
    <CityPicker value={city} onChange={selectCity} offersNearMe={!fallbackReason} />
  );
  const header = <TabHeader title={t('common.tabs.Nearby')} trailing={picker} />;

  if (fallbackReason && !area) {
    return (
      <Screen header={header}>
        <NoSalonsMessage />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <PagedList
        isGrouped
        query={salonsQuery}
        getKey={(salon) => salon.branchId}
        renderItem={(salon) => <SalonRow salon={salon} />}
        skeleton={<SalonRowSkeletons />}
        header={
          <>
            {fallbackReason && <LocationBanner reason={fallbackReason} />}
            <SearchField
              label={t('discovery.search')}
              value={searchText}
              onChange={setSearchText}
            />
            <CategoryChips
              value={category}
              onChange={(value) => navigation.setParams({ category: value })}
            />
            <MapPreview
              salons={salonsQuery.data ?? []}
              userPosition={userPosition}
              onExpand={() => area && rootNavigation.navigate('NearbyMap', { area, filters })}
            />
            {userPosition && (
              <SortPicker
                value={sort}
                onChange={setSort}
                radiusKm={salonsQuery.data?.at(0)?.radiusKm}
              />
            )}
          </>
        }
        emptyState={
          salonsQuery.isPlaceholderData ? (
            <SalonRowSkeletons />
          ) : (
            <StatusMessage
              icon="search-outline"
              title={t('discovery.noResults.title')}
              message={t('discovery.noResults.message')}
              action={{ label: t('discovery.noResults.action'), onPress: clearFilters }}
            />
          )
        }
      />
    </Screen>
  );
}
