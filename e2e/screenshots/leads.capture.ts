import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('leads', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await captureScreen(app, 'leads-list');

  await app.fillField('Search name, phone or address', 'zebra');
  await captureScreen(app, 'leads-no-matches');

  await app.fillField('Search name, phone or address', 'Priya');
  await app.pressButton(/Priya Nair/);
  await captureScreen(app, 'leads-detail');

  await app.pressButton('More options');
  await captureScreen(app, 'leads-menu');
});

test('new lead without signal', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await app.pressButton('Add lead');
  await app.fillField('Name', 'Harriet Stone');
  await app.pressButton('Save');
  await captureScreen(app, 'leads-form-error');

  await app.pressButton('Back');
  await captureScreen(app, 'leads-discard');

  await app.pressButton('Keep editing');
  await app.setOffline(true);
  await app.fillField('Phone', '0412 345 678');
  await app.pressButton('Save');
  await captureScreen(app, 'leads-pending');

  await app.pressButton(/You're offline/);
  await captureScreen(app, 'sync-pending-changes');
});
