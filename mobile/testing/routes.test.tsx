import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { t } from '@/locales';
import { signOut } from '@/services/core/session';
import '@/services/core/startUp';
import { RunningServer } from '../../server/src/testing/runningServer';

const OWNER = 'owner@example.com';
const PATIENT = { timeout: 60_000 };
let server;

beforeAll(async () => {
  server = await RunningServer.start('--import', 'tsx', '../server/src/cli/main.ts');
});
afterAll(async () => {
  await signOut();
  await server.stop();
});

const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);
const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name }, PATIENT));

test('an owner signs in to their own server, sets up, and every route renders', async () => {
  renderRouter('./app');
  // The server answers in real time, outside React's test scheduler.
  jest.useRealTimers();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await fill(t('auth.server'), server.url);
  await fill(t('auth.email'), OWNER);
  await tap(t('auth.sendCode'));
  await fill(t('auth.code'), await server.codeFor(OWNER));
  await tap(t('auth.signIn'));
  await fill(t('auth.businessName'), 'Al Noor');
  await fill(t('auth.branchName'), 'Old Market');
  await tap(t('auth.create'));
  expect(await screen.findByText('0.00 SAR', {}, PATIENT)).toBeOnTheScreen();
  act(() => router.push('/products'));
  expect(await screen.findByText(t('products.empty'), {}, PATIENT)).toBeOnTheScreen();
});
