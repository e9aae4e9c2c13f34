import { ALERT_RULES, ANIMAL_TYPES, fields, type Collection } from '@butcher/domain';
import { z } from 'zod';

export interface History {
  collection: Collection;
  /** Query parameters, each of which must equal the column of its name. */
  filters?: Record<string, z.ZodType<string>>;
  /** The column that makes a row a cashier's own, if not `createdBy`. */
  ownBy?: 'cashierId';
}

const { id } = fields;
const saleCodeSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[0-9a-f]{8}$/, 'A sale code has 8 characters, 0-9 and A-F');

/** Each is a list at its path, and a single row at `<path>/{id}`. */
export const HISTORIES: Record<string, History> = {
  '/sales': {
    collection: 'sales',
    filters: { shiftId: id, code: saleCodeSchema, number: z.string().regex(/^\d{1,15}$/) },
  },
  '/returns': { collection: 'returns', filters: { shiftId: id, saleId: id } },
  '/shifts': {
    collection: 'shifts',
    filters: { cashierId: id, status: z.enum(['open', 'closed']) },
    ownBy: 'cashierId',
  },
  '/drawer-moves': { collection: 'drawerMoves', filters: { shiftId: id }, ownBy: 'cashierId' },
  '/expenses': { collection: 'expenses', filters: { shiftId: id } },
  '/batches': {
    collection: 'batches',
    filters: { supplierId: id, lotId: id, animalType: z.enum(ANIMAL_TYPES), status: z.enum(['completed', 'voided']) },
  },
  '/conversions': { collection: 'conversions' },
  '/purchases': { collection: 'purchases', filters: { supplierId: id } },
  '/adjustments': {
    collection: 'adjustments',
    filters: { productId: id, kind: z.enum(['waste', 'count', 'transfer']) },
  },
  '/lots': { collection: 'lots' },
  '/takes': { collection: 'takes' },
  '/van-loads': { collection: 'vanLoads' },
  '/orders': { collection: 'orders', filters: { customerId: id, status: z.enum(['open', 'collected', 'cancelled']) } },
  '/deposits': { collection: 'deposits', filters: { orderId: id, shiftId: id } },
  '/movements': { collection: 'movements', filters: { productId: id } },
  '/alerts': {
    collection: 'alerts',
    filters: { status: z.enum(['open', 'reviewed', 'dismissed']), rule: z.enum(ALERT_RULES) },
  },
};
