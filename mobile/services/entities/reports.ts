import type { CashierFigures, ProfitLoss, ReportScope, SupplierYield } from '@butcher/domain';
import { request } from '../core/http';
import { shopTime } from '../core/openBooks';
import { fetchPage, type Filters } from './history';

export interface DatedReport {
  report: ProfitLoss;
  madeAt: string;
}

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
