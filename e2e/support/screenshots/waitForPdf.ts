import { expect, type Locator, type Page } from '@playwright/test';

// An empty viewer has a background and its edges. Anti-aliased text has far more colours.
const MIN_DRAWN_COLOR_COUNT = 20;
const DRAW_TIMEOUT_MS = 60_000;

async function countColors(locator: Locator): Promise<number> {
  const base64 = (await locator.screenshot()).toString('base64');
  return locator.page().evaluate(async dataUrl => {
    const image = await createImageBitmap(await (await fetch(dataUrl)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    return new Set(new Uint32Array(context.getImageData(0, 0, image.width, image.height).data.buffer)).size;
  }, `data:image/png;base64,${base64}`);
}

/** Chromium's PDF plug-in is plain grey until it has drawn a page, and sends no event when it has. */
export async function waitForPdf(page: Page): Promise<void> {
  for (const viewer of await page.locator('iframe:visible').all()) {
    await expect
      .poll(() => countColors(viewer), { timeout: DRAW_TIMEOUT_MS })
      .toBeGreaterThan(MIN_DRAWN_COLOR_COUNT);
  }
}
