import { useMutation, useQuery } from '@tanstack/react-query';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { LocalFile } from '../../types/files';

const GREETING_QUERY_KEY = ['greeting'];

export function useGreeting() {
  const { api } = useDependencies();
  return useQuery({
    queryKey: GREETING_QUERY_KEY,
    queryFn: () => api.getGreeting(),
  });
}

export function useSaveGreeting() {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (file: LocalFile) => api.saveGreeting({ file: file.uploadPart }),
    onSuccess: (greeting) => queryClient.setQueryData(GREETING_QUERY_KEY, greeting),
  });
}

export function useDeleteGreeting() {
  const { api } = useDependencies();
  return useMutation({ mutationFn: () => api.deleteGreeting() });
}
