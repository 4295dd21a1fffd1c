import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('company settings for an admin', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Company settings/);
  await captureScreen(app, 'company-settings');

  await app.setOffline(true);
  await app.fillField('GST or tax rate', '110');
  await app.pressButton('Save');
  await captureScreen(app, 'company-settings-error');

  await app.getField('Standard inclusions').scrollIntoViewIfNeeded();
  await captureScreen(app, 'company-settings-quotes');

  await app.getByRole('button', 'Add item').scrollIntoViewIfNeeded();
  await captureScreen(app, 'company-settings-checklist');
});

test('company settings for other staff', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await app.openTab('More');
  await app.pressButton(/^Company settings/);
  await captureScreen(app, 'company-settings-read-only');
});
