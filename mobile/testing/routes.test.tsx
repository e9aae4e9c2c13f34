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

async function sellMince(owner) {
  const sales = async () => (await owner.pull()).changes.sales;
  const before = (await sales()).length;
  await act(async () => router.navigate('/sale'));
  for (const name of [/لحم مفروم/, '1', t('till.point'), '5', t('common.methods.cash')]) await tap(name);
  await screen.findByText(t('till.sold', { amount: '60.00' }), {}, PATIENT);
  await syncNow();
  const after = await sales();
  expect(after).toHaveLength(before + 1);
  expect(after).toContainEqual(expect.objectContaining({ totalMinor: 6000, method: 'cash' }));
}

test('an owner signs in to their own server, sets up, opens every route, and rings up a sale', async () => {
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
    // A route that only leads to another has no heading in between.
    await waitFor(() => {
      expect(screen.queryByLabelText(t('common.loading')) ? route : null).toBeNull();
      expect({ route, titled: screen.queryAllByRole('heading').length > 0 }).toEqual({ route, titled: true });
    }, PATIENT);
    const broken = [t('common.crashed'), t('common.notFound'), t('failures.NOT_FOUND')].filter((text) =>
      screen.queryByText(text),
    );
    expect({ route, broken }).toEqual({ route, broken: [] });
    await act(async () => router.canDismiss() && router.dismissAll());
  }

  await sellMince(owner);
});
