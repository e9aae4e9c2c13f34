import { can, stockLevelId } from '@butcher/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TillScreen } from '@/components/sales/TillScreen';
import { StageContext } from '@/hooks/core/useShop';
import { startTranslations } from '@/locales';
import { LiveView } from '@/services/sync/liveView';
import { useBooksStore } from '@/stores/booksStore';
import { useDraftStore } from '@/stores/draftStore';
import { Formats } from '@/utils/format';
import { TestCounter } from '../../domain/src/testing/testCounter';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

async function openTill() {
  startTranslations('en');
  const counter = new TestCounter();
  counter.addProduct({ name: 'Liver', priceMinor: 2500, plu: '12345' });
  counter.run('settings.update', { scaleLabels: [{ prefix: '21', itemDigits: 5, skipDigits: 0, value: 'weight' }] });
  const { books, cashier: actor } = counter;
  const { tables } = new LiveView(books, actor, []);
  useBooksStore.setState({ books: { actor, tables, queue: [], pendingCount: 0, reachable: true, syncedAt: null } });
  useDraftStore.setState({}, true);

  const [[business], [settings], [branch]] = [books.all('business'), books.all('settings'), books.all('branches')];
  const shop = {
    actor,
    can: (permission) => can(actor, permission),
    business,
    settings,
    branch,
    formats: new Formats(business),
  };
  render(
    <StageContext value={{ name: 'ready', shop }}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <TillScreen shiftId={counter.till.id} />
      </SafeAreaInsetsContext>
    </StageContext>,
  );
  await act(async () => {});
  return shop;
}

test('a key press draws no tile', async () => {
  const wordPrice = jest.spyOn((await openTill()).formats, 'amount');
  fireEvent.press(screen.getByRole('button', { name: /^Lamb leg, / }));
  for (const name of ['1', 'Decimal point', '5']) fireEvent.press(screen.getByRole('button', { name }));
  expect(screen.getByLabelText('Total, 1 line: 60.00')).toBeOnTheScreen();
  expect(wordPrice).not.toHaveBeenCalledWith(2500);
});

test('a sale redraws the tile that it sold from, and no other', async () => {
  const { formats, branch } = await openTill();
  const wordPrice = jest.spyOn(formats, 'amount');
  const { books } = useBooksStore.getState();
  const lamb = [...books.tables.products.rows.values()].find(({ name }) => name === 'Lamb leg');
  const rows = new Map(books.tables.stockLevels.rows).set(stockLevelId(branch.id, lamb.id), { qty: 1250 });
  act(() => useBooksStore.setState({ books: { ...books, tables: { ...books.tables, stockLevels: { rows } } } }));
  expect(screen.getByRole('button', { name: /^Lamb leg, .*1\.25/ })).toBeOnTheScreen();
  expect(wordPrice).not.toHaveBeenCalledWith(2500);
});

test("a scanner's keys reach an unseen field that opens no keyboard", async () => {
  await openTill();
  const field = screen.UNSAFE_getByType(TextInput);
  expect(field.props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  act(() => field.props.onSubmitEditing({ nativeEvent: { text: '2112345015002' } }));
  expect(screen.getByLabelText('Total, 1 line: 37.50')).toBeOnTheScreen();
});

describe("the scanner's field", () => {
  const LABEL = '2112345015002';
  const field = () => screen.UNSAFE_getByType(TextInput);
  const seesLabels = (count) =>
    expect(screen.getByLabelText(new RegExp(`: ${(37.5 * count).toFixed(2)}$`))).toBeOnTheScreen();

  test('reads each label once, though the phone never cleared the one before', async () => {
    await openTill();
    for (const text of [LABEL, LABEL + LABEL]) {
      act(() => field().props.onChangeText(text));
      act(() => field().props.onSubmitEditing({ nativeEvent: { text } }));
    }
    seesLabels(2);
  });

  test('takes a Tab as the end, whether it is typed or moves the focus, and takes the focus back', async () => {
    await openTill();
    act(() => field().props.onChangeText(`${LABEL}\t`));
    seesLabels(1);
    const focus = jest.spyOn(field().instance, 'focus');
    act(() => field().props.onChangeText(`${LABEL}\t${LABEL}`));
    act(() => field().props.onBlur());
    seesLabels(2);
    expect(focus).toHaveBeenCalled();
  });

  test('is made anew, and so focused, when the app comes back', async () => {
    const listen = jest.spyOn(AppState, 'addEventListener');
    await openTill();
    const before = field().instance;
    act(() => listen.mock.calls.forEach(([, changed]) => changed('active')));
    expect(field().instance === before).toBe(false);
  });
});
