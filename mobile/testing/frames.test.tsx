import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack, Tabs } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform, Text, View } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaView } from 'react-native-safe-area-context';
import { z } from 'zod';
import { create } from 'zustand';
import More from '@/app/(tabs)/more';
import { FormDialog } from '@/components/dialogs/FormDialog';
import { FormSheet } from '@/components/dialogs/FormSheet';
import { PickDialog } from '@/components/dialogs/PickDialog';
import { Popup } from '@/components/dialogs/Popup';
import { DayBox } from '@/components/form/DayBox';
import { TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { TextBox } from '@/components/form/TextBox';
import { AppCrash } from '@/components/layout/AppCrash';
import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { Screen } from '@/components/layout/Screen';
import { BannerForVoiceOver } from '@/components/layout/SyncBanner';
import { useIsReachable } from '@/hooks/core/useBooks';
import { useDraft } from '@/hooks/core/useDraft';
import { useSavingForm } from '@/hooks/core/useSavingForm';
import { StageContext } from '@/hooks/core/useShop';
import { startTranslations } from '@/locales';
import { useBooksStore } from '@/stores/booksStore';

// SheetFrame.test.tsx has the sliding frame. Here the rules around it run in the plain one.
jest.mock('@/components/dialogs/SheetFrame', () => ({
  __esModule: true,
  default: jest.requireActual('@/components/dialogs/Popup').Popup,
}));

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const QUESTION = 'Leave without saving what you typed?';
const onIos = Platform.OS === 'ios';

beforeAll(() => startTranslations('en'));

async function open(Page) {
  renderRouter({
    _layout: () => (
      <SafeAreaInsetsContext value={INSETS}>
        <Stack
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
        />
      </SafeAreaInsetsContext>
    ),
    '(tabs)/_layout': () => <Tabs screenOptions={{ headerShown: false }} />,
    '(tabs)/index': () => <Screen title="Home" />,
    page: Page,
  });
  await act(async () => router.push('/page'));
}

const tap = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const emit = (event, payload?) => act(async () => DeviceEventEmitter.emit(event, payload));
const goBack = () => (onIos ? tap('Back') : emit('hardwareBackPress'));
const topModal = () => screen.UNSAFE_getAllByType(Modal).at(-1).props;
const finishDismissal = () => act(async () => onIos && topModal().onDismiss());
const useNameForm = () =>
  useSavingForm({ schema: z.object({ name: z.string() }), defaults: { name: '' }, save: async () => {} });

function NameScreen() {
  const form = useNameForm();
  return (
    <FormScreen title="Supplier" form={form}>
      <TextField control={form.control} name="name" label="Name" />
    </FormScreen>
  );
}

test('a double tap opens a screen once', async () => {
  renderRouter({
    _layout: () => <Stack />,
    index: () => (
      <StageContext value={{ name: 'ready', shop: { actor: { role: 'owner' } } }}>
        <More />
      </StageContext>
    ),
    sales: () => <Screen title="Sales" />,
  });
  const row = screen.getByRole('button', { name: 'Sales' });
  await act(async () => [row, row].forEach((tapped) => fireEvent.press(tapped)));
  expect(screen).toHavePathname('/sales');
  await goBack();
  expect(screen).toHavePathname('/');
});

test('going back leaves an untouched form at once', async () => {
  await open(NameScreen);
  await goBack();
  expect(screen).toHavePathname('/');
});

test('going back from a form with typed text asks first', async () => {
  await open(NameScreen);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Hassan');
  await goBack();
  await tap('Keep editing');
  expect(screen).toHavePathname('/page');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hassan');

  await goBack();
  await tap('Discard');
  await finishDismissal();
  expect(screen).toHavePathname('/');
});

test.each([
  ['sheet', FormSheet],
  ['dialog', FormDialog],
])('going back from a %s with typed text asks first, and its two modals close in turn', async (_, Frame) => {
  const onClose = jest.fn();
  await open(function Sheet() {
    const form = useNameForm();
    return (
      <Frame title="Payment" form={form} onClose={onClose}>
        <TextField control={form.control} name="name" label="Name" />
      </Frame>
    );
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Hassan');
  await act(async () => topModal().onRequestClose());
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  await act(async () => topModal().onRequestClose());
  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hassan');
  expect(onClose).not.toHaveBeenCalled();

  await act(async () => topModal().onRequestClose());
  await tap('Discard');
  expect(onClose).toHaveBeenCalledTimes(onIos ? 0 : 1);
  await finishDismissal();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('adding from a list waits on iOS until the list has gone', async () => {
  const onAdd = jest.fn();
  await open(() => <PickDialog title="Supplier" options={[]} onPick={jest.fn()} onAdd={onAdd} onClose={jest.fn()} />);
  await tap('Add');
  expect(onAdd).toHaveBeenCalledTimes(onIos ? 0 : 1);
  await finishDismissal();
  expect(onAdd).toHaveBeenCalledTimes(1);
});

test('screens and dialogs keep clear of the notch and the home bar', async () => {
  await open(() => (
    <Screen title="Page">
      <Popup title="Dialog" fixed onClose={jest.fn()}>
        <Text>Inside</Text>
      </Popup>
    </Screen>
  ));
  // In the tabs the bar takes the bottom edge. No list of edges means all four.
  expect(screen.UNSAFE_getAllByType(SafeAreaView).map(({ props }) => props.edges)).toEqual([
    { top: 'additive', left: 'additive', right: 'additive', bottom: 'off' },
    undefined,
  ]);
  const card = screen.UNSAFE_getByType(Popup).findAllByType(View).at(-1);
  expect(card.children[0]).toHaveStyle({ marginTop: 47 + 16, marginBottom: 34 + 16 });
});

test('a form makes room for the keyboard, and takes all of it back', async () => {
  await open(NameScreen);
  const body = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
  const layout = { x: 0, y: 100, width: 390, height: 710 };
  await act(async () => body.props.onLayout({ persist() {}, nativeEvent: { layout } }));
  await emit(onIos ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates: { screenY: 500, height: 310 } });
  expect(body).toHaveStyle({ paddingBottom: 310 });

  // Android reports the height between its two bars as where the closed keyboard starts.
  await emit(onIos ? 'keyboardWillHide' : 'keyboardDidHide', { endCoordinates: { screenY: 763, height: 0 } });
  expect(body).toHaveStyle({ paddingBottom: 0 });
});

test.each([
  [',', '1.255'],
  ['.', '1,255'],
])('where the decimal mark is "%s", 1,255 is taken as %s', async (decimalSeparator, taken) => {
  jest.spyOn(jest.requireMock('expo-localization'), 'getLocales').mockReturnValueOnce([{ decimalSeparator }]);
  const onChangeText = jest.fn();
  await open(() => <TextBox label="Weight" inputMode="decimal" onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('Weight'), '1,255');
  expect(onChangeText).toHaveBeenCalledWith(taken);
});

test("a redraw gives the date picker no new handler, which on Android would undo the user's choice", async () => {
  await open(function Day() {
    const [note, setNote] = useDraft<string>('besideDay');
    return (
      <StageContext value={{ name: 'ready', shop: { formats: { day: String } } }}>
        <TextBox label="Note" value={note ?? ''} onChangeText={setNote} />
        <DayBox label="From" value="2025-03-04" onChange={() => {}} />
      </StageContext>
    );
  });
  const note = screen.getByLabelText('Note');
  await tap('From: 2025-03-04');
  const handler = () => screen.UNSAFE_getByType('DateTimePicker').props.onChange;
  const first = handler();
  fireEvent.changeText(note, 'x');
  expect(handler()).toBe(first);
});

test("a screen reader says a field's error once, as it appears", async () => {
  const said = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await open(function Weighing() {
    const [typed, setTyped] = useDraft<string>('weight');
    return <TextBox label="Weight" error={typed ? 'Not a number' : undefined} onChangeText={setTyped} />;
  });
  for (const typed of ['x', 'xy']) fireEvent.changeText(screen.getByLabelText('Weight'), typed);
  expect(said.mock.calls).toEqual([['Weight: Not a number', { queue: true }]]);
});

test('VoiceOver is told of a lost connection, which TalkBack reads from the banner', async () => {
  const said = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await open(() => (
    <Screen title="Page">
      <BannerForVoiceOver />
    </Screen>
  ));
  await act(async () => useBooksStore.setState({ books: { reachable: false, pendingCount: 2 } }));
  expect(screen.getByText('Offline – 2 pending')).toBeOnTheScreen();
  expect(said.mock.calls).toEqual(onIos ? [['Offline – 2 pending', { queue: true }]] : []);
  await act(async () => useBooksStore.setState({ books: null }));
});

test('a screen behind another is not redrawn for a change in the books, and catches up when it comes back', async () => {
  const drawn = jest.fn();
  await open(function Connection() {
    const reachable = useIsReachable();
    drawn(reachable);
    return <Text>{reachable ? 'Online' : 'Offline'}</Text>;
  });
  await act(async () => router.push('/'));
  await act(async () => useBooksStore.setState({ books: { reachable: true, pendingCount: 0 } }));
  expect(drawn).not.toHaveBeenCalledWith(true);
  await act(async () => router.back());
  expect(screen.getByText('Online')).toBeOnTheScreen();
  await act(async () => useBooksStore.setState({ books: null }));
});

test('a crashed screen offers another try and a way back, and its draft is kept', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let faulty = true;
  await open(function Fragile() {
    const [note, setNote] = useDraft<string>('note');
    if (note && faulty) throw new Error('A fault in drawing');
    return <TextBox label="Note" value={note ?? ''} onChangeText={setNote} />;
  });
  fireEvent.changeText(screen.getByLabelText('Note'), 'Two sheep');
  expect(screen.getByText(/^This screen stopped working/)).toBeOnTheScreen();
  await tap('Back');
  expect(screen).toHavePathname('/');

  await act(async () => router.push('/page'));
  faulty = false;
  await tap('Try again');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Two sheep');
  logged.mockRestore();
});

test.each([
  ['gets its text back', false, 'Hassan'],
  ['does not offer again what it had saved', true, ''],
])('after a crash, a form with no draft %s', async (_, saved, shown) => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const useFaulty = create(() => false);
  await open(function Fragile() {
    if (useFaulty()) throw new Error('A fault in drawing');
    return <NameScreen />;
  });
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Hassan'));
  if (saved) await tap('Save');
  for (const faulty of [true, false]) await act(async () => useFaulty.setState(faulty));
  await tap('Try again');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(shown);
  logged.mockRestore();
});

test('a crash in the frame around the screens offers another try', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let faulty = true;
  function Frame() {
    if (faulty) throw new Error('A fault in the frame');
    return <Stack />;
  }
  renderRouter({ _layout: { default: Frame, ErrorBoundary: AppCrash }, index: () => <Text>Home</Text> });
  faulty = false;
  await tap('Try again');
  expect(screen.getByText('Home')).toBeOnTheScreen();
  logged.mockRestore();
});
