import type { CashierFigures } from '@butcher/domain';
import { request } from '../core/http';
import type { Filters } from './history';

export async function fetchCashierFigures(params: Filters): Promise<CashierFigures[]> {
  return (await request<{ cashiers: CashierFigures[] }>({ url: '/reports/cashiers', params })).cashiers;
}
