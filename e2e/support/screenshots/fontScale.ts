import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Sets the `fontScale` that `useWindowDimensions` reports. */
export function setWindowFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    document.documentElement.dataset.fontScale = String(scale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/** Enlarges rendered text as a phone does: font size and line height, up to `maxFontSizeMultiplier`. */
export function scaleText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    // react-native-web drops the prop, so it is read from the React tree.
    function getMaxMultiplier(element: HTMLElement): number {
      let fiber = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber$'),
      )?.[1] as Fiber | null;
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
        fiber = fiber.return;
      }
      return fiber?.memoizedProps?.maxFontSizeMultiplier ?? scale;
    }

    const elements = [
      ...document.querySelectorAll<HTMLElement>('#root :is([dir="auto"], span, input, textarea)'),
    ];
    for (const { style } of elements) {
      style.removeProperty('font-size');
      style.removeProperty('line-height');
    }
    if (scale === 1) {
      return;
    }
    const metrics = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, multiplier: Math.min(scale, getMaxMultiplier(element)) };
    });
    for (const { element, fontSize, lineHeight, multiplier } of metrics) {
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  }, fontScale);
}
