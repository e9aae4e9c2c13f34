import {
  fields,
  QTY_DECIMALS,
  westernDigits,
  type ImportField,
  type ImportProblem,
  type RowFault,
  type Unit,
} from '@butcher/domain';
import type { z } from 'zod';
import { asWritten, readWrittenNumber, splitNumber, type NumberStyle } from './cellNumbers';
import type { SheetTable } from './findTable';
import type { Cell, SheetRow } from './readSheets';
import { answerNamed, namesTotal, unitNamed } from './vocabulary';

/** Thrown to leave one row out. It is no `Error`, since a file may have thousands and a stack trace would be wasted. */
export class RowProblem {
  constructor(readonly problem: ImportProblem) {}
}

/** What all rows of one file share. */
export interface Reading {
  table: SheetTable;
  style: NumberStyle;
  decimals: number;
  currencyWords: Set<string>;
}

/** What is left of text that some program once read or saved in the wrong encoding: "???", "Ù„Ø­Ù…", "ظ„ط­ظ…", "áÍã". */
const GARBLED =
  /[\uFFFD\p{Cc}]|\?{3}|^[?\s]+$|[ÃØÙ][\u0080-\u00BF\u0152-\u02DC\u2013-\u2122]|([طظ][\u00A1-\u00BF\u0192\u02C6\u2013-\u2030].*){2}|[À-ÿ]{4}|^[À-ÿ ]{3,}$/u;
/** Excel shows a long number as 9.66501E+11, and saves just that to CSV. */
const SHORTENED = /^-?\d([.,]\d+)?e\+\d+$/i;
const NOTHING = /^[-–—]?$/;

/** One row's cells by field. Whatever cannot be read throws a `RowProblem`. */
export class RowReader {
  constructor(
    private readonly row: SheetRow,
    private readonly reading: Reading,
  ) {}

  get number(): number {
    return this.row.number;
  }

  fail(field: ImportField, code: RowFault, firstRow?: number): never {
    throw new RowProblem({ row: this.number, field, code, text: this.raw(field), name: this.raw('name'), firstRow });
  }

  hasColumn(field: ImportField): boolean {
    return this.reading.table.columns[field] !== undefined;
  }

  isNumberCell(field: ImportField): boolean {
    return typeof this.cell(field) === 'number';
  }

  /** Empty for a cell that is blank or holds a dash. */
  raw(field: ImportField): string {
    const cell = this.cell(field);
    const text = typeof cell === 'number' ? asWritten(cell) : cell;
    // Joiners stay, since they are part of Persian words and of emoji.
    const tidy = text
      .replace(/(?![\u200C\u200D])\p{Cf}/gu, '')
      .replace(/\s+/g, ' ')
      .trim()
      .normalize();
    return NOTHING.test(tidy) ? '' : tidy;
  }

  text(field: ImportField, rule: z.ZodString = fields.name): string | undefined {
    const text = this.raw(field);
    if (text === '') return undefined;
    if (GARBLED.test(text)) this.fail(field, 'garbled');
    return rule.safeParse(text).data ?? this.fail(field, 'tooLong');
  }

  /** A phone number or barcode, whose leading zeros count. */
  digits(field: ImportField, rule?: z.ZodString): string | undefined {
    // ="0501" and '0501 are how people keep the zero in a spreadsheet.
    const text = this.text(field, rule)?.replace(/^="(.*)"$|^'/, '$1');
    if (text && SHORTENED.test(text)) this.fail(field, 'shortened');
    return text ? westernDigits(text) : undefined;
  }

  /** Throws unless the row is an entry of the list, and not its total, a ruled line or its headings again. */
  requireEntry(): void {
    const { width, headings, columns } = this.reading.table;
    const name = this.raw('name');
    if (this.row.cells.length > width) this.fail('name', 'extraCells');
    const isRule = /^[-=_*`.#~ ]+$/.test(name);
    const isHeading = name !== '' && name === headings[columns.name ?? -1]?.title;
    if (isRule || isHeading || namesTotal(name || String(this.row.cells.find((cell) => cell !== ''))))
      this.fail('name', 'notAnEntry');
  }

  yesOrNo(field: ImportField): boolean | undefined {
    const text = this.raw(field);
    return text === '' ? undefined : (answerNamed(text) ?? this.fail(field, 'unknownWord')) === 'yes';
  }

  /** The unit written beside a number, as in "12 kg". */
  unitBeside(field: ImportField): Unit | undefined {
    return splitNumber(this.raw(field))?.words.map(unitNamed).find(Boolean);
  }

  money(field: ImportField, rule: z.ZodNumber = fields.money): number | undefined {
    return this.figure(field, this.reading.decimals, rule, this.reading.currencyWords);
  }

  /** A cost that a formula worked out has more decimals than any coin, and is rounded as the sheet shows it. */
  roundedMoney(field: ImportField): number | undefined {
    const cell = this.cell(field);
    if (typeof cell !== 'number' || cell < 0) return this.money(field);
    const minor = Math.round(Number(asWritten(cell * 10 ** this.reading.decimals)));
    return fields.money.safeParse(minor).data ?? this.fail(field, 'tooLarge');
  }

  qty(field: ImportField, unit: Unit, rule: z.ZodNumber): number | undefined {
    return this.figure(field, QTY_DECIMALS[unit], rule, new Set());
  }

  private cell(field: ImportField): Cell {
    return this.row.cells[this.reading.table.columns[field] ?? -1] ?? '';
  }

  private figure(field: ImportField, decimals: number, rule: z.ZodNumber, allowed: Set<string>): number | undefined {
    const text = this.raw(field);
    if (text === '') return undefined;
    const written = splitNumber(text);
    const fits = (word: string): boolean => allowed.has(word) || word === 'per' || !!unitNamed(word);
    if (!written?.words.every(fits)) this.fail(field, SHORTENED.test(text) ? 'shortened' : 'notANumber');

    const { style } = this.reading;
    const read = readWrittenNumber(
      written,
      decimals,
      this.isNumberCell(field) ? { ...style, decimalMark: '.' } : style,
    );
    if (!read.ok) this.fail(field, read.fault === 'tooManyDecimals' && decimals === 0 ? 'wholeNumber' : read.fault);
    return (
      rule.safeParse(read.value).data ??
      this.fail(field, read.value < 0 && rule.minValue === 0 ? 'negative' : 'tooLarge')
    );
  }
}
