import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../contexts/DependenciesContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';

const STALE_TIME_MS = 60 * 60_000;

export function usePublicSettings() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['publicSettings'],
    queryFn: () => api.getPublicSettings(),
    staleTime: STALE_TIME_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

export function useOperatorName(): string {
  const { t } = useTranslation();
  return usePublicSettings().data?.operatorName ?? t('support.defaultOperatorName');
}
