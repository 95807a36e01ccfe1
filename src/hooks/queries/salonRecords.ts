import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ignoreNotFoundError } from '../../api/ApiError';
import type { RemovalResponse } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { PERSISTED_QUERY_OPTIONS } from '../../services/queryCache';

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
  fetchRecords: (salonId: string) => Promise<Item[]>,
  { includesInactive }: SalonRecordOptions = {},
): UseQueryResult<Item[]> {
  const { salonId } = useEmployment();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [queryName, salonId],
    queryFn: () => fetchRecords(salonId),
    select: includesInactive ? undefined : filterActiveRecords<Item>,
  });
}

function filterActiveRecords<Item extends SalonRecord>(records: Item[]): Item[] {
  return records.filter((record) => record.active);
}

export type RecordKind = 'branches' | 'coupons' | 'services' | 'staff';

export function useRemoveRecord(kind: RecordKind, recordId: string) {
  const { api } = useDependencies();
  const removeRecord = {
    branches: api.removeBranch,
    coupons: api.removeCoupon,
    services: api.removeService,
    staff: api.removeStaff,
  }[kind];

  return useMutation({
    mutationFn: async (): Promise<RemovalResponse> =>
      (await removeRecord(recordId).catch(ignoreNotFoundError)) ?? { isDeleted: true },
  });
}

export function useReactivateRecord(kind: RecordKind, recordId: string) {
  const { api } = useDependencies();
  const reactivateRecord: (id: string) => Promise<unknown> = {
    branches: api.reactivateBranch,
    coupons: api.reactivateCoupon,
    services: (id: string) => api.updateService(id, { active: true }),
    staff: api.reactivateStaff,
  }[kind];
  return useMutation({
    mutationFn: () => reactivateRecord(recordId),
    meta: { showsErrorToast: true },
  });
}
