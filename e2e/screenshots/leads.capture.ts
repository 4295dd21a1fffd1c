import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('leads', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await app.fillField('Search name, phone or address', 'zebra');
  await captureScreen(app, 'leads-no-matches');

  await app.fillField('Search name, phone or address', 'Priya');
  await app.pressButton(/Priya Nair/);
  await captureScreen(app, 'leads-detail');

  await app.pressButton('More options');
  await captureScreen(app, 'leads-menu');
});

test('lead follow-up', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await captureScreen(app, 'leads-list');

  await app.pressButton(/Sofia Russo/);
  await captureScreen(app, 'leads-history');

  await app.pressButton(/Follow up today/);
  await captureScreen(app, 'leads-follow-up');

  await app.pressButton('Close');
  await app.pressButton('Log call');
  await captureScreen(app, 'leads-log-call');

  await app.pressButton('Close');
  await app.pressMenuAction('Change status');
  await app.selectOption('Lost');
  await captureScreen(app, 'leads-lost');

  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton('Add lead');
  await app.fillField('Phone', '0491 570 159');
  await captureScreen(app, 'leads-duplicate');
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
