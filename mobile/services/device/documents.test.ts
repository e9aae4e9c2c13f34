import { shareAsync } from 'expo-sharing';
import { shareFile } from './documents';

jest.mock('expo-print', () => ({}));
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
