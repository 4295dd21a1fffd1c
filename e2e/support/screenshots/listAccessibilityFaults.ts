import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];
// It requires `tabindex` on a scrolling DOM element. A phone's screen reader scrolls a native scroll view itself.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Lists axe's serious and critical findings. */
export async function listAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The only frame is the browser's PDF viewer, which stands in for the phone's.
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary?.replace(/\s+/g, ' ')} in ${html}`),
    );
}
