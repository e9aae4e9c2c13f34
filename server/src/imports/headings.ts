import { fieldsOfImport, type ImportColumns, type ImportField, type ImportKind, type Unit } from '@butcher/domain';
import { currencyWords, phraseKey, unitNamed, wordsOf } from './vocabulary';

/** Where two columns could be the same field, the earlier spelling wins. */
const SPELLINGS: Record<Exclude<ImportField, 'name'>, string> = {
  price:
    'selling price, sale price, sales price, sell price, retail price, سعر البيع, سعر بيع الوحدة, price, prices, unit price, السعر, الأسعار, سعر الوحدة, الثمن, rate, بيع',
  defaultPrice: 'default price, السعر الافتراضي',
  cost: 'cost, cost price, unit cost, average cost, التكلفة, سعر التكلفة, الكلفة, تكلفة الوحدة, purchase price, buying price, buy price, سعر الشراء, شراء',
  unit: 'unit, units, uom, unit of measure, sold by, الوحدة, وحدة القياس, وحدة البيع, يباع بـ',
  byWeight: 'sold by weight, by weight, يباع بالوزن, تباع بالوزن, مباع بالوزن, البيع بالوزن',
  category: 'category, group, department, الفئة, التصنيف, القسم, المجموعة',
  stock:
    'opening stock, in stock, stock, on hand, stock on hand, quantity, qty, stock qty, المخزون الافتتاحي, المخزون, في المخزون, الكمية, الكمية المتوفرة, المتوفر, الرصيد, الرصيد الافتتاحي',
  lowStock: 'low stock, minimum stock, min stock, reorder level, مخزون منخفض, انخفاض المخزون, الحد الأدنى, حد الطلب',
  barcode: 'barcode, ean, upc, باركود, الرمز الشريطي',
  plu: 'plu, scale number, scale item number, رقم الميزان, كود الميزان',
  stocked: 'track stock, تتبع المخزون',
  handle: 'handle, المعرف',
  option1: 'option 1 value, قيمة الخيار 1, الخيار 1 القيمة',
  option2: 'option 2 value, قيمة الخيار 2, الخيار 2 القيمة',
  option3: 'option 3 value, قيمة الخيار 3, الخيار 3 القيمة',
  component: 'sku of included item',
  phone:
    'mobile, mobile number, mobile no, phone, phone number, phone no, telephone, tel, whatsapp, الجوال, رقم الجوال, الموبايل, رقم الموبايل, المحمول, الهاتف, رقم الهاتف, التلفون, التليفون, رقم التليفون, واتساب',
  balance:
    'opening balance, opening debt, balance, balance due, debt, owes, owed, we owe, amount owed, amount due, due, outstanding, الرصيد الافتتاحي, الرصيد, الرصيد السابق, الدين, الديون, المديونية, المستحق, المبلغ المستحق, المتبقي, الباقي, amount, المبلغ',
};

const NAME_SPELLINGS: Record<ImportKind, string> = {
  products:
    'product name, item name, اسم الصنف, اسم المنتج, name, الاسم, product, products, item, items, cut, الصنف, الأصناف, المنتج, القطعية, السلعة, المادة, description, البيان',
  customers:
    'customer name, client name, اسم العميل, اسم الزبون, name, full name, الاسم, customer, customers, client, العميل, العملاء, الزبون',
  suppliers:
    'supplier name, vendor name, اسم المورد, name, full name, الاسم, supplier, suppliers, vendor, المورد, الموردون',
};

const INCLUDING = wordsOf('incl including شامل');
const FILLERS = [...INCLUDING, ...wordsOf('per in vat لكل الضريبة')];

export interface Heading {
  field: ImportField;
  /** Lower is a surer match. */
  rank: number;
  /** As in Loyverse's "Price [Old Market]". */
  store?: string;
  /** As in "Price per kg". */
  unit?: Unit;
  /** As in "Cost incl. VAT". */
  hasVat?: boolean;
}

/** Makes a function that says which field a heading names, if any. */
export function headingReader(kind: ImportKind, currency: string): (title: string) => Heading | undefined {
  const known = new Map<string, Heading>();
  for (const field of fieldsOfImport(kind)) {
    const spellings = field === 'name' ? NAME_SPELLINGS[kind] : SPELLINGS[field];
    spellings.split(',').forEach((spelling, rank) => known.set(phraseKey(spelling), { field, rank }));
  }
  const ignored = new Set([...FILLERS, ...currencyWords(currency)]);

  function match(words: string[]): Heading | undefined {
    const bare = words.filter((word) => !ignored.has(word) && !unitNamed(word));
    const exact = known.get(words.join(''));
    const heading = exact ?? known.get(bare.join(''));
    const hasVat = words.some((word) => INCLUDING.includes(word));
    return exact ?? (heading && { ...heading, unit: words.map(unitNamed).find(Boolean), hasVat });
  }

  return (title) => {
    const [, label = title, store] = /^(.*?)\[(.+)\]$/.exec(title) ?? [];
    const words = wordsOf(label);
    const without = (script: RegExp): string[] => words.filter((word) => !script.test(word));
    // A heading may say the same in both languages.
    const [english, arabic] = [match(without(/[ء-ي]/)), match(without(/[a-z]/))];
    const heading = match(words) ?? (english?.field === arabic?.field ? english : undefined);
    return heading && { ...heading, store: store?.trim() };
  };
}

/** A field that two columns name equally well is left for the owner to pick. */
export function columnsOf(headings: (Heading | undefined)[], store?: string): ImportColumns {
  const best = new Map<ImportField, { rank: number; column?: number }>();
  for (const [column, heading] of headings.entries()) {
    if (!heading || (store && heading.store && heading.store !== store)) continue;
    const rank = best.get(heading.field)?.rank ?? Infinity;
    if (heading.rank <= rank)
      best.set(heading.field, { rank: heading.rank, column: heading.rank < rank ? column : undefined });
  }
  const columns: ImportColumns = {};
  for (const [field, { column }] of best) if (column !== undefined) columns[field] = column;
  if (!best.has('price') && columns.defaultPrice !== undefined) columns.price = columns.defaultPrice;
  return columns;
}
