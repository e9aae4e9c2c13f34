import { fileURLToPath } from 'node:url';
import { BRANCH, expect, t, test } from './support/fixtures';
import { appRoutes, fillShop, withSampleId } from './support/fullShop';
import { accessibilityFaults, layoutFaults } from './support/screenAudit';

const ROUTES = appRoutes(fileURLToPath(new URL('../mobile/app', import.meta.url)));
const SIZES = {
  small: { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

/** Spares loading the app for every route. The router does not switch tabs this way, so those are loaded. */
async function visit(phone, path) {
  if (['/sale', '/shift', '/more'].includes(path)) return phone.open(path);
  await phone.page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((drawn) => setTimeout(drawn, 100));
  }, `/app${path}`);
  if (path !== '/') await expect(phone.role('heading', BRANCH), path).toBeHidden();
}

async function tour(phone, state, routes, ids = {}) {
  const faults = [];
  for (const route of routes) {
    await visit(phone, withSampleId(route, ids));
    await phone.page.getByRole('heading', { level: 1 }).last().waitFor();
    await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
    await expect(phone.text(t('common.crashed')), route).toBeHidden();
    for (const [size, viewport] of Object.entries(SIZES)) {
      await phone.page.setViewportSize(viewport);
      await phone.page.evaluate(
        () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
      );
      faults.push(...(await layoutFaults(phone.page)).map((fault) => `${route} (${size}) ${fault}`));
      await phone.snap(`tour/${state}-${size}/${route.replace(/\W+/g, '_')}`);
    }
    faults.push(...(await accessibilityFaults(phone.page)).map((fault) => `${route} ${fault}`));
  }
  expect(faults).toEqual([]);
}

test.describe.configure({ timeout: 300_000 });

test('every screen of a new shop fits and is accessible', async ({ shop }) => {
  await tour(
    await shop.ownerPhone(),
    'empty',
    ROUTES.filter((route) => !route.includes('[id]')),
  );
});

test('every screen fits and is accessible with long names and large amounts @bilingual', async ({ shop }) => {
  const ids = await fillShop(shop.owner, shop.branchId);
  await tour(await shop.ownerPhone(), 'full', ROUTES, ids);
});

test('every screen fits and is accessible when the server fails', async ({ shop }) => {
  const ids = await fillShop(shop.owner, shop.branchId);
  const phone = await shop.ownerPhone();
  await phone.page.context().route(
    (url) => !url.pathname.startsWith('/app'),
    (request) => request.fulfill({ status: 502 }),
  );
  await phone.open();
  await phone.sees(t('banner.offline', { pending: 0 }));
  await tour(
    phone,
    'failing',
    ROUTES.filter((route) => !/create|edit/.test(route)),
    ids,
  );
});
