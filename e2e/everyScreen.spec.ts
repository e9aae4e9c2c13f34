import { fileURLToPath } from 'node:url';
import { expect, t, test } from './support/fixtures';
import { appRoutes, fillShop, withSampleId } from './support/fullShop';
import { accessibilityFaults, layoutFaults } from './support/screenAudit';

const ROUTES = appRoutes(fileURLToPath(new URL('../mobile/app', import.meta.url)));
const SIZES = {
  small: { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

async function tour(phone, state, routes, ids = {}) {
  const faults = [];
  for (const route of routes) {
    // As the browser's own buttons navigate, which spares loading the app for every route.
    await phone.page.evaluate(
      (path) => {
        history.pushState(null, '', `/app${path}`);
        dispatchEvent(new PopStateEvent('popstate'));
        return new Promise((drawn) => setTimeout(drawn, 100));
      },
      withSampleId(route, ids),
    );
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

test('every screen of a new shop fits and is accessible @bilingual', async ({ shop }) => {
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
