import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { t } from '@/locales';
import { syncNow } from '@/services/core/openBooks';
import { signOut } from '@/services/core/session';
import '@/services/core/startUp';
import { appRoutes, fillShop, withSampleId } from '../../e2e/support/fullShop';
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

  const owner = await server.signIn(OWNER);
  const ids = await fillShop(owner, owner.session.branchIds[0]);
  await syncNow();
  for (const route of appRoutes('./app')) {
    const path = withSampleId(route, ids);
    await act(async () => router.navigate(path));
    await waitFor(() => expect(screen.queryByLabelText(t('common.loading'))).toBeNull(), PATIENT);
    const broken = [t('common.crashed'), t('common.notFound'), t('failures.NOT_FOUND')].filter((text) =>
      screen.queryByText(text),
    );
    expect({ route, broken, titled: screen.queryAllByRole('heading').length > 0 }).toEqual({
      route,
      broken: [],
      titled: true,
    });
    await act(async () => router.canDismiss() && router.dismissAll());
  }
});
