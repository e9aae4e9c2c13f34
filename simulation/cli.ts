// npm run simulate -- [--seeds 200] [--from 1] [--sabotage dedupe|write-before-saved|pointer-switch]
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { SABOTAGES, type Sabotage } from './seeded/sabotages';
import { simulate } from './seeded/simulate';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '200' },
    from: { type: 'string', default: '1' },
    sabotage: { type: 'string' },
  },
});
const whole = z.coerce.number().int().min(1);
const options = z
  .object({ seeds: whole, from: whole, sabotage: z.enum(Object.keys(SABOTAGES) as Sabotage[]).optional() })
  .safeParse(values);
if (!options.success) {
  console.error(z.prettifyError(options.error));
  process.exit(2);
}

const { seeds, from, sabotage } = options.data;
const tally = new Map<string, number>();
let failures = 0;
for await (const { seed, problems, events } of simulate({ firstSeed: from, count: seeds, sabotage })) {
  for (const event of events) tally.set(event, (tally.get(event) ?? 0) + 1);
  if (problems.length === 0) continue;
  failures += 1;
  const replay = `npm run simulate -- --from ${seed} --seeds 1${sabotage ? ` --sabotage ${sabotage}` : ''}`;
  console.log([`Seed ${seed} failed. Replay: ${replay}`, ...problems].join('\n  '));
}

for (const event of [...tally.keys()].sort()) console.log(String(tally.get(event)).padStart(8), event);
console.log(`${seeds - failures} of ${seeds} seeds passed in ${Math.round(process.uptime())} s`);
process.exitCode = failures > 0 ? 1 : 0;
