import { skipToken, useQuery } from '@tanstack/react-query';

import type { GetQueueReportParams, GetRevenueReportParams } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import type { Api } from '../../services/createDependencies';
import type { DateRange } from '../../utils/dateRanges';
import { usePagedQuery } from '../common/usePagedQuery';

export function useSettlementBalance() {
  return useReport(['settlementBalance'], (api, salonId) => api.getSettlementBalance(salonId));
}

export function useSettlementStatement(range: DateRange) {
  return useReport(['settlementStatement', range], (api, salonId) =>
    api.getSettlementStatement(salonId, range),
  );
}

export function useDayClose(branchId: string | undefined, day: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['dayClose', branchId, day],
    queryFn: branchId ? () => api.getDayClose(branchId, { day }) : skipToken,
  });
}

export function useRevenueReport(params: GetRevenueReportParams) {
  return useReport(['revenue', params], (api, salonId) => api.getRevenueReport(salonId, params));
}

export function useQueueReport(params: GetQueueReportParams) {
  return useReport(['queue', params], (api, salonId) => api.getQueueReport(salonId, params));
}

export function useUnusedVisits() {
  return useReport(['unusedVisits'], (api, salonId) => api.getUnusedVisits(salonId));
}

export function useSettlementLines(range: DateRange) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['settlementLines', salonId, range],
    fetchPage: (cursor) => api.listSettlementLines(salonId, { ...range, cursor }),
  });
}

export function useAuditLog() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['auditLog', salonId],
    fetchPage: (cursor) => api.listAuditEntries(salonId, { cursor }),
  });
}

function useReport<Report>(
  key: readonly unknown[],
  fetchReport: (api: Api, salonId: string) => Promise<Report>,
) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['report', salonId, ...key],
    queryFn: () => fetchReport(api, salonId),
  });
}
