// The bundle's entry: runs the seeds from the first argument to the second, and prints a line of JSON for each.
import { TestServer } from '../../server/src/testing/testServer';
import { runSeed } from './runSeed';

/** Starting a server costs more than a seed, but its database should not grow without end. */
const SEEDS_PER_SERVER = 250;

const [first = 1, last = first] = process.argv.slice(2).map(Number);
for (let from = first; from <= last; from += SEEDS_PER_SERVER) {
  const server = await TestServer.start({ engine: 'sqlite', file: ':memory:' });
  for (let seed = from; seed <= Math.min(last, from + SEEDS_PER_SERVER - 1); seed++)
    console.log(JSON.stringify(await runSeed(server, seed)));
  await server.stop();
}
