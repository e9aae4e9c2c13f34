import { searchKey, type ImportAction, type ImportKind } from '@butcher/domain';
import { v5 as uuidv5 } from 'uuid';

const IMPORT_NAMESPACE = '6f1b0c2e-5d53-4c0a-9a57-3e8a41d7b9f4';

export const nameKey = (name: string): string => searchKey(name).replace(/\s+/g, ' ');

/** The same for every import, so that two at once make one record, and a record that was renamed is still found. */
export function importedId(businessId: string, kind: ImportKind, key: string): string {
  return uuidv5(`${businessId} ${kind} ${key}`, IMPORT_NAMESPACE);
}

/** The present value of each field to which the file gives another. */
export function replacedValues<Values extends object>(present: Values | undefined, given: Values): Partial<Values> {
  if (!present) return {};
  const changing = (Object.keys(given) as (keyof Values)[]).filter(
    (field) => given[field] !== undefined && given[field] !== present[field],
  );
  return Object.fromEntries(changing.map((field) => [field, present[field]])) as Partial<Values>;
}

export function actionFor(present: object | undefined, changes: boolean): ImportAction {
  if (!present) return 'add';
  return changes ? 'change' : 'same';
}
