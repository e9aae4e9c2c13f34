import type { ListPage, Rows } from '@butcher/domain';
import { request } from '../core/http';

export const HISTORY_PATHS = {
  sales: '/sales',
  returns: '/returns',
  shifts: '/shifts',
  drawerMoves: '/drawer-moves',
  expenses: '/expenses',
  batches: '/batches',
  conversions: '/conversions',
  purchases: '/purchases',
  adjustments: '/adjustments',
  takes: '/takes',
  vanLoads: '/van-loads',
  lots: '/lots',
  orders: '/orders',
  deposits: '/deposits',
  alerts: '/alerts',
} as const;
export type HistoryCollection = keyof typeof HISTORY_PATHS;

export type Filters = Record<string, string | number | undefined>;

export function fetchPage<Row>(path: string, params: Filters): Promise<ListPage<Row>> {
  return request({ url: path, params });
}

export function fetchRecord<C extends HistoryCollection>(collection: C, id: string): Promise<Rows[C]> {
  return request({ url: `${HISTORY_PATHS[collection]}/${encodeURIComponent(id)}` });
}
