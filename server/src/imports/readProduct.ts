import { fields, type Unit } from '@butcher/domain';
import { MEASURED } from './findTable';
import type { RowReader } from './rowReader';
import { categoryNamed, unitNamed } from './vocabulary';

const OPTIONS = ['option1', 'option2', 'option3'] as const;

/** Loyverse names an item in its first row alone. Its other variants follow, with the same handle. */
export function isVariantOf(row: RowReader, item: RowReader | undefined): item is RowReader {
  return !!item && row.raw('option1') !== '' && row.raw('handle') === item.raw('handle');
}

export function productName(row: RowReader, item: RowReader): string {
  if (!item.raw('name')) row.fail('name', row.raw('component') ? 'component' : 'empty');
  const name = [item.text('name'), ...OPTIONS.flatMap((option) => row.text(option) ?? [])].join(' ');
  return fields.name.safeParse(name).data ?? row.fail('name', 'tooLong');
}

/** From its own column, or else from beside its figures, as in "12 kg". They must all agree. */
export function statedUnit(row: RowReader, item: RowReader): Unit | undefined {
  const word = item.raw('unit');
  const byWeight = item.hasColumn('byWeight') ? (item.yesOrNo('byWeight') ? 'kg' : 'piece') : undefined;
  let unit = word ? (unitNamed(word) ?? item.fail('unit', 'unknownWord')) : byWeight;
  for (const field of MEASURED) {
    const beside = row.unitBeside(field);
    if (unit && beside && beside !== unit) row.fail(field, 'otherUnit');
    unit ??= beside;
  }
  return unit;
}

export function statedPrice(row: RowReader): number | undefined {
  const field = row.raw('price') === '' ? 'defaultPrice' : 'price';
  // A cashier may not ask more than the list price, so a price of zero would give it away.
  if (/^(variable|متغير)$/i.test(row.raw(field))) row.fail('price', 'variablePrice');
  return row.money(field);
}

export function statedCategory(item: RowReader): string | undefined {
  const category = item.text('category');
  return category && (categoryNamed(category) ?? category);
}
