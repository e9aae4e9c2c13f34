import { build, type Plugin } from 'esbuild';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { serverBundle } from '../../scripts/serverBundle.js';
import type { SeedReport } from './runSeed';
import { SABOTAGES, type Sabotage } from './sabotages';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const seededServerIds: Plugin = {
  name: 'seeded server ids',
  setup: ({ onResolve }) =>
    onResolve({ filter: /^(uuid|node:crypto)$/ }, ({ importer }) =>
      importer.startsWith(join(ROOT, 'server/src')) ? { path: join(ROOT, 'simulation/seeded/serverIds.ts') } : null,
    ),
};

function sabotaged(name: Sabotage): Plugin {
  const { file, edits } = SABOTAGES[name];
  return {
    name,
    setup: ({ onLoad }) =>
      onLoad({ filter: new RegExp(`${file}$`) }, async ({ path }) => {
        let contents = await readFile(path, 'utf8');
        for (const [sound, broken] of edits) {
          if (!contents.includes(sound)) throw new Error(`${file} no longer contains: ${sound}`);
          contents = contents.replace(sound, broken);
        }
        return { contents, loader: 'ts' };
      }),
  };
}

export interface Simulation {
  firstSeed: number;
  count: number;
  sabotage?: Sabotage;
}

/** Bundles the app's sync code with the server, and runs the seeds in a process of their own. */
export async function* simulate({ firstSeed, count, sabotage }: Simulation): AsyncGenerator<SeedReport> {
  const outfile = join(ROOT, 'build/simulation', `${randomUUID()}.js`);
  await build({
    ...serverBundle(join(ROOT, 'simulation/seeded/runSeeds.ts'), outfile),
    plugins: [seededServerIds, ...(sabotage ? [sabotaged(sabotage)] : [])],
  });

  const seeds = [firstSeed, firstSeed + count - 1].map(String);
  const child = spawn(process.execPath, [outfile, ...seeds], { stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'exit');
  let nextSeed = firstSeed;
  try {
    for await (const line of createInterface(child.stdout)) {
      yield JSON.parse(line) as SeedReport;
      nextSeed += 1;
    }
    if ((await exit)[0] !== 0) throw new Error(`The simulation crashed in seed ${nextSeed}`);
  } finally {
    child.kill();
    await rm(outfile);
  }
}
