// A second opinion on cost. It imports nothing from the product, works in plain fractions, and knows the whole history
// at once. It cannot cost goods that come back to where they came from, so transfers and conversions must run one way.

export type Deed = { branchId: string; day: string } & (
  | { is: 'delivery'; productId: string; qty: number; cost: number }
  | { is: 'sale' | 'waste'; productId: string; qty: number; lineId?: string }
  | { is: 'count'; productId: string; counted: number }
  | { is: 'return'; productId: string; qty: number; lineId: string; restock: boolean }
  | { is: 'transfer'; productId: string; qty: number; toBranchId: string }
  | { is: 'conversion'; productId: string; qty: number; toProductId: string; toQty: number }
);

interface ModelBooks {
  /** By `<branchId>:<productId>`. */
  stock: Map<string, { qty: number; value: number }>;
  /** By `<day>:<branchId>`. */
  days: Map<string, { cogs: number; waste: number; countGain: number }>;
}

const from = (deed: Deed): string => `${deed.branchId}:${deed.productId}`;

function to(deed: Deed): string | null {
  if (deed.is === 'transfer') return `${deed.toBranchId}:${deed.productId}`;
  return deed.is === 'conversion' ? `${deed.branchId}:${deed.toProductId}` : null;
}

/** `deeds` are those that stand, in the order in which they happened. */
function modelBooks(deeds: Deed[]): ModelBooks {
  const stock: ModelBooks['stock'] = new Map();
  const costs = new Map<Deed, number>();
  const costOf = (deed: Deed): number => costs.get(deed) ?? 0;
  const charge = (deed: Deed, cost: number): unknown => costs.set(deed, costOf(deed) + cost);
  const saleOf = ({ lineId }: { lineId: string }): Deed & { qty: number } =>
    deeds.find((deed) => deed.is === 'sale' && deed.lineId === lineId) as Deed & { qty: number };

  function arriving(deed: Deed, place: string): { qty: number; cost: number } | null {
    if (deed.is === 'delivery') return deed;
    if (to(deed) !== place || deed.is === 'count') return null;
    walk(from(deed));
    return { qty: deed.is === 'conversion' ? deed.toQty : deed.qty, cost: costOf(deed) };
  }

  function walk(place: string): void {
    if (stock.has(place)) return;
    const own = deeds.filter((deed) => from(deed) === place || to(deed) === place);
    const first = own.map((deed) => arriving(deed, place)).find(Boolean);
    let average = first ? first.cost / first.qty : 0;
    let onHand = 0;
    const owed: { deed: Deed; qty: number }[] = [];

    function receive(qty: number, unitCost: number): void {
      for (const debt of owed) {
        const paid = Math.min(debt.qty, qty);
        charge(debt.deed, paid * unitCost);
        debt.qty -= paid;
        qty -= paid;
      }
      average = onHand > 0 ? (onHand * average + qty * unitCost) / (onHand + qty) : unitCost;
      onHand += qty;
    }

    for (const deed of own) {
      const goods = arriving(deed, place);
      if (goods) receive(goods.qty, goods.cost / goods.qty);
      else if (deed.is === 'count') {
        for (const debt of owed.splice(0)) [debt.deed, deed].forEach((each) => charge(each, debt.qty * average));
        charge(deed, (deed.counted - onHand) * average);
        onHand = deed.counted;
      } else if (deed.is === 'return') {
        if (!deed.restock) continue;
        const sale = saleOf(deed);
        const debt = owed.find((open) => open.deed === sale) ?? { qty: 0 };
        const undone = Math.min(debt.qty, deed.qty);
        debt.qty -= undone;
        [sale, deed].forEach((each) => charge(each, undone * average));
        charge(deed, ((deed.qty - undone) * costOf(sale)) / sale.qty);
        if (deed.qty > undone) receive(deed.qty - undone, costOf(sale) / sale.qty);
      } else {
        const taken = Math.min(onHand, deed.qty);
        charge(deed, taken * average);
        onHand -= taken;
        owed.push({ deed, qty: deed.qty - taken });
      }
    }
    for (const debt of owed) charge(debt.deed, debt.qty * average);
    const qty = owed.reduce((left, debt) => left - debt.qty, onHand);
    stock.set(place, { qty, value: qty * average });
  }

  for (const deed of deeds) for (const place of [from(deed), to(deed)]) if (place) walk(place);
  const days: ModelBooks['days'] = new Map();
  for (const deed of deeds) {
    const day = days.get(`${deed.day}:${deed.branchId}`) ?? { cogs: 0, waste: 0, countGain: 0 };
    days.set(`${deed.day}:${deed.branchId}`, day);
    if (deed.is === 'sale') day.cogs += costOf(deed);
    if (deed.is === 'waste') day.waste += costOf(deed);
    if (deed.is === 'count') day.countGain += costOf(deed);
    if (deed.is !== 'return') continue;
    const cost = deed.restock ? costOf(deed) : (costOf(saleOf(deed)) * deed.qty) / saleOf(deed).qty;
    day.cogs -= cost;
    if (!deed.restock) day.waste += cost;
  }
  return { stock, days };
}

interface KeptBooks {
  stockLevels: { id: string; qty: number; valueMinor: number }[];
  dayTotals: ({ id: string } & Record<
    'cogsMinor' | 'wasteMinor' | 'countCorrectionMinor' | 'costCorrectionMinor',
    number
  >)[];
}

/** Where the kept books differ from the model's by more than rounding can explain. */
export function departuresFromModel(deeds: Deed[], kept: KeptBooks, toleranceMinor: number): string[] {
  const model = modelBooks(deeds);
  const departures: string[] = [];
  function compare(what: string, actual: number, expected = 0, tolerance = toleranceMinor): void {
    if (Math.abs(actual - expected) > tolerance) departures.push(`${what} is ${actual}, not ${expected}`);
  }
  for (const { id, qty, valueMinor } of kept.stockLevels) {
    compare(`the quantity of ${id}`, qty, model.stock.get(id)?.qty, 0);
    compare(`the value of ${id}`, valueMinor, model.stock.get(id)?.value);
  }
  for (const { id, ...totals } of kept.dayTotals) {
    const day = model.days.get(id);
    compare(`the cost of sales of ${id}`, totals.cogsMinor, day?.cogs);
    compare(`the waste of ${id}`, totals.wasteMinor, day?.waste);
    compare(`the count corrections of ${id}`, totals.countCorrectionMinor, day?.countGain);
    compare(`the cost corrections of ${id}`, totals.costCorrectionMinor, 0, 0);
  }
  return departures;
}
