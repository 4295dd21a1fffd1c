import { join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/testing/startTestServer';
import type { AppPage } from './AppPage';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/screenshots');
// Layout settles after a resize with no event that marks the end.
const SETTLE_DELAY_MS = 250;
const LOADING_PHOTO_SELECTOR = ':is([role="img"], [aria-hidden="true"])[aria-busy="true"]:visible';

// The default variant is last, so that the test continues in it.
const VARIANTS = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

// SCREENSHOT_VARIANTS=1 captures only the default variant, for a quick look.
const SELECTED_VARIANTS = VARIANTS.slice(-Number(process.env.SCREENSHOT_VARIANTS ?? VARIANTS.length));

async function waitForPhotos(page: Page): Promise<void> {
  await expect(page.locator(LOADING_PHOTO_SELECTOR)).toHaveCount(0);
  await page.waitForFunction(() => Array.from(document.images).every(image => image.complete));
}

/** Writes build/screenshots/<scheme>-<width>/<name>.png for each variant, with `subject` scrolled into view. */
export async function captureScreen({ page }: AppPage, name: string, subject?: Locator): Promise<void> {
  for (const { colorScheme, width, height } of SELECTED_VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await subject?.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await waitForPhotos(page);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${colorScheme}-${width}`, `${name}.png`) });
  }
}
