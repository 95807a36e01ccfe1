import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useEmployment } from '../contexts/EmploymentContext';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache';

export interface SalonRecord {
  id: string;
  active: boolean;
}

export interface SalonRecordOptions {
  includesInactive?: boolean;
}

/** Loads the branches, services or staff of the user's salon. The list is available offline. */
export function useSalonRecords<Item extends SalonRecord>(
  queryName: string,
  fetchRecords: (salonId: string) => Promise<{ data: Item[] }>,
  { includesInactive }: SalonRecordOptions = {},
): UseQueryResult<Item[]> {
  const { salonId } = useEmployment();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [queryName, salonId],
    queryFn: async () => (await fetchRecords(salonId)).data,
    select: includesInactive ? undefined : filterActiveRecords<Item>,
  });
}

function filterActiveRecords<Item extends SalonRecord>(records: Item[]): Item[] {
  return records.filter((record) => record.active);
}
