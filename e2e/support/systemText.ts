import type { Page } from '@playwright/test';

/** What React keeps of an element, as far as it is read here. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** react-native-web reports a `fontScale` of 1 for good, so from the next load on it reads the test's instead. */
export async function allowSystemText(page: Page): Promise<void> {
  await page.route('**/js/web/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('window={fontScale:1,', 'window={fontScale:self.fontScale??1,');
    await route.fulfill({ response, body });
  });
}

/** Draws every text on the screen as a phone with this text size would, within the limits that the app sets for each. */
export function setSystemText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(async (scale) => {
    const drawn = (): Promise<unknown> =>
      new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));

    function growthOf(text: Element): number {
      const [, own] = Object.entries(text).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      // The props are on the components between this element and the one around it.
      for (
        let fiber = (own as Fiber | undefined)?.return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      ) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
      }
      return scale;
    }

    document.getElementById('system-text')?.remove();
    Object.assign(self, { fontScale: scale });
    visualViewport?.dispatchEvent(new Event('resize'));
    await drawn();
    if (scale === 1) return;

    const texts = [...document.querySelectorAll<HTMLElement>('body *')].filter(
      (element) =>
        !element.closest('svg') &&
        (element.matches('input, textarea') || [...element.childNodes].some((node) => node instanceof Text)),
    );
    const rules = new Map<string, string>();
    for (const text of texts) {
      const [growth, { fontSize, lineHeight }] = [growthOf(text), getComputedStyle(text)];
      const grown = (size: string): string => (size.endsWith('px') ? `${parseFloat(size) * growth}px` : size);
      rules.set(
        (text.dataset.text = `${grown(fontSize)}/${grown(lineHeight)}`),
        `font-size: ${grown(fontSize)} !important; line-height: ${grown(lineHeight)} !important`,
      );
    }
    const textContent = [...rules].map(([name, rule]) => `[data-text="${name}"] { ${rule} }`).join('\n');
    document.head.append(Object.assign(document.createElement('style'), { id: 'system-text', textContent }));
    await drawn();
  }, fontScale);
}
