import { join } from 'node:path';
import { expect, type Locator, type Page, test } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../../dev/testing/startTestServer';
import type { AppPage } from './AppPage';
import { scaleText, setWindowFontScale } from './screenshots/fontScale';
import { listAccessibilityFaults } from './screenshots/listAccessibilityFaults';
import { listTextFaults } from './screenshots/listTextFaults';
import { waitForPdf } from './screenshots/waitForPdf';
import { CAPTURE_ANNOTATION, FAULT_ANNOTATION, formatCapture } from './screenshots/CaptureReporter';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/screenshots');
// Layout settles after a resize with no event that marks the end.
const SETTLE_DELAY_MS = 250;
const LOADING_PHOTO_SELECTOR = ':is([role="img"], [aria-hidden="true"])[aria-busy="true"]:visible';

// The default variant is last, so that the test continues in it.
const VARIANTS = [
  { name: 'dark-320', colorScheme: 'dark', width: 320, height: 568, fontScale: 1, isAudited: false },
  { name: 'large-text', colorScheme: 'light', width: 390, height: 844, fontScale: 2, isAudited: false },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844, fontScale: 1, isAudited: true },
  { name: 'light-320', colorScheme: 'light', width: 320, height: 568, fontScale: 1, isAudited: false },
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844, fontScale: 1, isAudited: true },
] as const;

// SCREENSHOT_VARIANTS=1 captures only the default variant, for a quick look.
const SELECTED_VARIANTS = VARIANTS.slice(-Number(process.env.SCREENSHOT_VARIANTS ?? VARIANTS.length));

async function waitForPhotos(page: Page): Promise<void> {
  await expect(page.locator(LOADING_PHOTO_SELECTOR)).toHaveCount(0);
  await page.waitForFunction(() => Array.from(document.images).every(image => image.complete));
}

async function applyVariant(page: Page, variant: (typeof VARIANTS)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await setWindowFontScale(page, variant.fontScale);
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await scaleText(page, variant.fontScale);
}

async function annotateRoute(page: Page): Promise<void> {
  // React Navigation keeps the focused route's name in the document's title.
  const routeName = await page.title();
  const role = await page.evaluate(
    () => JSON.parse(localStorage.getItem('session') ?? 'null')?.membership?.role as string | undefined,
  );
  const description = formatCapture(routeName, role ?? 'visitor');
  test.info().annotations.push({ type: CAPTURE_ANNOTATION, description });
}

/**
 * Writes build/screenshots/<variant>/<name>.png for each variant, with `subject` scrolled into view.
 * A layout or accessibility fault fails the run, not the test: a failed test would reseed its server.
 */
export async function captureScreen({ page }: AppPage, name: string, subject?: Locator): Promise<void> {
  for (const variant of SELECTED_VARIANTS) {
    await applyVariant(page, variant);
    await subject?.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await waitForPhotos(page);
    await waitForPdf(page);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, variant.name, `${name}.png`) });
    const faults = [
      ...(await listTextFaults(page)),
      ...(variant.isAudited ? await listAccessibilityFaults(page) : []),
    ];
    for (const fault of faults) {
      test
        .info()
        .annotations.push({ type: FAULT_ANNOTATION, description: `${variant.name}/${name}: ${fault}` });
    }
  }
  await annotateRoute(page);
}
