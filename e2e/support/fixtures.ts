import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { startTranslations, t } from '../../mobile/locales';
import type { ApiUser } from '../../server/src/testing/apiUser';
import { emptyDatabase } from '../../server/src/testing/testDatabase';
import { waitOutTheServer } from './formWait';
import { Phone } from './phone';
import { RunningServer } from '../../server/src/testing/runningServer';

export const OWNER = 'owner@example.com';
export const CASHIER = 'cashier@example.com';
/** Someone who was given no name goes by the start of their address. */
export const [OWNER_NAME, CASHIER_NAME] = ['owner', 'cashier'];
export const BRANCH = 'Main Street';

/** A business with one branch and an invited cashier, set up through the API. */
interface Shop {
  owner: ApiUser;
  branchId: string;
  /** Both resolve once Home shows. */
  ownerPhone(): Promise<Phone>;
  cashierPhone(): Promise<Phone>;
}

interface Fixtures {
  /** Overrides for `POST /business`, such as the currency. */
  business: object;
  /** Keeps the app's one-second waits as they are, for a test of what follows one. */
  hurried: boolean;
  serverStart: { env?: Record<string, string>; nodeOptions?: string[] };
  server: RunningServer;
  newPhone(): Promise<Phone>;
  shop: Shop;
}

export const test = base.extend<Fixtures>({
  business: [{}, { option: true }],
  hurried: [false, { option: true }],

  serverStart: [{}, { option: true }],

  async server({ locale, serverStart: { env = {}, nodeOptions = [] } }, provide) {
    startTranslations(locale?.startsWith('ar') ? 'ar' : 'en');
    const database = await emptyDatabase();
    const server = await RunningServer.startWith(
      { ...(database.engine === 'postgres' && { DATABASE_URL: database.url }), ...env },
      ...nodeOptions,
      fileURLToPath(new URL('../../dist/cli.js', import.meta.url)),
    );
    await provide(server);
    await server.stop();
  },

  /** A test fails if any phone throws, or sends a request to another origin. */
  async newPhone({ browser, server, hurried }, provide) {
    const faults: string[] = [];
    const phones: Phone[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      if (!hurried) await waitOutTheServer(context);
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        const { origin } = new URL(request.url());
        if (origin !== server.url && origin !== 'null') faults.push(`Request to ${request.url()}`);
      });
      const phone = new Phone(await context.newPage(), server);
      phones.push(phone);
      await phone.open();
      return phone;
    });
    for (const { page } of phones) await page.context().close();
    expect(faults).toEqual([]);
  },

  async shop({ server, newPhone, business }, provide) {
    const owner = await server.signIn(OWNER);
    const { branchId } = await owner.setUpBusiness({ branchName: BRANCH, ...business });
    await owner.run('member.invite', { id: randomUUID(), email: CASHIER, branchIds: [branchId] });

    async function phoneOf(email: string): Promise<Phone> {
      const phone = await newPhone();
      await phone.signIn(email);
      const [home, branch] = [phone.role('button', t('home.newSale')), phone.role('button', BRANCH)];
      await home.or(branch).waitFor();
      if (await branch.isVisible()) await branch.click();
      await home.waitFor();
      return phone;
    }
    await provide({ owner, branchId, ownerPhone: () => phoneOf(OWNER), cashierPhone: () => phoneOf(CASHIER) });
  },
});

export { expect, t };
