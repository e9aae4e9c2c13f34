import { currencyDecimals, decimalText, QTY_DECIMALS, wallClock, type Business, type Unit } from '@butcher/domain';
import { currentLanguage, t } from '@/locales';
import { currencySign } from './currencySign';

/** Keeps a number's sign and parts in order inside Arabic text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Lets a name run its own way inside a sentence of the other language. */
export function isolate(text: string): string {
  return `\u2068${text}\u2069`;
}

/** Names in a row. The mark in front keeps the commas where the reader's language has them, whatever the names' own. */
export function listOf(names: string[]): string {
  return (currentLanguage() === 'ar' ? '\u200f' : '\u200e') + names.map(isolate).join(t('sales.separator'));
}

function grouped(text: string): string {
  const shown = text.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  return shown.startsWith('-') ? leftToRight(shown.replace('-', '−')) : shown;
}

/** A change, with its plus as well as its minus. */
export function signed(change: number, format: (value: number) => string): string {
  const text = format(change);
  return change > 0 ? text.replace(/[\d,.]+/, (digits) => leftToRight(`+${digits}`)) : text;
}

/** A quantity as it would be typed: kilograms or pieces, without trailing zeros. */
export function qtyText(qty: number, unit: Unit): string {
  return decimalText(qty, QTY_DECIMALS[unit])
    .replace(/(\.\d*?)0+$/, '$1')
    .replace(/\.$/, '');
}

/** How one business's figures are shown. Digits are Western in both languages, as on the shop's scale. */
export class Formats {
  private readonly currencyCode: string;
  readonly decimals: number;
  private readonly timeZone: string;

  constructor({ currency, timeZone }: Pick<Business, 'currency' | 'timeZone'>) {
    this.currencyCode = currency;
    this.decimals = currencyDecimals(currency);
    this.timeZone = timeZone;
  }

  get currency(): string {
    return currencySign(this.currencyCode);
  }

  /** Without the currency, for rows and tables. */
  amount = (minor: number): string => grouped(decimalText(minor, this.decimals));
  money = (minor: number): string => t('units.money', { amount: this.amount(minor), currency: this.currency });
  /** An amount as it would be typed. */
  amountText = (minor: number): string => decimalText(minor, this.decimals);
  price = (minor: number, unit: Unit): string => t(`units.per.${unit}`, { amount: this.amount(minor) });
  weight = (grams: number): string => t('units.weight', { amount: grouped(qtyText(grams, 'kg')) });
  qty = (qty: number, unit: Unit): string =>
    unit === 'kg' ? this.weight(qty) : t('units.pieces', { count: Math.abs(qty), amount: grouped(String(qty)) });
  /** For a tile: one decimal under 10 kg, and none from there on. */
  roughQty = (qty: number, unit: Unit): string => {
    if (unit === 'piece') return grouped(String(qty));
    const stepG = Math.abs(qty) < 1000 ? 1 : Math.abs(qty) < 10_000 ? 100 : 1000;
    return this.weight(Math.trunc(qty / stepG) * stepG);
  };

  percent = (pct: number): string => leftToRight(`${grouped(String(pct))}%`);

  day = (day: string): string => {
    const [year, month, date] = day.split('-').map(Number);
    return `${date} ${t('units.months').split(',')[(month ?? 1) - 1]} ${year}`;
  };

  time = (at: string): string => {
    const { hour, minute } = wallClock(at, this.timeZone);
    return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
  };

  dateTime = (at: string): string =>
    t('units.dateTime', { day: this.day(wallClock(at, this.timeZone).date), time: this.time(at) });
}
