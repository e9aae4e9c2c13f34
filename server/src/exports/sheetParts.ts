import {
  currencyDecimals,
  QTY_DECIMALS,
  sumBy,
  vatLines,
  wallClock,
  type Account,
  type AnimalType,
  type Posting,
  type ProfitLoss,
  type Unit,
} from '@butcher/domain';
import type { Language } from '../mail/letters';
import type { PartyKind } from '../reports/readWorth';
import type { Directory, PostedRecord } from './periodBooks';
import { spreadsheetDate, type Cell, type SheetLayout } from './spreadsheetThread';
import { say, type Word } from './workbookWords';

type ColumnKind = 'name' | 'text' | 'money' | 'qty' | 'count' | 'percent' | 'day' | 'time';

const WIDTHS: Record<ColumnKind, number> = {
  name: 26,
  text: 16,
  money: 15,
  qty: 13,
  count: 11,
  percent: 11,
  day: 12,
  time: 17,
};

/** Money is given in minor units, and a day or a time as the books hold it. */
export type Column<Item> = [
  heading: Word,
  kind: ColumnKind,
  valueOf: (item: Item) => string | number | null | undefined,
];

/** A sheet, and the rows that it takes: those that it starts with, those of each record, and those after the last. */
export interface Sheet {
  layout: SheetLayout;
  firstRows: Cell[][];
  rowsOf?(record: PostedRecord): Cell[][];
  lastRows?(): Cell[][];
}

/** A table that turns items into rows. */
interface List<Item> extends Sheet {
  rows(items: Item[]): Cell[][];
}

/** What the postings add to these accounts. */
export function posted(postings: Posting[], ...accounts: Account[]): number {
  return sumBy(postings, ({ account, amountMinor }) => (accounts.includes(account) ? amountMinor : 0));
}

/** What every sheet of one workbook is made with. */
export class SheetMaker {
  readonly formats: Partial<Record<ColumnKind, string>>;
  readonly showsVat: boolean;
  private readonly coinsInUnit: number;

  constructor(
    readonly directory: Directory,
    readonly report: ProfitLoss,
    readonly language: Language,
  ) {
    const decimals = currencyDecimals(directory.business.currency);
    this.coinsInUnit = 10 ** decimals;
    this.showsVat = vatLines(report, directory.settings).length > 0;
    const money = decimals ? `#,##0.${'0'.repeat(decimals)}` : '#,##0';
    this.formats = { money, day: 'yyyy-mm-dd', time: 'yyyy-mm-dd hh:mm' };
  }

  readonly say = (word: Word): string => say(word, this.language);

  readonly money = (minor: number): number => minor / this.coinsInUnit;

  readonly nameIn = (kind: 'branches' | 'members' | PartyKind, id: string | null): string | undefined =>
    id ? this.directory[kind].get(id)?.name : undefined;

  readonly productName = (productId: string): string => {
    const { name = '', isLot } = this.directory.products.get(productId) ?? {};
    return isLot ? `${this.say('animals')}: ${this.say(name as AnimalType)}` : name;
  };

  readonly unitOf = (productId: string): Unit => this.directory.products.get(productId)?.unit ?? 'piece';

  /** In kilograms or pieces. */
  readonly quantity = (productId: string, qty: number): number => qty / 10 ** QTY_DECIMALS[this.unitOf(productId)];

  /** The columns that say when and where, with which most lists start. */
  placeColumns<Item>(placeOf: (item: Item) => { day: string; branchId?: string | null }): Column<Item>[] {
    return [
      ['day', 'day', (item) => placeOf(item).day],
      ['branch', 'text', (item) => this.nameIn('branches', placeOf(item).branchId ?? null)],
    ];
  }

  goodsColumns<Item>(goodsOf: (item: Item) => { productId: string; qty: number }): Column<Item>[] {
    return [
      ['product', 'name', (item) => this.productName(goodsOf(item).productId)],
      ['quantity', 'qty', (item) => this.quantity(goodsOf(item).productId, goodsOf(item).qty)],
      ['unit', 'text', (item) => this.say(this.unitOf(goodsOf(item).productId))],
    ];
  }

  ifVat<Item>(...columns: Column<Item>[]): Column<Item>[] {
    return this.showsVat ? columns : [];
  }

  layout(name: Word, columns: SheetLayout['columns'], isList: boolean): SheetLayout {
    return { sheet: this.say(name), columns, isList, rightToLeft: this.language === 'ar' };
  }

  list<Item>(name: Word, columns: Column<Item>[], items: Item[] = []): List<Item> {
    const rows = (listed: Item[]): Cell[][] =>
      listed.map((item) => columns.map(([, kind, valueOf]) => this.cell(kind, valueOf(item))));
    const shapes = columns.map(([heading, kind]) => ({
      width: Math.max(WIDTHS[kind], this.say(heading).length + 3),
      format: this.formats[kind],
    }));
    const headings = columns.map(([heading, kind]) =>
      headingCell(this.say(heading), kind !== 'name' && kind !== 'text'),
    );
    return { layout: this.layout(name, shapes, true), firstRows: [headings, ...rows(items)], rows };
  }

  /** A list that takes its items from the period's records as they are read. */
  recordList<Item>(name: Word, itemsOf: (record: PostedRecord) => Item[], columns: Column<Item>[]): Sheet {
    const list = this.list(name, columns);
    return { ...list, rowsOf: (record) => list.rows(itemsOf(record)) };
  }

  private cell(kind: ColumnKind, value: string | number | null | undefined): Cell {
    if (value === null || value === undefined || value === '') return null;
    if (kind === 'money') return this.money(Number(value));
    if (kind === 'day') return spreadsheetDate(Date.parse(String(value)));
    if (kind !== 'time') return value;
    // A spreadsheet's times have no zone, so they are written as the shop's clock showed them.
    const { date, hour, minute } = wallClock(String(value), this.directory.business.timeZone);
    return spreadsheetDate(Date.parse(date) + (hour * 60 + minute) * 60_000);
  }
}

/** Figures stand at the right of their column in both directions, and so does their heading. */
export function headingCell(value: string, overFigures: boolean): Cell {
  return { value, fontWeight: 'bold', backgroundColor: '#E6F2F6', ...(overFigures && { align: 'right' }) };
}
