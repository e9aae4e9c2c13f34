import { Exchange } from './exchange';

test('an answer that was on its way when the network went leaves the phone offline, and the next one does not', async () => {
  const exchange = new Exchange({ after: () => () => {} } as never, {} as never, () => {});
  await exchange['request'](async () => exchange.noteNetworkLost());
  expect(exchange.reachable).toBe(false);
  await exchange['request'](async () => {});
  expect(exchange.reachable).toBe(true);
});
