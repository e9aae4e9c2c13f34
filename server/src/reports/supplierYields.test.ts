import { productPayload } from '@butcher/domain/testing';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { TestServer } from '../testing';

test("each supplier's standing batches are pooled by animal, with the cheapest dressed kilogram first", async () => {
  const server = await TestServer.start();
  onTestFinished(() => server.stop());
  const { owner, branchId } = await server.openShop();
  const leg = await owner.run('product.save', productPayload());
  const wadi = await owner.run('supplier.save', { id: randomUUID(), name: 'Wadi' });
  const hill = await owner.run('supplier.save', { id: randomUUID(), name: 'Hill' });
  const slaughter = (supplier, animalType, liveWeightG, carcassWeightG, costMinor, overrides?) =>
    owner.run(
      'batch.record',
      {
        ...{ id: randomUUID(), branchId, supplierId: supplier.id, animalType, headCount: 2 },
        ...{ liveWeightG, carcassWeightG, costMinor, cuts: [{ productId: leg.id, weightG: 1000 }] },
      },
      overrides,
    );
  await slaughter(hill, 'sheep', 100_000, 40_000, 120_000, { offline: true, at: '2027-01-02T08:00:00.000Z' });
  await slaughter(wadi, 'sheep', 100_000, 44_000, 130_000);
  await slaughter(wadi, 'sheep', 300_000, 156_000, 390_000);
  await slaughter(hill, 'cattle', 500_000, 300_000, 990_000);
  await owner.run('batch.void', { id: (await slaughter(hill, 'sheep', 90_000, 60_000, 1)).id, reason: 'Typo' });

  const report = async (query = '') => (await owner.get(`/reports/supplier-yields?${query}`)).body;
  expect((await report()).data).toMatchObject([
    { supplierId: hill.id, animalType: 'cattle', yieldPct: 60 },
    { supplierId: wadi.id, batchCount: 2, headCount: 4, yieldPct: 50, costPerCarcassKgMinor: 2600 },
    { supplierId: hill.id, batchCount: 1, yieldPct: 40, costPerLiveKgMinor: 1200, costPerCarcassKgMinor: 3000 },
  ]);
  expect((await report('from=2027-01-03&animalType=sheep')).data).toMatchObject([{ supplierId: wadi.id }]);
  expect((await report('to=2027-01-02')).data).toMatchObject([{ supplierId: hill.id }]);
  expect((await report(`branchId=${randomUUID()}`)).error?.code).toBe('NOT_FOUND');
  expect((await report('from=2027-01-03&to=2027-01-02')).error.code).toBe('INVALID');
});
