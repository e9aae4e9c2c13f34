import {
  amountFor,
  barcodeKey,
  fields,
  LIMITS,
  saveProduct,
  takesOpeningStock,
  vatIn,
  vatRateOf,
  type ImportedProduct,
  type ImportedProductValues,
  type ImportNote,
  type Product,
  type Settings,
  type StockLevel,
  type Unit,
} from '@butcher/domain';
import { MEASURED, type SheetTable } from './findTable';
import { actionFor, importedId, nameKey, replacedValues } from './matching';
import { isVariantOf, productName, statedCategory, statedPrice, statedUnit } from './readProduct';
import type { RowReader } from './rowReader';

type Code = 'barcode' | 'plu';

/** Says, row by row, what a list of products would do to the books. */
export class ProductPlanner {
  private readonly byId = new Map<string, Product>();
  private readonly byName = new Map<string, Product>();
  private readonly levels: Map<string, StockLevel>;
  /** The product on sale that has each barcode and scale item number. */
  private readonly holders: Record<Code, Map<string, string>> = { barcode: new Map(), plu: new Map() };
  private readonly firstRows = new Map<string, number>();
  /** Each category as it was first spelt. */
  private readonly categories = new Map<string, string>();
  private lastNamedRow: RowReader | undefined;

  constructor(
    private readonly businessId: string,
    products: Product[],
    levels: StockLevel[],
    private readonly table: Pick<SheetTable, 'units' | 'costHasVat'>,
    private readonly settings: Settings,
  ) {
    this.levels = new Map(levels.map((level) => [level.productId, level]));
    for (const product of products.filter(({ deleted, isLot }) => !deleted && !isLot)) {
      const key = nameKey(product.name);
      this.byId.set(product.id, product);
      this.asFirstSpelt(product.category ?? undefined);
      if (!product.archived || !this.byName.has(key)) this.byName.set(key, product);
      if (!product.archived && product.barcode) this.holders.barcode.set(barcodeKey(product.barcode), product.id);
      if (!product.archived && product.plu) this.holders.plu.set(product.plu, product.id);
    }
  }

  plan(row: RowReader): ImportedProduct {
    if (row.raw('name')) this.lastNamedRow = row;
    const item = isVariantOf(row, this.lastNamedRow) ? this.lastNamedRow : row;
    const name = productName(row, item);
    const newId = importedId(this.businessId, 'products', nameKey(name));
    const present = this.byName.get(nameKey(name)) ?? this.byId.get(newId);
    const id = present?.id ?? newId;
    if (this.firstRows.has(id)) row.fail('name', 'repeated', this.firstRows.get(id));

    const priceMinor = statedPrice(row) ?? present?.priceMinor ?? row.fail('price', 'empty');
    const unit = statedUnit(row, item) ?? present?.unit ?? this.unitOfUnmarked(row);
    if (present?.used && present.unit !== unit) row.fail('unit', 'unitInUse');
    this.requireHeadingsFit(row, unit);
    const lowStockQty =
      row.qty('lowStock', unit, fields.qtyOrZero) ?? (present && present.unit !== unit ? 0 : undefined);
    const stocked = present?.used ? undefined : (row.yesOrNo('stocked') ?? item.yesOrNo('stocked'));
    const category = this.asFirstSpelt(statedCategory(item));
    const [stockQty = 0, costMinor] = [row.qty('stock', unit, fields.signedQty), this.costOf(row, present)];
    if (amountFor(stockQty, costMinor ?? 0, unit) > LIMITS.moneyMinor) row.fail('cost', 'tooLarge');
    const [typedBarcode, typedPlu] = [row.digits('barcode'), row.digits('plu')];

    // Nothing fails from here on, so a row that is left out claims no name or code.
    this.firstRows.set(id, row.number);
    const [barcode, plu] = [this.claim('barcode', typedBarcode, id), this.claim('plu', typedPlu, id)];
    const values: ImportedProductValues = { unit, priceMinor, category, lowStockQty, stocked, barcode, plu };
    const before = replacedValues(present, values);
    const keepsStock = (stocked ?? present?.stocked ?? true) && !present?.takesFromId;
    const stockNote = this.whyNoStock(id, stockQty, keepsStock);
    const openingQty = stockQty > 0 && !stockNote ? stockQty : undefined;

    const notes: (ImportNote | false | undefined)[] = [
      stockNote,
      !!openingQty && !costMinor && 'noCost',
      !!typedBarcode && !barcode && 'barcodeLeftOut',
      !!typedPlu && !plu && 'pluLeftOut',
      present?.archived && 'archived',
    ];
    const action = actionFor(present, !!openingQty || Object.keys(before).length > 0);
    return {
      row: row.number,
      id,
      name: present?.name ?? name,
      action,
      ...values,
      openingQty,
      costMinor,
      before,
      notes: notes.filter((note) => !!note),
    };
  }

  /** A butcher's list with no units at all is by the kilogram. A gap in a column of units could be either. */
  private unitOfUnmarked(row: RowReader): Unit {
    const named = MEASURED.map((field) => this.table.units[field]).find(Boolean);
    return named ?? (row.hasColumn('unit') ? row.fail('unit', 'empty') : 'kg');
  }

  /** Ten under "Stock (pcs)" are not ten kilograms. A unit beside the figure outranks the heading's. */
  private requireHeadingsFit(row: RowReader, unit: Unit): void {
    for (const field of ['cost', 'stock', 'lowStock'] as const)
      if (row.raw(field) && (row.unitBeside(field) ?? this.table.units[field] ?? unit) !== unit)
        row.fail(field, 'otherUnit');
  }

  /** Stock carries no VAT. */
  private costOf(row: RowReader, present: Product | undefined): number | undefined {
    const costMinor = row.roundedMoney('cost');
    if (!costMinor || !this.table.costHasVat) return costMinor;
    return costMinor - vatIn(costMinor, vatRateOf(present ?? { vatPct: null }, this.settings));
  }

  private asFirstSpelt(category: string | undefined): string | undefined {
    if (category && !this.categories.has(nameKey(category))) this.categories.set(nameKey(category), category);
    return category && this.categories.get(nameKey(category));
  }

  private whyNoStock(id: string, qty: number, keepsStock: boolean): ImportNote | undefined {
    if (qty === 0) return undefined;
    if (!keepsStock) return 'notStocked';
    if (qty < 0) return 'negativeStock';
    return takesOpeningStock(this.levels.get(id)) ? undefined : 'alreadyStocked';
  }

  /** The code as it will be saved, unless it is not a valid one or another product has it. */
  private claim(field: Code, typed: string | undefined, id: string): string | undefined {
    const code = typed && saveProduct.schema.shape[field].safeParse(typed).data;
    if (!code) return undefined;
    const key = field === 'barcode' ? barcodeKey(code) : code;
    if ((this.holders[field].get(key) ?? id) !== id) return undefined;
    this.holders[field].set(key, id);
    return code;
  }
}
