import { expect, test } from 'vitest';
import { shortNames } from './shortNames';

test('long names keep the words that tell them apart, and short ones are left alone', () => {
  const [leg, shoulder] = ['leg', 'shoulder'].map((cut) => `Australian chilled boneless lamb ${cut}`);
  expect(Object.fromEntries(shortNames([leg, shoulder, 'Liver'], 24))).toEqual({
    [leg]: 'Australian chilled… leg',
    [shoulder]: 'Australian… shoulder',
  });
});

test('a word in the middle is kept if that is where two names part', () => {
  const names = ['مبرد', 'مجمد'].map((kept) => `لحم غنم أسترالي فاخر ${kept} بدون عظم درجة أولى`);
  const [chilled, frozen] = shortNames(names, 20).values();
  expect(chilled).toContain('مبرد');
  expect(frozen).toContain('مجمد');
});
