import type { ImportedParty, ImportedProduct, ImportedRow, ImportProblem } from '@butcher/domain';
import { t } from '@/locales';
import { isolate, leftToRight, type Formats } from './format';

/** The cause, with the cell's text or the row that it repeats. */
export function wordImportProblem({ field, code, text = '', firstRow }: ImportProblem): string {
  return t(`imports.faults.${code}`, { field: t(`imports.fields.${field}`), text: isolate(text), firstRow });
}

function productFacts(row: ImportedProduct, formats: Formats): (string | false)[] {
  const { before, unit, openingQty, costMinor } = row;
  const fieldNames = {
    category: 'category',
    barcode: 'barcode',
    plu: 'plu',
    lowStockQty: 'lowStock',
    stocked: 'stocked',
  } as const;
  const others = (Object.keys(fieldNames) as (keyof typeof fieldNames)[]).filter((field) => field in before);
  const hasNewPrice = 'priceMinor' in before || 'unit' in before;
  return [
    hasNewPrice && t('imports.was', { value: formats.price(before.priceMinor ?? row.priceMinor, before.unit ?? unit) }),
    !!openingQty &&
      t('imports.stockAt', { qty: formats.qty(openingQty, unit), cost: formats.price(costMinor ?? 0, unit) }),
    ...others.map((field) => t('imports.changes', { field: t(`imports.fields.${fieldNames[field]}`) })),
  ];
}

function partyFacts({ before, phone }: ImportedParty, formats: Formats): (string | false)[] {
  return [
    !!phone && leftToRight(phone),
    !!before.phone && t('imports.was', { value: leftToRight(before.phone) }),
    before.openingBalanceMinor !== undefined && t('imports.was', { value: formats.amount(before.openingBalanceMinor) }),
  ];
}

/** A row's price or debt, and what else it brings or changes. */
export function wordImportedRow(row: ImportedRow, formats: Formats): { figure?: string; facts: string[] } {
  const said = (facts: (string | false)[]): string[] => facts.filter((fact) => fact !== false);
  if ('unit' in row)
    return { figure: formats.price(row.priceMinor, row.unit), facts: said(productFacts(row, formats)) };
  const figure = row.openingBalanceMinor === undefined ? undefined : formats.amount(row.openingBalanceMinor);
  return { figure, facts: said(partyFacts(row, formats)) };
}
