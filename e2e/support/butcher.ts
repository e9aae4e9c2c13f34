import { expect } from '@playwright/test';
import { addLine, weigh } from './batchSteps';
import { reverseBecause, saveAndClose } from './dialogSteps';
import { money } from './figures';
import { t } from './fixtures';
import type { Phone } from './phone';
import { addToBasket, ringSale } from './saleSteps';
import { seesFigure } from './shiftSteps';

export const SUPPLIER = 'Hill Farm';

/** The owner at work, by the screens alone. A step that saves a record resolves to the route of its page. */
export class Butcher {
  constructor(readonly phone: Phone) {}

  /** Goes there as a link would, so that it also works offline. */
  async go(route: string): Promise<void> {
    await this.phone.page.evaluate((path) => {
      history.pushState(null, '', `/app${path}`);
      dispatchEvent(new PopStateEvent('popstate'));
    }, route);
  }

  async pick(label: string, option: string): Promise<void> {
    await this.phone.tap(new RegExp(`^${label}: `));
    await this.phone.page.getByRole('dialog').getByText(option, { exact: true }).click();
  }

  async fillBatch(cost: string, cuts: Record<string, string>): Promise<void> {
    const { phone } = this;
    await this.go('/batches/create');
    await this.pick(t('batches.supplier'), SUPPLIER);
    await phone.fill(t('batches.liveWeight'), '100');
    await phone.fill(t('batches.carcassWeight'), '60');
    await phone.fill(t('batches.cost'), cost);
    for (const [name, kg] of Object.entries(cuts)) {
      if (await phone.role('textbox', t('cutEditor.weightOf', { name })).isVisible()) await weigh(phone, name, kg);
      else await addLine(phone, 'cuts', name, kg);
    }
  }

  /** Taps Save, and the answer if one is given. */
  async saveBatch(answer?: string): Promise<string> {
    await this.phone.tap(t('common.save'));
    if (answer) await this.phone.tap(answer);
    await this.phone.role('button', t('batches.correct')).waitFor();
    return this.route();
  }

  async batch(cost: string, cuts: Record<string, string>): Promise<string> {
    await this.fillBatch(cost, cuts);
    return this.saveBatch();
  }

  async correct(batch: string, retype: () => Promise<unknown>): Promise<string> {
    await this.go(batch);
    await this.phone.tap(t('batches.correct'));
    await this.phone.fill(t('batches.correctReason'), 'Mistyped');
    await retype();
    return this.saveBatch();
  }

  async buy(name: string, qty: string, cost: string): Promise<void> {
    const { phone } = this;
    await this.go('/purchases');
    await phone.tap(t('purchases.add'));
    await this.pick(t('purchases.supplier'), SUPPLIER);
    await phone.tap(t('purchases.addLine'));
    await phone.page.getByRole('dialog').getByText(name, { exact: true }).click();
    await phone.fill(t('inventory.qty'), qty);
    await phone.fill(t('purchases.cost'), cost);
    await phone.tap(t('common.save'));
    await phone.role('heading', t('purchases.title')).waitFor();
  }

  async reverse(): Promise<void> {
    await this.phone.tap(t('reversal.reverse'));
    await reverseBecause(this.phone, 'Typed twice');
  }

  async sell(name: string, keys: string): Promise<void> {
    await this.go('/sale');
    await ringSale(this.phone, name, keys);
  }

  /** Offline, when the books have none. */
  async sellAnyway(name: string, keys: string): Promise<void> {
    await this.go('/sale');
    await addToBasket(this.phone, name, keys);
    await this.phone.tap(t('common.methods.cash'));
    await this.phone.tap(t('till.sellAnyway'));
    await this.phone.role('button', t('receipt.print')).waitFor();
  }

  async adjust(product: { id: string }, kind: 'count' | 'waste' | 'transfer', qty: string): Promise<void> {
    const { phone } = this;
    await this.go(`/inventory/${product.id}`);
    await phone.tap(t(`inventory.${kind}.action`));
    await phone.fill(t(kind === 'count' ? 'inventory.counted' : 'inventory.qty'), qty);
    await phone.fill(t('common.reason'), 'As noted');
    await saveAndClose(phone);
  }

  async offline<Result>(work: () => Promise<Result>): Promise<Result> {
    await this.phone.setOffline(true);
    const result = await work();
    await this.phone.setOffline(false);
    await expect(this.phone.page.getByText(t('banner.offline', { pending: 1 }))).toHaveCount(0);
    return result;
  }

  async seesStock(product: { id: string }, qty: string, value: string): Promise<void> {
    await this.go(`/inventory/${product.id}`);
    await seesFigure(this.phone, t('inventory.value'), money(value));
    await expect(this.phone.page.getByText(qty, { exact: true }).filter({ visible: true }).first()).toBeVisible();
  }

  /** With no gain or loss beside it. */
  async seesProfit(cogs: string, net: string): Promise<void> {
    await this.go('/reports');
    await seesFigure(this.phone, t('reports.cogs'), cogs);
    await seesFigure(this.phone, t('reports.netProfit'), net);
    await seesFigure(this.phone, t('reports.result'), net);
    await expect(this.phone.text(t('reports.costCorrections'))).toBeHidden();
  }

  route(): string {
    return new URL(this.phone.page.url()).pathname.replace('/app', '');
  }
}
