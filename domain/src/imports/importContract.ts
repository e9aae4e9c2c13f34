import { z } from 'zod';
import { fields } from '../books/fields';
import type { Party, Product } from '../models';
import type { NumberFault } from '../money/typedNumber';

export const IMPORT_KINDS = ['products', 'customers', 'suppliers'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_LIMITS = { rows: 20_000, columns: 250, fileMb: 10, unpackedMb: 40 } as const;

export const PRODUCT_FIELDS = [
  'name',
  'price',
  'unit',
  'byWeight',
  'category',
  'stock',
  'cost',
  'lowStock',
  'barcode',
  'plu',
  'stocked',
  'option1',
  'option2',
  'option3',
] as const;
export const PARTY_FIELDS = ['name', 'phone', 'balance'] as const;
/** They only mean something in a Loyverse export, so nobody is asked to pick them. */
const LOYVERSE_FIELDS = ['handle', 'defaultPrice', 'component'] as const;

const IMPORT_FIELDS = [...PRODUCT_FIELDS, ...PARTY_FIELDS, ...LOYVERSE_FIELDS] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Each field's column, from 0. */
export type ImportColumns = Partial<Record<ImportField, number>>;

export function fieldsOfImport(kind: ImportKind): readonly ImportField[] {
  return kind === 'products' ? [...PRODUCT_FIELDS, ...LOYVERSE_FIELDS] : PARTY_FIELDS;
}

export function missingColumns(kind: ImportKind, columns: ImportColumns): ImportField[] {
  const needed: ImportField[] = kind === 'products' ? ['name', 'price'] : ['name'];
  return needed.filter((field) => columns[field] === undefined);
}

/** What is sent beside the file. All but `kind` are the owner's answers to a preview. */
export const importChoicesSchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  /** Where opening stock goes. */
  branchId: fields.id.optional(),
  columns: z
    .partialRecord(
      z.enum(IMPORT_FIELDS),
      z
        .int()
        .min(0)
        .max(IMPORT_LIMITS.columns - 1),
    )
    .optional(),
  sheet: fields.name.optional(),
  store: fields.name.optional(),
  /** Settles numbers such as 1,250. */
  decimalMark: z.enum(['.', ',']).optional(),
});
export type ImportChoices = z.output<typeof importChoicesSchema>;

/** Why a whole file is refused. */
export type FileFault =
  'unreadable' | 'emptyFile' | 'openQuote' | 'fileTooLarge' | 'tooManyRows' | 'tooManyColumns' | 'unpacksTooLarge';

/** Why a row is left out. */
export type RowFault =
  | NumberFault
  | 'negative'
  | 'wholeNumber'
  | 'tooLong'
  | 'garbled'
  | 'shortened'
  | 'unknownWord'
  | 'otherUnit'
  | 'unitInUse'
  | 'variablePrice'
  | 'component'
  | 'repeated'
  | 'namesakes'
  | 'notAnEntry'
  | 'extraCells'
  | 'noColumn'
  | 'refused';

export interface ImportProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  field: ImportField;
  code: RowFault;
  /** What the cell holds. */
  text?: string;
  name?: string;
  /** Of a repeated row, the one that it repeats. */
  firstRow?: number;
}

/** Something about a row that is imported all the same. */
export type ImportNote =
  | 'negativeStock'
  | 'alreadyStocked'
  | 'notStocked'
  | 'noCost'
  | 'barcodeLeftOut'
  | 'pluLeftOut'
  | 'archived'
  | 'accountInUse'
  | 'openingClosed'
  | 'phoneAsNumber';

export type ImportAction = 'add' | 'change' | 'same';

/** A value that is left out stays as it is. */
type Planned<Values> = Values & {
  row: number;
  id: string;
  name: string;
  action: ImportAction;
  /** The present value of each field that will change. */
  before: Partial<Values>;
  notes: ImportNote[];
};

export type ImportedProductValues = Pick<Product, 'unit' | 'priceMinor'> &
  Partial<Pick<Product, 'category' | 'barcode' | 'plu' | 'lowStockQty' | 'stocked'>>;
export type ImportedPartyValues = Partial<Pick<Party, 'phone' | 'openingBalanceMinor'>>;

/** `costMinor` is per kilogram or piece. */
export type ImportedProduct = Planned<ImportedProductValues> & { openingQty?: number; costMinor?: number };
export type ImportedParty = Planned<ImportedPartyValues>;
export type ImportedRow = ImportedProduct | ImportedParty;

export interface ImportPreview {
  columns: ImportColumns;
  rows: ImportedRow[];
  problems: ImportProblem[];
  /** Each column's heading and first value, to pick it by. */
  headings: { title: string; sample: string }[];
  sheets: string[];
  sheet: string;
  /** The stores of a Loyverse export, and the one whose prices and stock are read. */
  stores: string[];
  store?: string;
}

export interface ImportResult {
  added: number;
  changed: number;
  problems: ImportProblem[];
}
