import { expect } from '@playwright/test';
import { t } from '../../mobile/locales';
import { BRANCH } from './fixtures';
import type { Phone } from './phone';
import { accessibilityFaults, layoutFaults } from './screenAudit';
import { setSystemText } from './systemText';

const SMALL = { width: 360, height: 640 };

/** Each is a window and a size of system text. The order spares changes of window. */
const DEVICES = {
  tablet: { viewport: { width: 820, height: 1180 }, fontScale: 1 },
  phone: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  sideways: { viewport: { width: 640, height: 360 }, fontScale: 1 },
  'large-text': { viewport: SMALL, fontScale: 1.3 },
  'largest-text': { viewport: SMALL, fontScale: 2 },
  small: { viewport: SMALL, fontScale: 1 },
};
type Device = keyof typeof DEVICES;

export const UPRIGHT: Device[] = ['tablet', 'phone', 'large-text', 'largest-text', 'small'];
export const SMALL_PHONE: Device[] = ['largest-text', 'small'];

/** Goes from screen to screen, and collects what is wrong with each on each device. */
export class Tour {
  readonly faults: string[] = [];

  constructor(
    private readonly phone: Phone,
    private readonly title: string,
    private readonly devices: Device[],
  ) {}

  /** Spares loading the app for every route. The router does not switch tabs this way, so those are loaded. */
  async visit(path: string): Promise<void> {
    const { phone } = this;
    if (['/sale', '/shift', '/more'].includes(path)) await phone.open(path);
    else {
      await phone.page.evaluate((address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
        return new Promise((drawn) => setTimeout(drawn, 100));
      }, `/app${path}`);
      if (path !== '/') await expect(phone.role('heading', BRANCH), path).toBeHidden();
    }
    await phone.page.getByRole('heading', { level: 1 }).last().waitFor();
  }

  async inspectLoaded(name: string): Promise<void> {
    await expect(this.phone.page.getByRole('progressbar'), name).toHaveCount(0);
    await this.inspect(name);
  }

  async inspect(name: string, devices = this.devices): Promise<void> {
    const { phone } = this;
    const { page } = phone;
    await expect(phone.text(t('common.crashed')), name).toBeHidden();
    for (const device of devices) {
      const { viewport, fontScale } = DEVICES[device];
      if (page.viewportSize()?.width !== viewport.width) await page.setViewportSize(viewport);
      await setSystemText(page, fontScale);
      // At twice its size a long word or a ten-digit sum is wider than a small phone, and may break.
      const found = await layoutFaults(page, fontScale < 2);
      this.faults.push(...new Set(found.map((fault) => `${name} (${device}) ${fault}`)));
      await phone.snap(`tour/${this.title}-${device}/${name.replace(/\W+/g, '_')}`);
    }
    this.faults.push(...(await accessibilityFaults(page)).map((fault) => `${name} ${fault}`));
  }
}
