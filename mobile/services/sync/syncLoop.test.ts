import { RequestFailure } from './surroundings';
import { SyncLoop } from './syncLoop';

test('the wait doubles with each failure up to 30 seconds, and starts afresh after a success', async () => {
  const waits = [];
  const after = (ms) => {
    waits.push(ms);
    return () => {};
  };
  const synchronise = jest.fn().mockRejectedValue(new RequestFailure('NO_CONNECTION'));
  const loop = new SyncLoop({ after, random: () => 1 } as never, { synchronise, noteFailure() {} } as never, () => {});

  for (let round = 0; round < 6; round += 1) await loop.run();
  synchronise.mockResolvedValueOnce(undefined);
  await loop.run();
  await loop.run();
  expect(waits).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000, 15_000, 2000]);
});
