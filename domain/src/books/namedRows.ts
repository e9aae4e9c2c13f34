import type { Collection, RowKey } from './collections';
import { RULES, type Command } from './commands';
import type { Rule } from './rule';

/** Every payload uses these names for these things, at any depth. */
const NAMED_BY_FIELD: Record<string, Collection | undefined> = {
  branchId: 'branches',
  toBranchId: 'branches',
  shiftId: 'shifts',
  productId: 'products',
  customerId: 'customers',
  supplierId: 'suppliers',
  saleId: 'sales',
  takesFromId: 'products',
  orderId: 'orders',
  lotId: 'lots',
};

function visitIds(value: object, visit: (field: string, id: string) => void): void {
  for (const field in value) {
    const inner: unknown = value[field as keyof typeof value];
    if (typeof inner === 'object' && inner) visitIds(inner, visit);
    else if (typeof inner === 'string' && field.endsWith('Id')) visit(field, inner);
  }
}

function ownRow({ payload }: Command, collection: Collection | undefined): RowKey | null {
  return collection && 'id' in payload ? [collection, payload.id] : null;
}

/** The row that the command adds, if that is not there yet. */
export function rowMadeBy(command: Command): RowKey | null {
  const { creates, saves }: Rule = RULES[command.type];
  return ownRow(command, creates ?? saves);
}

/** The rows that must be there before the command can be booked. */
export function rowsNamedBy(command: Command): RowKey[] {
  const { changes }: Rule = RULES[command.type];
  const changed = ownRow(command, changes);
  const keys = changed ? [changed] : [];
  visitIds(command.payload, (field, id) => {
    const collection = NAMED_BY_FIELD[field];
    if (collection) keys.push([collection, id]);
  });
  return keys;
}

/** Also its own id, and those that may be of any collection, such as what a reversal undoes. */
export function idsNamedBy({ payload }: Command): string[] {
  const ids = 'id' in payload ? [payload.id] : [];
  visitIds(payload, (_field, id) => ids.push(id));
  return ids;
}

/** A void or a changed payment names only its sale. */
export function shiftOf(
  command: Command,
  saleWith: (id: string) => { shiftId: string } | undefined,
): string | undefined {
  const keys = [rowMadeBy(command), ...rowsNamedBy(command)];
  const [shiftId, saleId] = ['shifts', 'sales'].map((wanted) => keys.find((key) => key?.[0] === wanted)?.[1]);
  return shiftId ?? (saleId && saleWith(saleId)?.shiftId);
}
