import { TestServer } from '@butcher/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { hasHermes, onHermes } from './onHermes';
import { tradeForADay } from './tradingDay';

const asJson = (value) => JSON.parse(JSON.stringify(value));

test.runIf(hasHermes)(
  'the rules and the sync engine give the same results on Hermes as on Node',
  async () => {
    const server = await TestServer.start();
    onTestFinished(() => server.stop());
    const { owner, businessId, branchId } = await server.openShop();
    await owner.run('settings.update', { vatPct: 15 });
    const day = {
      actor: { businessId, userId: owner.session.userId, role: 'owner', branchIds: [] },
      branchId,
      time: server.time,
    };
    const answers = [];
    const keep = (answer) => (answers.push(asJson(answer)), answer);

    const onNode = await tradeForADay(day, {
      push: async (items) => keep(await owner.push(...items)),
      pull: async (since) => keep(await owner.pull(since ?? undefined)),
    });
    const refused = onNode.filter((step) => step[1]?.ok === false);
    expect(refused).toMatchObject([['shift.close', { failure: { code: 'NOTE_REQUIRED' } }]]);
    expect(onNode).toContainEqual({ agreed: true, pendingCount: 0, rejectedCount: 0 });
    expect(await onHermes('simulation/hermes/tradingDay', 'replayDay', { day, answers })).toEqual(asJson(onNode));
  },
  180_000,
);
