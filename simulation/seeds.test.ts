import { expect, test } from 'vitest';
import { simulate } from './seeded/simulate';

const [FEW, MANY] = [30, 200];
const SEEDS = process.env.MANY_SEEDS ? MANY : FEW;
const TIMEOUT_MS = 600_000;

async function reportsOf(firstSeed, count) {
  const reports = [];
  for await (const report of simulate({ firstSeed, count })) reports.push(report);
  return reports;
}

test(
  `no sale is lost or doubled in ${SEEDS} seeds, and a seed replays on its own`,
  { timeout: TIMEOUT_MS },
  async () => {
    const reports = await reportsOf(1, SEEDS);
    expect(reports).toHaveLength(SEEDS);
    // Replay one with: npm run simulate -- --from <seed> --seeds 1
    expect(reports.flatMap(({ seed, problems }) => problems.map((problem) => `Seed ${seed}: ${problem}`))).toEqual([]);
    expect(await reportsOf(SEEDS - 2, 3)).toEqual(reports.slice(-3));

    if (SEEDS < MANY) return;
    const rarest = ['server restarted', 'server died before its commit', 'token expired', 'refused PRICE_CHANGED'];
    const endings = ['refused NOT_SAVED', 'saved, then retried', 'saved, then discarded', 'cut short, then absent'];
    expect([...new Set(reports.flatMap(({ events }) => events))]).toEqual(
      expect.arrayContaining([...rarest, ...endings]),
    );
  },
);

test.for([
  ['dedupe', /^Doubled/],
  ['write-before-saved', /^(Lost|Vanished)/],
  ['pointer-switch', /^Torn/],
])('the simulation fails when the %s is broken', { timeout: TIMEOUT_MS }, async ([sabotage, symptom]) => {
  let problems = [];
  for await (const report of simulate({ firstSeed: 1, count: MANY, sabotage })) {
    ({ problems } = report);
    if (problems.length > 0) break;
  }
  expect(problems).toContainEqual(expect.stringMatching(symptom));
});
