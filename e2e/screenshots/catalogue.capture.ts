import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('editing the catalogue', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Colour catalogue/);
  await captureScreen(app, 'catalogue-list');

  await app.pressButton(/^Selection deadline/);
  await captureScreen(app, 'catalogue-deadline');

  await app.pressButton('Close');
  await app.pressButton('Add category');
  await app.fillField('Name', 'Gutters and fascia');
  await app.selectOption('Roof');
  await captureScreen(app, 'catalogue-category-form');

  await app.setOffline(true);
  await app.pressButton('Save');
  await captureScreen(app, 'catalogue-category-empty');

  await app.pressButton('Back');
  await app.pressButton(/^Bricks/);
  await app.pressButton('Add option');
  await app.fillField('Name', 'Hand-pressed terracotta with a raked ivory mortar joint');
  await app.selectOption('Terracotta');
  await app.fillField('Upgrade price', '12,400.50');
  await captureScreen(app, 'catalogue-option-form');

  await app.pressButton('Save');
  await captureScreen(app, 'catalogue-category');

  await app.pressButton(/^Sandstone,/);
  await captureScreen(app, 'catalogue-option-menu');

  await app.pressButton('Delete option');
  await captureScreen(app, 'catalogue-option-in-use');
});
