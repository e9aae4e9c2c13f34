import { searchKey, type CATEGORIES, type ImportKind, type Unit } from '@butcher/domain';

/** A text's words as they are compared: without case, marks, punctuation or the Arabic article. */
export function wordsOf(text: string): string[] {
  const words =
    searchKey(text)
      .replace(/[.'’]/g, '')
      .match(/\p{L}+|\d+|\p{Sc}|%/gu) ?? [];
  return words.map((word) => word.replace(/^(بال|ال|لل)(?=..)/, ''));
}

export const phraseKey = (text: string): string => wordsOf(text).join('');

/** Finds what a text means, from each meaning's spellings with commas between them. */
function glossary<Meaning extends string>(
  spellings: Partial<Record<Meaning, string>>,
): (text: string) => Meaning | undefined {
  const entries = Object.entries(spellings) as [Meaning, string][];
  const meanings = new Map(
    entries.flatMap(([meaning, list]) => list.split(',').map((text) => [phraseKey(text), meaning] as const)),
  );
  return (text) => meanings.get(phraseKey(text));
}

export const unitNamed = glossary<Unit>({
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, per kg, per kilo, weight, by weight, كيلو, كغ, كغم, كجم, كلغ, كج, ك, كيلوجرام, كيلوغرام, وزن',
  piece:
    'piece, pieces, pc, pcs, each, ea, unit, units, item, per piece, by piece, head, pack, box, tray, bag, bottle, can, حبة, حبات, قطعة, قطع, عدد, وحدة, رأس, علبة, كيس, طبق, كرتون',
});

export const answerNamed = glossary({ yes: 'y, yes, true, 1, x, نعم, ن, صح', no: 'n, no, false, 0, لا, ل, خطأ' });

export const categoryNamed = glossary<(typeof CATEGORIES)[number]>({
  lamb: 'lamb, sheep, غنم, ضأن, ضاني, لحم غنم',
  goat: 'goat, ماعز, لحم ماعز',
  beef: 'beef, بقر, بقري, لحم بقر',
  camel: 'camel, إبل, جمل, لحم إبل',
  poultry: 'poultry, chicken, دواجن, دجاج',
  offal: 'offal, أحشاء, سقط',
  prepared: 'prepared, مجهزات',
  grocery: 'grocery, groceries, بقالة',
  service: 'service, services, خدمة, خدمات',
});

export const kindNamed = glossary<ImportKind>({
  products: 'products, items, prices, price list, stock, أصناف, منتجات, أسعار, مخزون',
  customers: 'customers, clients, عملاء, زبائن',
  suppliers: 'suppliers, vendors, موردون, موردين',
});

// "Total Meats" is a name, and "Total owed" is not.
const TOTAL = /^((grand |sub ?)?totals?( (debts?|owed|due|balances?|amount|stock))?|sum|(اجمالي|مجموع)( .*)?)$/;

export const namesTotal = (text: string): boolean => TOTAL.test(wordsOf(text).join(' '));

const RIYAL = 'riyal riyals rial ريال';
const DINAR = 'dinar dinars دينار';
const POUND = 'pound pounds £ جنيه';
const CURRENCY_WORDS: Record<string, string | undefined> = {
  SAR: `${RIYAL} sr ر.س سعودي`,
  QAR: `${RIYAL} qr ر.ق قطري`,
  OMR: `${RIYAL} ro ر.ع عماني`,
  YER: `${RIYAL} ر.ي يمني`,
  AED: 'dirham dirhams dh dhs درهم د.إ إماراتي',
  MAD: 'dirham dirhams dh dhs درهم د.م مغربي',
  KWD: `${DINAR} kd د.ك كويتي`,
  BHD: `${DINAR} bd د.ب بحريني`,
  JOD: `${DINAR} jd د.أ أردني`,
  IQD: `${DINAR} د.ع عراقي`,
  LYD: `${DINAR} ld د.ل ليبي`,
  TND: `${DINAR} dt د.ت تونسي`,
  DZD: `${DINAR} da د.ج جزائري`,
  EGP: `${POUND} le e ج ج.م مصري`,
  SDG: `${POUND} ج.س سوداني`,
  GBP: POUND,
  LBP: 'll ليرة ل.ل',
  SYP: 'ليرة ل.س',
  TRY: 'tl ₺ ليرة',
  ILS: 'nis ₪ شيكل',
  EUR: '€ euro euros يورو',
  USD: '$ us dollar dollars دولار',
  CAD: '$',
  AUD: '$',
};

/** How people write the shop's own currency. Any other beside an amount makes it unreadable. */
export function currencyWords(currency: string): Set<string> {
  return new Set(wordsOf(`${currency} ${CURRENCY_WORDS[currency] ?? ''}`));
}
