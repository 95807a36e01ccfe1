import { skipToken, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import type { GetQueueReportParams, GetRevenueReportParams } from '../api/generated';
import { useEmployment } from '../contexts/EmploymentContext';
import { useServices } from '../contexts/ServicesContext';
import type { Api } from '../services/createServices';
import type { DateRange } from '../utils/dateRanges';

export function useSalonPosition() {
  return useReport(['position'], (api, salonId) => api.getSalonPosition(salonId));
}

export function useStatement(range: DateRange) {
  return useReport(['statement', range], (api, salonId) => api.getStatement(salonId, range));
}

export function useDayClose(branchId: string | undefined, day: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['dayClose', branchId, day],
    queryFn: branchId ? async () => (await api.getDayClose(branchId, { day })).data : skipToken,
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

export function useStatementLines(range: DateRange) {
  const { api } = useServices();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['statementLines', salonId, range],
    fetchPage: (cursor) => api.listStatementLines(salonId, { ...range, cursor }),
  });
}

export function useAuditLog() {
  const { api } = useServices();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['auditLog', salonId],
    fetchPage: (cursor) => api.listAuditEntries(salonId, { cursor }),
  });
}

function useReport<Report>(
  key: readonly unknown[],
  fetchReport: (api: Api, salonId: string) => Promise<{ data: Report }>,
) {
  const { api } = useServices();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['report', salonId, ...key],
    queryFn: async () => (await fetchReport(api, salonId)).data,
  });
}
