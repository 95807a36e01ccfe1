import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserId } from './profile';
import type { NearbySalonResponse, ServiceCategory } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import type { Coordinates } from '../../types/device';
import type { NearbyFilters, SearchArea } from '../../types/map';
import { useIsOnline } from '../common/useIsOnline';
import { usePagedQuery } from '../common/usePagedQuery';

const LAST_HOME_SALONS_KEY = ['lastHomeSalons'];
const QUEUE_POLL_INTERVAL_MS = 30_000;

/** Keeps the queue counts of a focused screen current. Sockets need a signed-in user. */
function useQueuePollInterval(): number | false {
  return useIsFocused() && QUEUE_POLL_INTERVAL_MS;
}

/** False for waits and shifts that come from the cache, or whose polling has stopped working. */
export function useIsQueueCurrent({ isFetchedAfterMount, isSuccess }: UseQueryResult): boolean {
  return useIsOnline() && isFetchedAfterMount && isSuccess;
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

export function useSalonCount(): number {
  const { api } = useDependencies();
  const { data } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['salonCount'],
    queryFn: () => api.countSalons(),
    staleTime: 60_000,
  });
  return data?.salonCount ?? 0;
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

/** Loads the first page of `area`. The last unfiltered result shows while the position is read. */
export function useHomeSalons(area: SearchArea | undefined, category: ServiceCategory | undefined) {
  const { api, queryClient } = useDependencies();
  const { data: lastSalons } = useQuery<NearbySalonResponse[]>({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: LAST_HOME_SALONS_KEY,
    queryFn: skipToken,
  });
  return useQuery({
    queryKey: ['homeSalons', area, category],
    queryFn: async () => {
      const { items } = await api.listNearbySalons({ ...area, category });
      if (!category) queryClient.setQueryData(LAST_HOME_SALONS_KEY, items);
      return items;
    },
    enabled: area !== undefined,
    placeholderData: category ? undefined : lastSalons,
    refetchInterval: useQueuePollInterval(),
  });
}

export function useVisitedSalons() {
  const { api } = useDependencies();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['visitedSalons'],
    queryFn: () => api.listVisitedSalons(),
    enabled: useUserId() !== null,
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
