import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('house templates and the price list', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await app.openTab('More');
  await app.pressButton(/^House templates/);
  await captureScreen(app, 'pricing-templates');

  await app.pressButton(/Acacia 24/);
  await captureScreen(app, 'pricing-template');

  await app.pressMenuAction('Save as a new template');
  await captureScreen(app, 'pricing-template-copy');

  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton(/^Price list/);
  await captureScreen(app, 'pricing-list');

  await app.fillField('Search by name or code', 'retaining');
  await app.pressButton(/retaining wall/);
  await captureScreen(app, 'pricing-list-item');
});
