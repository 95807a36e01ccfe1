import { useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';

const MIN_RENEWAL_DELAY_MS = 2_000;

/** Loads the signed-in user's member code, and each successor as it falls due. */
export function useMemberCode() {
  const { api, serverClock } = useServices();
  return useQuery({
    queryKey: ['memberCode'],
    queryFn: async () => (await api.issueMemberCode()).data,
    refetchInterval: ({ state: { data } }) =>
      data &&
      Math.max(MIN_RENEWAL_DELAY_MS, Date.parse(data.renewsAt) - serverClock.getCurrentTime()),
    gcTime: 0,
  });
}
