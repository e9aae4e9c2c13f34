import type { Rows } from '../books/collections';
import type { CustomerEntry, Lot, SupplierEntry } from '../models';
import { sumBy } from '../money/arithmetic';

/** What a line of an account was for, as far as its record is known. */
export interface EntryDetail {
  saleNumber?: number;
  goods?: { productId: string; qty: number }[];
  animals?: Pick<Lot, 'animalType' | 'headCount'>;
}

export type AccountLine = (SupplierEntry | CustomerEntry) & EntryDetail & { balanceMinor: number };

export interface Statement {
  from: string;
  to: string;
  openingMinor: number;
  /** Oldest first, each with the balance after it. */
  lines: AccountLine[];
  closingMinor: number;
}

export const ACCOUNT_RECORDS = ['sales', 'purchases', 'batches', 'lots'] as const;

export function detailOf(record: Rows[(typeof ACCOUNT_RECORDS)[number]] | undefined): EntryDetail {
  if (!record) return {};
  if ('animalType' in record) return { animals: { animalType: record.animalType, headCount: record.headCount } };
  const goods = record.lines.map(({ productId, qty }) => ({ productId, qty }));
  return 'number' in record ? { saleNumber: record.number, goods } : { goods };
}

/** `entries` are all of the period's. It is reckoned back from the closing balance, so it always ends there. */
export function statementOf(
  period: { from: string; to: string },
  closingMinor: number,
  entries: (SupplierEntry | CustomerEntry)[],
  detailFor: (refId: string) => EntryDetail,
): Statement {
  const openingMinor = closingMinor - sumBy(entries, (entry) => entry.changeMinor);
  const placeOf = ({ day, createdAt, kind }: SupplierEntry | CustomerEntry): string =>
    `${day} ${kind === 'opening' ? 0 : 1} ${createdAt} ${kind === 'reversal' ? 1 : 0}`;
  let balanceMinor = openingMinor;
  const lines = [...entries]
    .sort((a, b) => Number(placeOf(a) > placeOf(b)) - Number(placeOf(a) < placeOf(b)))
    .map((entry) => ({
      ...entry,
      ...(entry.refId && detailFor(entry.refId)),
      balanceMinor: (balanceMinor += entry.changeMinor),
    }));
  return { ...period, openingMinor, lines, closingMinor };
}
