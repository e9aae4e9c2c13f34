import type { CashierFigures, ProfitLoss, ReportScope, SupplierYield } from '@butcher/domain';
import type { DatedReport } from '@/utils/reportWording';
import { request } from '../core/http';
import { shopTime, syncNow } from '../core/openBooks';
import { shareBytes } from '../device/serverFiles';
import { fetchPage, type Filters } from './history';

/** axios leaves a null branch out of the query, which asks for all of them. */
export async function fetchReport(scope: ReportScope): Promise<DatedReport> {
  return { report: await request<ProfitLoss>({ url: '/reports/profit-loss', params: scope }), madeAt: shopTime() };
}

export async function fetchCashierFigures(params: Filters): Promise<CashierFigures[]> {
  return (await request<{ cashiers: CashierFigures[] }>({ url: '/reports/cashiers', params })).cashiers;
}

export async function fetchSupplierYields(filters: Filters): Promise<SupplierYield[]> {
  return (await fetchPage<SupplierYield>('/reports/supplier-yields', filters)).data;
}

const EXPORTS = {
  workbook: { ending: 'xlsx', mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet' },
  journal: { ending: 'journal', mimeType: 'text/plain' },
};

export type ExportKind = keyof typeof EXPORTS;

/** It may have to wait for a backup, and then travel over a slow line. */
const EXPORT_TIMEOUT_MS = 15 * 60_000;

export async function shareExport(
  kind: ExportKind,
  scope: ReportScope,
  name: string,
  onDownloaded: (fraction: number) => void,
): Promise<void> {
  // Whatever waits on this phone belongs in the file.
  await syncNow();
  const bytes = await request<ArrayBuffer>({
    url: `/exports/${kind}`,
    params: scope,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
    onDownloadProgress: ({ progress = 0 }) => onDownloaded(Math.min(progress, 1)),
    // A refusal is JSON all the same.
    transformResponse: (body: ArrayBuffer, _headers, status = 0): unknown =>
      status < 300 ? body : JSON.parse(new TextDecoder().decode(body)),
  });
  const { ending, mimeType } = EXPORTS[kind];
  await shareBytes(bytes, `${name}.${ending}`, mimeType);
}

export async function fetchExportProgress(): Promise<number | null> {
  return (await request<{ fraction: number | null }>({ url: '/exports/progress' })).fraction;
}
