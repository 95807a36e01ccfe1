import { useUserId } from './profile';
import { useLiveQuery } from './useLiveQuery';
import { useServices } from '../contexts/ServicesContext';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache';

/** The user's balance, PIN state, active ticket, open bills and pending top-up. */
export function useSummary() {
  const { api } = useServices();
  const userId = useUserId();
  return useLiveQuery(
    { type: 'summary', id: userId ?? '' },
    {
      ...PERSISTED_QUERY_OPTIONS,
      queryFn: async () => (await api.getSummary()).data,
      enabled: userId !== null,
    },
  );
}
