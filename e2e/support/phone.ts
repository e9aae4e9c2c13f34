import { expect, type Locator, type Page } from '@playwright/test';
import { currentLanguage, t } from '../../mobile/locales';
import type { RunningServer } from '../../server/src/testing/runningServer';

/** One person's phone: a browser profile of its own, driven by what is on the screen. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly server: RunningServer,
  ) {}

  /** Loads the app afresh at a route. First see a saved form leave, or its going back may undo this. */
  async open(route = '/'): Promise<void> {
    await this.page.goto(`${this.server.url}/app${route}`);
  }

  /** Roles skip the screens underneath, and an open dialog's element comes last. */
  role(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  tap(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Promise<void> {
    return this.role(role, name).click();
  }

  fill(label: string, value: string): Promise<void> {
    return this.role('textbox', label).fill(value);
  }

  /** Visible text, ignoring the marks that keep numbers and names in order. */
  text(text: string): Locator {
    const characters = [...text.replace(/[\u2066-\u2069]/g, '')].map((character) =>
      character.replace(/[.*+?^${}()|[\]\\/]/, '\\$&'),
    );
    return this.page
      .getByText(new RegExp(characters.join('[\\u2066-\\u2069]*')))
      .filter({ visible: true })
      .last();
  }

  sees(text: string): Promise<void> {
    return expect(this.text(text)).toBeVisible();
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  async signIn(email: string): Promise<void> {
    await this.fill(t('auth.email'), email);
    await this.tap(t('auth.sendCode'));
    await this.fill(t('auth.code'), await this.server.codeFor(email));
    await this.tap(t('auth.signIn'));
  }

  /** Prints what the app last sent to the printer as a PDF, and resolves to each page's width in millimetres. */
  async printedPages(name: string): Promise<number[]> {
    const folder = process.env.SCREENSHOTS;
    const paper = await this.page.context().newPage();
    await paper.setContent((await this.page.locator('#print-frame').getAttribute('srcdoc')) ?? '');
    const pdf = await paper.pdf({
      format: 'A4',
      preferCSSPageSize: true,
      path: folder && `${folder}/${name}-${currentLanguage()}.pdf`,
    });
    await paper.close();
    return [...pdf.toString('latin1').matchAll(/MediaBox \[0 0 ([\d.]+)/g)].map(([, points]) =>
      Math.round((Number(points) * 25.4) / 72),
    );
  }

  /** With `SCREENSHOTS` set to a folder, saves what the screen shows. */
  async snap(name: string): Promise<void> {
    const folder = process.env.SCREENSHOTS;
    if (folder)
      await this.page.screenshot({ path: `${folder}/${name}-${currentLanguage()}.png`, animations: 'disabled' });
  }
}
