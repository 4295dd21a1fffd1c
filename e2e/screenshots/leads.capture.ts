import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const SEARCH_LABEL = 'Name, phone or address';

test('leads', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await app.fillField(SEARCH_LABEL, 'zebra');
  await captureScreen(app, 'leads-no-matches');

  await app.fillField(SEARCH_LABEL, 'Priya');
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

test('leads as admin', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('Leads');
  await captureScreen(app, 'leads-list-admin');

  await app.pressButton('Import a spreadsheet');
  await captureScreen(app, 'imports-file-admin');

  await app.pressButton('Back');
  await app.fillField(SEARCH_LABEL, 'Omar');
  await app.pressButton(/Omar Barakat/);
  await captureScreen(app, 'leads-detail-admin');

  await app.pressMenuAction('Edit lead');
  await captureScreen(app, 'leads-form-admin');

  await app.pressButton('Back');
  await app.pressButton('Start the job');
  await captureScreen(app, 'leads-convert-admin');
});

test('leads as supervisor', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await app.openTab('Leads');
  await captureScreen(app, 'leads-list-supervisor');

  await app.fillField(SEARCH_LABEL, 'Priya');
  await app.pressButton(/Priya Nair/);
  await captureScreen(app, 'leads-detail-supervisor');
});
