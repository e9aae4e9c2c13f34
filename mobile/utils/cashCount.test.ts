import { startTranslations, t } from '@/locales';
import { readCount } from './cashCount';

startTranslations('en');
const byTotal = (total) => readCount({ mode: 'total', total, pieces: {} }, 2);
const byPieces = (pieces) => readCount({ mode: 'pieces', total: '', pieces }, 2);

test('an empty count is not zero, but a typed zero is', () => {
  for (const empty of [byTotal(' '), byPieces({}), byPieces({ 500: ' ' })])
    expect(empty).toMatchObject({ countedCashMinor: null, error: t('closing.emptyCount') });
  for (const zero of [byTotal('0'), byPieces({ 500: '٠' })]) expect(zero.countedCashMinor).toBe(0);
});

test('notes and coins add up, largest first, in either kind of digits', () => {
  expect(byPieces({ 25: '3', 500: '', 10_000: '١٢' })).toMatchObject({
    countedCashMinor: 120_075,
    denominations: [
      { valueMinor: 10_000, count: 12 },
      { valueMinor: 25, count: 3 },
    ],
  });
});

test('one row that cannot be read leaves no count at all', () => {
  expect(byPieces({ 100: '4', 500: '-1' })).toMatchObject({
    countedCashMinor: null,
    pieceErrors: { 500: t('fieldErrors.negative') },
  });
  expect(byPieces({ 50_000_000: '99999999' }).error).toBe(t('fieldErrors.tooLarge'));
});
