import type { Facts, Product } from '@butcher/domain';
import { hasText, t, tKey } from '@/locales';
import { isolate, type Formats } from './format';

/** Turns a refusal's or an alert's figures into text, each by the unit that its name ends in. */
export function wordFacts(facts: Facts, formats: Formats, product?: Product): Record<string, string> {
  const word = (name: string, value: Facts[string]): string => {
    if (name.endsWith('Day')) return formats.day(String(value));
    if (typeof value !== 'number') return isolate(String(value));
    if (name.endsWith('Minor')) return formats.amount(value);
    if (name.endsWith('Pct')) return formats.percent(value);
    if (name.endsWith('Qty')) return formats.qty(value, product?.unit ?? 'kg');
    return name.endsWith('G') ? formats.weight(value) : String(value);
  };
  return {
    ...Object.fromEntries(Object.entries(facts).map(([name, value]) => [name, word(name, value)])),
    product: isolate(product?.name ?? ''),
  };
}

export function wordFailure(code: string, values: Record<string, string> = {}, reason?: Facts[string]): string {
  const key = [`failures.invalid.${reason}`, `failures.${code}`].find(hasText);
  return key ? tKey(key, values) : t('failures.UNEXPECTED');
}
