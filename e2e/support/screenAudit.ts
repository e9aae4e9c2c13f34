import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function accessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
}

/** Targets under 48 px, text that runs off the screen, and strings that were never worded. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];
    const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
    for (const element of root.querySelectorAll<HTMLElement>('*')) {
      const box = element.getBoundingClientRect();
      if (box.width === 0 || element.closest('[aria-hidden="true"], svg')) continue;
      const name = (element.ariaLabel ?? element.textContent ?? '').slice(0, 50);

      const isTarget = element.matches(
        'button, a[href], input, textarea, [role=radio], [role=checkbox], [role=button]',
      );
      const tooNarrow = box.width < 47.5 && !element.matches('input');
      if (isTarget && (box.height < 47.5 || tooNarrow))
        faults.push(`small target ${Math.round(box.width)}×${Math.round(box.height)}: ${name}`);

      const ownText = [...element.childNodes]
        .flatMap((node) => (node.nodeType === Node.TEXT_NODE ? [node.textContent] : []))
        .join('');
      if (!ownText.trim() || element.matches('script, noscript, style')) continue;
      if (box.left < -1 || box.right > innerWidth + 1) faults.push(`off the screen: ${name}`);
      if (/{{|undefined|NaN|^[a-z]+(\.[a-zA-Z]+)+$/.test(ownText)) faults.push(`not worded: ${ownText}`);
    }
    return faults;
  });
}
