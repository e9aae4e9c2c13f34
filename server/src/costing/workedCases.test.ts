import Sqlite from 'better-sqlite3';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { rebuildBusiness } from '../backups/rebuildBusiness';
import { bookDifferences, TestServer } from '../testing';
import { SAMPLE_KEY, samplePath, unpackedSample } from '../testing/samples';
import { wholeList } from '../testing/wholeList';
import { enterWorkedCases, WORKED_CASES } from '../testing/workedCases';

const STARTS = {
  async 'typed in today'() {
    const server = await TestServer.start();
    await enterWorkedCases(server);
    return server;
  },
  'in a database of format 002': () => TestServer.start({ engine: 'sqlite', file: unpackedSample('untidy-002') }),
  async 'in a backup of format 002'() {
    const server = await TestServer.start(undefined, { backupKey: SAMPLE_KEY });
    await rebuildBusiness(server.context, samplePath('untidy-002.age'));
    return server;
  },
};

describe.each(Object.keys(STARTS))('the worked cases, %s', (start) => {
  let server, owner, copy;
  beforeAll(async () => {
    server = await STARTS[start]();
    owner = await server.signIn('owner@example.com');
    copy = (await owner.pull()).changes;
  });
  afterAll(() => server.stop());

  const nameOf = (rows, id) => rows.find((row) => row.id === id).name;

  test.each(WORKED_CASES)('$name', async ({ name, stock, cogsMinor, netProfitMinor }) => {
    const levels = copy.stockLevels.flatMap(({ branchId, productId, qty, valueMinor }) => {
      const label = `${nameOf(copy.branches, branchId)} ${nameOf(copy.products, productId)}`;
      return label.startsWith(name) ? [[label.slice(name.length + 1), [qty, valueMinor]]] : [];
    });
    expect(Object.fromEntries(levels)).toEqual(stock);

    const { id } = copy.branches.find((branch) => branch.name === name);
    const report = (await owner.get(`/reports/profit-loss?from=2027-01-01&to=2027-01-31&branchId=${id}`)).body;
    expect(report).toMatchObject({ cogsMinor, netProfitMinor, resultMinor: netProfitMinor, guessCount: 0 });
  });

  test('only the sales that came before their goods keep an alert, and the check finds nothing', async () => {
    const open = copy.alerts.filter(({ status }) => status === 'open');
    expect(open.map(({ rule, branchId }) => [rule, nameOf(copy.branches, branchId)]).sort()).toEqual([
      ['negativeStock', WORKED_CASES[0].name],
      ['negativeStock', WORKED_CASES[10].name],
    ]);
    expect(await bookDifferences(server.context.database)).toEqual([]);
  });

  test('what was undone stays on view with who undid it, and stock history shows it', async () => {
    const undone = (await wholeList(owner, '/batches')).filter(({ voidReason }) => voidReason);
    expect(undone.map(({ voidedBy }) => voidedBy)).toEqual(Array(6).fill(owner.session.userId));
    const { id } = copy.branches.find((branch) => branch.name === WORKED_CASES[8].name);
    expect((await owner.get(`/movements?branchId=${id}`)).body.data).toMatchObject([
      { kind: 'void', qty: 5000, reason: 'Put right' },
      { kind: 'count', qty: 0, voidReason: null },
      { kind: 'sale', qty: -5000, voidReason: 'Put right' },
      { kind: 'batch', qty: 20_000 },
    ]);
  });
});

test("the check reports the first release's figures for every case, although they balance", async () => {
  const [file, released] = [unpackedSample('untidy-002'), unpackedSample('untidy-002')];
  const server = await TestServer.start({ engine: 'sqlite', file });
  const sqlite = new Sqlite(file);
  sqlite.prepare('attach ? as released').run(released);
  for (const [table, columns] of [
    ['stockLevels', 'qty, valueMinor'],
    ['dayTotals', 'cogsMinor, countCorrectionMinor, costCorrectionMinor'],
  ])
    sqlite.exec(
      `update ${table} as now set (${columns}) = (select ${columns} from released.${table} where id = now.id)`,
    );
  const branches = sqlite.prepare('select id, name from branches').all();
  sqlite.close();

  const differences = await bookDifferences(server.context.database);
  await server.stop();
  const faulty = branches.filter((branch) => differences.some(({ id }) => id.includes(branch.id)));
  expect(faulty.map(({ name }) => name)).toEqual(expect.arrayContaining(WORKED_CASES.map(({ name }) => name)));
  expect(differences.filter(({ collection }) => collection === 'business')).toEqual([]);
});
