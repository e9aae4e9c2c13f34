import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printDocument, shareFile } from './documents';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const shareReceipt = () => shareFile('file:///receipt.pdf', 'Receipt', 'application/pdf');

test('a share that the phone never answers does not leave its button busy', async () => {
  shareAsync.mockReturnValue(new Promise(() => {}));
  const done = jest.fn();
  void shareReceipt().then(done);
  await jest.runAllTimersAsync();
  expect(done).toHaveBeenCalled();
});

test('a share sheet that cannot open is a failure', async () => {
  shareAsync.mockRejectedValue(new Error('Unreadable'));
  await expect(shareReceipt()).rejects.toThrow('Unreadable');
});

test.each([
  ['a report is A4 with margins', undefined, { width: 596, height: 842 }, 46],
  ['a receipt fills its roll', { width: 58, height: 100 }, { width: 165, height: 284 }, 0],
])("%s, whatever the phone's text size", async (_, pageMm, paper, margin) => {
  await printDocument({ title: 'Paper', html: '<p>1</p>', pageMm });
  const margins = { top: margin, bottom: margin, left: margin, right: margin };
  expect(printAsync).toHaveBeenLastCalledWith({ html: '<p>1</p>', ...paper, margins, textZoom: 100 });
});
