import { readTypedNumber, westernDigits, type TypedNumber } from '@butcher/domain';
import type { Cell } from './readSheets';
import { wordsOf } from './vocabulary';

type Mark = '.' | ',';

/** How one file writes its numbers. */
export interface NumberStyle {
  /** The decimal marks of those of its numbers that can only be read one way. */
  seenMarks: Set<Mark>;
  /** The owner's answer for the others. */
  decimalMark?: Mark;
}

/** A cell such as "82.50 SAR / kg", taken apart. */
export interface WrittenNumber {
  negative: boolean;
  /** With their points and commas. */
  digits: string;
  words: string[];
}

const WRITTEN = /^([^\d]*?)((?:(?<!\p{L})[.,٫])?\d(?:[\d.,٫٬'’ ]*\d)?)([^\d]*)$/u;
const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** All that a spreadsheet keeps of a number. Beyond it is the noise of binary fractions. */
const SIGNIFICANT_DIGITS = 15;

export function asWritten(number: number): string {
  return String(Number(number.toPrecision(SIGNIFICANT_DIGITS)));
}

export function splitNumber(text: string): WrittenNumber | undefined {
  const plain = westernDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s/g, ' ')
    .replace(/،/g, ',');
  const [, before = '', digits, after = ''] = WRITTEN.exec(plain) ?? [];
  // "~40" and "40?" are not amounts that anyone is sure of.
  if (!digits || /[^\p{L}\p{M}\p{Sc} ./()'+−–-]/u.test(before + after)) return undefined;
  // "500/-" only says that there are no coins.
  const negative =
    /[-−–]/.test(before + after.replace(/\/ ?[-−–]/, '')) || (before.includes('(') && after.includes(')'));
  return { negative, digits, words: wordsOf(`${before} ${after}`) };
}

/** The decimal mark of digits that can only be read one way. */
function evidentMark(digits: string): Mark | undefined {
  const last = /([.,])\d+$/.exec(digits)?.[1] as Mark | undefined;
  if (!last || TWO_WAYS.test(digits)) return undefined;
  const groupsThousands = digits.indexOf(last) !== digits.lastIndexOf(last);
  return groupsThousands === (last === '.') ? ',' : '.';
}

export function marksSeenIn(cells: (Cell | undefined)[]): Mark[] {
  return cells.flatMap((cell) => (typeof cell === 'string' && evidentMark(splitNumber(cell)?.digits ?? '')) || []);
}

/** For 1,250 and 1.250. It is a point where nothing speaks for a comma, and otherwise the owner must say. */
function markOfTwoWays(digits: string, decimals: number, { seenMarks, decimalMark }: NumberStyle): Mark | undefined {
  const isClear = digits.includes(',') ? decimals < 3 : decimals === 3 || seenMarks.has('.');
  return isClear && !seenMarks.has(',') ? '.' : decimalMark;
}

/** As a whole number of minor units, grams or pieces. */
export function readWrittenNumber(
  { negative, digits }: WrittenNumber,
  decimals: number,
  style: NumberStyle,
): TypedNumber {
  const mark = TWO_WAYS.test(digits) ? markOfTwoWays(digits, decimals, style) : (evidentMark(digits) ?? '.');
  if (!mark) return { ok: false, fault: 'ambiguous' };
  const grouped = digits.replace(/[.,'’ ]/g, (sign) => (sign === mark ? '٫' : '٬'));
  return readTypedNumber(negative ? `-${grouped}` : grouped, decimals);
}
