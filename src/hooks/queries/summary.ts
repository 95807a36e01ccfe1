import { useUserId } from './profile';
import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';
import { useLiveQuery } from '../common/useLiveQuery';

/** The user's balance, PIN state, active ticket, open orders and pending top-up. */
export function useSummary() {
  const { api } = useDependencies();
  const userId = useUserId();
  return useLiveQuery(
    { type: 'summary', id: userId ?? '' },
    {
      ...PERSISTED_QUERY_OPTIONS,
      queryFn: () => api.getSummary(),
      enabled: userId !== null,
    },
  );
}
