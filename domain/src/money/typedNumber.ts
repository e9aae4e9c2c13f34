export type NumberFault = 'empty' | 'notANumber' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge';
export type TypedNumber = { ok: true; value: number } | { ok: false; fault: NumberFault };

/** Arabic-Indic and Persian digits both sit at multiples of 16 in Unicode. */
export function westernDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

const PLAIN = /^(-?)(\d*|\d{1,3}(?:٬\d{3})+)(?:\.(\d*))?$/;

/** Reads what a person typed as a whole number of minor units or grams, given the decimals that the unit has. */
export function readTypedNumber(typed: string, decimals: number): TypedNumber {
  const text = westernDigits(typed)
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace('−', '-');
  if (text === '') return { ok: false, fault: 'empty' };
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(text)) return { ok: false, fault: 'ambiguous' };

  const commasGroup = /,.*[,.]/.test(text);
  const match = PLAIN.exec(text.replace(/,/g, commasGroup ? '٬' : '.'));
  if (!match || !/\d/.test(text)) return { ok: false, fault: 'notANumber' };

  const [, sign, whole = '', fraction = ''] = match;
  if (/[1-9]/.test(fraction.slice(decimals))) return { ok: false, fault: 'tooManyDecimals' };
  const value = Number(whole.replace(/٬/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (!Number.isSafeInteger(value)) return { ok: false, fault: 'tooLarge' };
  return { ok: true, value: sign ? 0 - value : value };
}

/** The inverse of `readTypedNumber`: no grouping, every decimal shown. */
export function decimalText(value: number, decimals: number): string {
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return `${value < 0 ? '-' : ''}${digits.slice(0, point)}${decimals > 0 ? '.' : ''}${digits.slice(point)}`;
}
