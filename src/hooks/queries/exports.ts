import { useMutation } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';

import type { ExportTransactionsParams } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import type { DateRange } from '../../utils/dateRanges';

export type CsvRequest = (options: AxiosRequestConfig) => Promise<unknown>;

export interface CsvExport {
  /** Includes the ".csv" extension. */
  fileName: string;
  requestCsv: CsvRequest;
}

const CSV_REQUEST_OPTIONS: AxiosRequestConfig = {
  // Decoding the body as text would drop the byte order mark that spreadsheets need.
  responseType: 'arraybuffer',
  transformResponse: (body, _headers, status = 200) =>
    status < 400 ? body : JSON.parse(new TextDecoder().decode(body)),
  timeout: 60_000,
};

export function useExportRequests() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return {
    members: (): CsvRequest => (options) => api.exportMembers(salonId, options),
    transactions:
      (filters: ExportTransactionsParams): CsvRequest =>
      (options) =>
        api.exportTransactions(salonId, filters, options),
    settlementStatement:
      (range: DateRange): CsvRequest =>
      (options) =>
        api.exportSettlementStatement(salonId, range, options),
    dayClose:
      (branchId: string, day: string): CsvRequest =>
      (options) =>
        api.exportDayClose(branchId, { day }, options),
  };
}

export function useShareCsv() {
  const { fileSharer } = useDependencies();
  return useMutation({
    mutationFn: async ({ fileName, requestCsv }: CsvExport) => {
      const body = (await requestCsv(CSV_REQUEST_OPTIONS)) as ArrayBuffer;
      await fileSharer.shareCsv(fileName, new Uint8Array(body));
    },
    meta: { showsErrorToast: true },
  });
}
