import type { Page } from '@playwright/test';
import axeCore from 'axe-core';

/** In the page, once its source has run there. */
declare const axe: typeof axeCore;

export async function accessibilityFaults(page: Page): Promise<string[]> {
  // Loading it takes longer than a check, so a page gets it once.
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(axeCore.source);
  const violations = await page.evaluate(
    async () => (await axe.run({ iframes: false, resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
}

/**
 * Targets under 48 px, strings that were never worded, a scrolling part left with no room, and text that runs off the
 * screen or out of its box. With `wholeWords`, also a word or a figure that breaks across lines.
 */
export function layoutFaults(page: Page, wholeWords: boolean): Promise<string[]> {
  return page.evaluate((checkWords) => {
    const scrolls = (element: Element): boolean => /auto|scroll/.test(getComputedStyle(element).overflowY);

    const inSidewaysList = (element: Element | null): boolean =>
      !!element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || inSidewaysList(element.parentElement));

    function spills(text: HTMLElement): boolean {
      if (getComputedStyle(text).display === 'inline') return false;
      const { left, right, top, bottom } = text.getBoundingClientRect();
      for (let frame = text.parentElement; frame && !scrolls(frame); frame = frame.parentElement) {
        const { display, position } = getComputedStyle(frame);
        if (display === 'contents' || display === 'inline') continue;
        const box = frame.getBoundingClientRect();
        if (Math.max(box.left - left, right - box.right, box.top - top, bottom - box.bottom) > 2) return true;
        if (position === 'absolute' || position === 'fixed') break;
      }
      return false;
    }

    // An e-mail address has no better place to break.
    function brokenWord(node: Text): string | undefined {
      return [...node.data.matchAll(/(?<![@.\p{L}])(\p{L}+(?![@.]?\p{L})|\d[\d,.]*\d)/gu)].find(
        ({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ bottom }) => Math.round(bottom / 10))).size > 1;
        },
      )?.[0];
    }

    const faults: string[] = [];
    const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
    for (const element of root.querySelectorAll<HTMLElement>('*')) {
      const box = element.getBoundingClientRect();
      if (box.width === 0 || element.closest('[aria-hidden="true"], svg, script, noscript, style')) continue;
      const name = (element.ariaLabel ?? element.textContent ?? '').slice(0, 50);
      const isTarget = element.matches(
        'button, a[href], input, textarea, [role=radio], [role=checkbox], [role=button]',
      );
      const tooNarrow = box.width < 47.5 && !element.matches('input');
      if (isTarget && (box.height < 47.5 || tooNarrow))
        faults.push(`small target ${Math.round(box.width)}×${Math.round(box.height)}: ${name}`);
      // The till's other lines may have one row, since its total opens the whole basket.
      const leastRoom = element.dataset.testid === 'other-lines' ? 48 : 96;
      if (!isTarget && scrolls(element) && box.height < Math.min(leastRoom, element.scrollHeight - 8))
        faults.push(`${Math.round(box.height)} px to scroll in: ${name}`);

      const nodes = [...element.childNodes].filter((node) => node instanceof Text);
      const ownText = nodes.map(({ data }) => data).join('');
      if (!ownText.trim() || (isTarget && element.matches('textarea'))) continue;
      if (inSidewaysList(element)) continue;
      if (box.left < -1 || box.right > innerWidth + 1) faults.push(`off the screen: ${name}`);
      else if (spills(element)) faults.push(`out of its box: ${name}`);
      if (/{{|undefined|NaN|^[a-z]+(\.[a-zA-Z]+)+$/.test(ownText)) faults.push(`not worded: ${ownText}`);
      const broken = checkWords && nodes.map(brokenWord).find(Boolean);
      if (broken) faults.push(`broken across lines: ${broken}`);
    }
    return faults;
  }, wholeWords);
}
