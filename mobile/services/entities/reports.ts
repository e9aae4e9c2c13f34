import type { ProfitLoss, ReportScope } from '@butcher/domain';
import { request } from '../core/http';
import { shopTime } from '../core/openBooks';

export interface DatedReport {
  report: ProfitLoss;
  madeAt: string;
}

/** axios leaves a null branch out of the query, which asks for all of them. */
export async function fetchReport(scope: ReportScope): Promise<DatedReport> {
  return { report: await request<ProfitLoss>({ url: '/reports/profit-loss', params: scope }), madeAt: shopTime() };
}
