import { addFigures, vatIn } from '@butcher/domain';
import type { PostedRecord, PostingCollection } from './periodBooks';
import { posted, type Sheet, type SheetMaker } from './sheetParts';
import type { Cell } from './spreadsheetThread';
import type { Word } from './workbookWords';

/** One box of a VAT return. */
interface Box {
  kind: Word;
  vatPct?: number;
  netMinor: number;
  vatMinor: number;
}

const BILLS: Partial<Record<PostingCollection, Word>> = {
  purchases: 'purchases',
  lots: 'purchases',
  batches: 'batches',
  expenses: 'expenses',
};

function boxesOf({ collection, row, postings }: PostedRecord): Box[] {
  if ('voidReason' in row && row.voidReason) return [];
  if (collection === 'sales')
    return row.lines.map(({ amountMinor, vatPct = 0 }) => {
      const vatMinor = vatIn(amountMinor, vatPct);
      return { kind: 'sales', vatPct, netMinor: amountMinor - vatMinor, vatMinor };
    });
  if (collection === 'returns')
    return row.lines.map(({ refundMinor, vatMinor = 0 }) => ({
      kind: 'returns',
      netMinor: vatMinor - refundMinor,
      vatMinor: 0 - vatMinor,
    }));
  const kind = BILLS[collection];
  const vatMinor = posted(postings, 'vatPaid');
  if (!kind || !vatMinor) return [];
  return [{ kind, netMinor: 0 - posted(postings, 'suppliers', 'opening', 'cash') - vatMinor, vatMinor }];
}

/** Sales by rate, returns, and the bills that carried VAT, each above the total that it goes into. */
export function vatSheet(maker: SheetMaker): Sheet {
  const list = maker.list<Box>('vat', [
    ['kind', 'name', ({ kind }) => maker.say(kind)],
    ['vatRate', 'percent', ({ vatPct }) => vatPct],
    ['withoutVat', 'money', ({ netMinor }) => netMinor],
    ['vat', 'money', ({ vatMinor }) => vatMinor],
  ]);
  const sums = new Map<string, Box>();
  const summed = (...kinds: Word[]): Box[] =>
    kinds.flatMap((kind) =>
      [...sums.values()].filter((box) => box.kind === kind).sort((a, b) => (b.vatPct ?? 0) - (a.vatPct ?? 0)),
    );
  const total = (kind: Word, minor: number): Cell[] => [
    { value: maker.say(kind), fontWeight: 'bold' },
    null,
    null,
    { value: maker.money(minor), format: maker.formats.money, fontWeight: 'bold' },
  ];
  const { vatCollectedMinor, vatPaidMinor, vatDueMinor } = maker.report;
  return {
    ...list,
    rowsOf(record) {
      for (const box of boxesOf(record)) {
        const key = `${box.kind} ${box.vatPct}`;
        const sum = sums.get(key);
        sums.set(key, sum ? addFigures(sum, { netMinor: box.netMinor, vatMinor: box.vatMinor }) : box);
      }
      return [];
    },
    lastRows: () => [
      ...list.rows(summed('sales', 'returns')),
      total('vatCollected', vatCollectedMinor),
      ...list.rows(summed('purchases', 'batches', 'expenses')),
      total('vatPaid', vatPaidMinor),
      total('vatDue', vatDueMinor),
    ],
  };
}
