/** `a × b ÷ divisor`, rounded half away from zero. In BigInt, since the product can pass 2^53. */
export function mulDiv(a: number, b: number, divisor: number): number {
  const product = BigInt(a) * BigInt(b);
  const by = BigInt(divisor);
  return Number((2n * product + (product < 0n ? -by : by)) / (2n * by));
}

export function sumBy<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  return items.reduce((total, item) => total + valueOf(item), 0);
}

/** Adds signed changes to some of a row's figures. */
export function addFigures<Row extends object>(row: Row, changes: Figures<Row>, sign: 1 | -1 = 1): Row {
  const sum = { ...row } as Record<string, number>;
  for (const field in changes)
    sum[field] = (sum[field] ?? 0) + sign * ((changes as Record<string, number>)[field] ?? 0);
  return sum as Row;
}
export type Figures<Row> = { [Field in keyof Row as Row[Field] extends number ? Field : never]?: number };

/** Percent settings have two decimals, so in hundredths of a percent they are whole. */
export function basisPoints(pct: number): number {
  return Math.round(pct * 100);
}

/** The sign of `part ÷ whole − pct`, cross-multiplied so that a figure exactly at its threshold is never misjudged. */
export function comparePct(part: number, whole: number, pct: number): number {
  return Math.sign(Number(BigInt(part) * 10_000n - BigInt(whole) * BigInt(basisPoints(pct))));
}

/** For display, to one decimal. */
export function percentOf(part: number, whole: number): number {
  return whole > 0 ? mulDiv(part, 1000, whole) / 10 : 0;
}

/** Shares that add up exactly: rounded down, with the remainder to the largest fractions, earlier first. */
export function shareOut(total: number, weights: bigint[]): number[] {
  const whole = weights.reduce((sum, weight) => sum + weight, 0n);
  const shares = weights.map((weight) => {
    const scaled = BigInt(total) * weight;
    return { amount: Number(scaled / whole), fraction: scaled % whole };
  });
  const remainder = total - sumBy(shares, (share) => share.amount);
  const byFraction = [...shares].sort((a, b) => Number(b.fraction - a.fraction));
  for (const share of byFraction.slice(0, remainder)) share.amount += 1;
  return shares.map((share) => share.amount);
}

/** The same, unless rounding would carry it up to a limit that it is under: 54.96 is not 55. */
export function percentBeside(part: number, whole: number, limitPct: number | null): number {
  const pct = percentOf(part, whole);
  const looksEnough = limitPct !== null && pct >= limitPct && comparePct(part, whole, limitPct) < 0;
  return looksEnough ? Number((BigInt(part) * 10_000n) / BigInt(whole)) / 100 : pct;
}
