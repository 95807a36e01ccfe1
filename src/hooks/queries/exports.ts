import type { AxiosRequestConfig } from 'axios';

import type { ExportTransactionsParams } from '../../api/generated';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { XLSX_MEDIA_TYPE } from '../../types/files';
import type { DateRange } from '../../utils/dateRanges';
import { useAction } from '../common/useAction';

/** Calls the generated function of a spreadsheet route with `options`. */
export type ExportRequest = (options: AxiosRequestConfig) => Promise<unknown>;

interface ExportedFile {
  name: string;
  content: Uint8Array<ArrayBuffer>;
}

const XLSX_REQUEST_OPTIONS: AxiosRequestConfig = {
  headers: { Accept: XLSX_MEDIA_TYPE },
  responseType: 'arraybuffer',
  transformResponse: (body: ArrayBuffer, headers, status = 200) => {
    if (status >= 400) return JSON.parse(new TextDecoder().decode(body));
    const name = String(headers['content-disposition']).replace('attachment; filename=', '');
    return { name, content: new Uint8Array(body) } satisfies ExportedFile;
  },
};

export function useExportRequests() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return {
    members: (): ExportRequest => (options) => api.exportMembers(salonId, options),
    transactions:
      (filters: ExportTransactionsParams): ExportRequest =>
      (options) =>
        api.exportTransactions(salonId, filters, options),
    orderLines:
      (filters: ExportTransactionsParams): ExportRequest =>
      (options) =>
        api.exportOrderLines(salonId, filters, options),
    settlementStatement:
      (range: DateRange): ExportRequest =>
      (options) =>
        api.exportSettlementStatement(salonId, range, options),
    dayClose:
      (branchId: string, day: string): ExportRequest =>
      (options) =>
        api.exportDayClose(branchId, { day }, options),
  };
}

/** Downloads an XLSX file and opens the share sheet with it, under the server's file name. */
export function useShareExport() {
  const { fileSharer } = useDependencies();
  return useAction(async (requestExport: ExportRequest) => {
    const { name, content } = (await requestExport(XLSX_REQUEST_OPTIONS)) as ExportedFile;
    await fileSharer.shareXlsx(name, content);
  });
}
