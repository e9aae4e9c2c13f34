import {
  expectedCash,
  stockLevelId,
  type Alert,
  type AlertRule,
  type Collection,
  type CommandType,
  type Payload,
  type ProfitLoss,
  type PushItem,
  type Rows,
  type Shift,
  type StockLevel,
} from '@butcher/domain';
import { testId } from '@butcher/domain/testing';
import { findRow, findRowsBy } from '../db/bookRows';
import type { ApiUser } from './apiUser';
import { openTill, type Till } from './openTill';
import type { TestServer } from './testServer';

type Loose = Record<string, unknown>;

export interface TradingShop extends Till {
  supplierId: string;
  customerId: string;
  /** Runs a command with a new id in the shop's branch, as the owner unless told otherwise. Resolves to the id. */
  book(type: CommandType, payload: Loose, by?: ApiUser, item?: Partial<PushItem>): Promise<string>;
  /** The same, resolving to the refusal's code or to `applied`. */
  attempt(type: CommandType, payload: Loose, by?: ApiUser, item?: Partial<PushItem>): Promise<string>;
  row<C extends Collection>(collection: C, id: string): Promise<Rows[C] | undefined>;
  level(productId: string, branchId?: string): Promise<StockLevel | undefined>;
  openAlerts(rule: AlertRule): Promise<Alert[]>;
  report(): Promise<ProfitLoss>;
  drawerMinor(): Promise<number>;
}

/** An open till with a supplier and a customer, and short ways to work and read its books. */
export async function openTradingShop(server: TestServer): Promise<TradingShop> {
  // Past the window in which one network address gets only so many sign-in codes.
  server.time += 16 * 60_000;
  const till = await openTill(server);
  const { owner, businessId, branchId } = till;
  const { queries } = server.context.database;
  const row: TradingShop['row'] = (collection, id) => findRow(queries, businessId, collection, id);
  const filled = (payload: Loose): Payload<CommandType> & { id: string } =>
    ({ id: testId(), branchId, reason: 'As noted', ...payload }) as Payload<CommandType> & { id: string };
  const book: TradingShop['book'] = async (type, payload, by = owner, item) =>
    (await by.run(type, filled(payload), item)).id;
  return {
    ...till,
    supplierId: await book('supplier.save', { name: 'Hill Farm' }),
    customerId: await book('customer.save', { name: 'Corner Grill' }),
    book,
    row,
    async attempt(type, payload, by = owner, item) {
      const [result] = await by.push(by.item(type, filled(payload), item));
      return result?.status === 'rejected' ? result.error.code : 'applied';
    },
    level: (productId, inBranch = branchId) => row('stockLevels', stockLevelId(inBranch, productId)),
    openAlerts: async (rule) =>
      (await findRowsBy(queries, businessId, 'alerts', 'rule', [rule])).filter(({ status }) => status === 'open'),
    report: async () => (await owner.get<ProfitLoss>('/reports/profit-loss?from=2026-01-01&to=2027-12-31')).body,
    drawerMinor: async () => expectedCash((await row('shifts', till.shift.id)) as Shift),
  };
}
