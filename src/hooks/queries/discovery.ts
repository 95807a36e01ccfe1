import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { ListNearbySalonsParams, NearbySalonResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import type { Coordinates } from '../../types/device';
import { usePagedQuery } from '../common/usePagedQuery';

const HOME_SALON_COUNT = 6;
const LAST_HOME_SALONS_KEY = ['lastHomeSalons'];
const QUEUE_POLL_INTERVAL_MS = 30_000;

export type SearchArea = Coordinates | { city: string };
type NearbyFilters = Pick<ListNearbySalonsParams, 'category' | 'search' | 'sort'>;

/** Keeps the queue counts of a focused screen current. Sockets need a signed-in user. */
function useQueuePollInterval(): number | false {
  return useIsFocused() && QUEUE_POLL_INTERVAL_MS;
}

export function useCities() {
  const { api } = useDependencies();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['cities'],
    queryFn: () => api.listCities(),
    staleTime: 60_000,
  });
}

export function useNearbySalons(area: SearchArea | undefined, filters: NearbyFilters) {
  const { api } = useDependencies();
  return usePagedQuery({
    queryKey: ['nearbySalons', area, filters],
    fetchPage: async (cursor) => {
      const page = await api.listNearbySalons({ ...area, ...filters, cursor });
      return { ...page, items: page.items.map((salon) => ({ ...salon, radiusKm: page.radiusKm })) };
    },
    enabled: area !== undefined,
    keepsPreviousData: true,
    refetchInterval: useQueuePollInterval(),
  });
}

/** True once the server has reported that no salon is within its range of `coordinates`. */
export function useIsOutOfRange(coordinates: Coordinates | null): boolean {
  const { api } = useDependencies();
  const { data } = useQuery({
    queryKey: ['nearestSalon', coordinates],
    queryFn: coordinates ? () => api.listNearbySalons({ ...coordinates, limit: 1 }) : skipToken,
  });
  return data?.items.length === 0;
}

/** Loads the first salons of `area`. The last result shows while the position is being read. */
export function useHomeSalons(area: SearchArea | undefined) {
  const { api, queryClient } = useDependencies();
  const { data: lastSalons } = useQuery<NearbySalonResponse[]>({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: LAST_HOME_SALONS_KEY,
    queryFn: skipToken,
  });
  return useQuery({
    queryKey: ['homeSalons', area],
    queryFn: async () => {
      const { items } = await api.listNearbySalons({ ...area, limit: HOME_SALON_COUNT });
      queryClient.setQueryData(LAST_HOME_SALONS_KEY, items);
      return items;
    },
    enabled: area !== undefined,
    placeholderData: lastSalons,
    refetchInterval: useQueuePollInterval(),
  });
}

export function useSalonDetail(salonId: string, branchId: string | undefined) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['salonDetail', salonId, branchId],
    queryFn: () => api.getSalonDetail(salonId, { branchId }),
    refetchInterval: useQueuePollInterval(),
  });
}
