const MOST_STEPS = 5;

export interface RoundScale {
  least: number;
  most: number;
  steps: number;
}

/** An axis that holds every value, in steps of 1, 2 or 5 times a power of ten. */
export function roundScale(values: number[]): RoundScale {
  const [lowest, highest] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
  for (let power = 1; ; power *= 10) {
    for (const step of [power, 2 * power, 5 * power]) {
      const least = Math.floor(lowest / step) * step;
      const most = Math.max(Math.ceil(highest / step) * step, least + 2 * step);
      if (most - least <= MOST_STEPS * step) return { least, most, steps: (most - least) / step };
    }
  }
}
