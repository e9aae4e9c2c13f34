import { PATTERN_RULES, watchBranch } from '@butcher/domain';
import { salePayload, testId, TestShop } from '@butcher/domain/testing';
import { LANGUAGES, startTranslations } from '@/locales';
import { alertLink, alertSentence } from './alertWording';
import { Formats } from './format';

const formats = new Formats({ currency: 'SAR', timeZone: 'Asia/Riyadh' });

/** The alert that the real rules raise for 400 of ice, in a shift that took 800. */
function iceAlert() {
  const shop = new TestShop();
  const [lamb, till, asCashier] = [shop.addProduct(), shop.openShift(), { by: shop.cashier, offline: true }];
  shop.run('sale.record', salePayload(till, [[lamb, 20_000]]), asCashier);
  const expense = {
    id: testId(),
    branchId: shop.branchId,
    shiftId: till.id,
    category: 'Ice',
    amountMinor: 40_000,
  };
  shop.run('expense.record', expense, asCashier);
  shop.run('shift.close', { id: till.id, countedCashMinor: 40_000 }, asCashier);
  const rows = ['products', 'members', 'shifts', 'expenses'].map((collection) => [
    collection,
    shop.books.all(collection),
  ]);
  const none = ['amendedSales', 'waste', 'counts', 'confirmations', 'strangersCredit', 'strangers', 'alerts'].map(
    (name) => [name, []],
  );
  const [settings] = shop.books.all('settings');
  const when = { now: shop.now, today: '2027-01-06' };
  return watchBranch({
    ...Object.fromEntries([...rows, ...none]),
    ...when,
    settings,
    branchId: shop.branchId,
    revenueMinor: new Map(),
  })[0];
}

const alert = iceAlert();
const sentenceOf = (rule) =>
  alertSentence({ ...alert, rule }, formats, undefined, () => 'Karim').replace(/[\u2066-\u2069]/g, '');

test('a pattern shows its working, and leads to its record', () => {
  startTranslations('en');
  expect(sentenceOf(alert.rule)).toBe(
    "Expenses from Karim's drawer came to 400.00. That is 50% of their takings. About 0.8% is usual, so this is 393.60 more.",
  );
  expect(alertLink(alert, alert.records[0])).toBe(`/expenses/${alert.refId}`);
});

test.each(LANGUAGES)('in %s every pattern names the person and the sum', (language) => {
  startTranslations(language);
  const isWhole = (sentence) =>
    sentence.includes('Karim') && sentence.includes('400.00') && !/{{|alerts\./.test(sentence);
  expect(PATTERN_RULES.map(sentenceOf).filter((sentence) => !isWhole(sentence))).toEqual([]);
});
