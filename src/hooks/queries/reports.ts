import { useMutation, useQuery } from '@tanstack/react-query';

import { useReportRefetchInterval } from './dashboard';
import type {
  CloseDayRequest,
  GetQueueReportParams,
  GetRevenueReportParams,
  GetTransactionTotalsParams,
} from '../../api/generated';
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

export function useDayClose(branchId: string, day: string) {
  const { api } = useDependencies();
  return useQuery({
    queryKey: ['dayClose', branchId, day],
    queryFn: () => api.getDayClose(branchId, { day }),
    refetchInterval: useReportRefetchInterval(),
  });
}

export function useCloseDay(branchId: string) {
  const { api, queryClient } = useDependencies();
  return useMutation({
    mutationFn: (request: CloseDayRequest) => api.closeDay(branchId, request),
    onSuccess: (dayClose) =>
      queryClient.setQueryData(['dayClose', branchId, dayClose.day], dayClose),
  });
}

export function useTransactions(filters: GetTransactionTotalsParams) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['salonTransactions', salonId, filters],
    fetchPage: (cursor) => api.listSalonTransactions(salonId, { ...filters, cursor }),
  });
}

export function useTransactionTotals(filters: GetTransactionTotalsParams) {
  return useReport(['transactionTotals', filters], (api, salonId) =>
    api.getTransactionTotals(salonId, filters),
  );
}

export function useOwnMetrics(range: Required<DateRange>) {
  return useReport(['ownMetrics', range], (api, salonId) => api.getOwnMetrics(salonId, range));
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
