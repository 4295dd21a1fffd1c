import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('adding a home under way', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('Jobs');
  await captureScreen(app, 'running-jobs-tab');

  await app.pressButton('Add a home under way');
  await captureScreen(app, 'running-form-empty');

  await app.pressButton('Add job');
  await captureScreen(app, 'running-form-errors', app.getField('Contract price'));

  await app.fillField('Name', 'Tomas Lindqvist');
  await app.fillField('E-mail', 'tomas.lindqvist@example.com');
  await app.fillField('Site address', '9 Correa Street, Gisborne');
  await app.fillField('Contract price', '486,500');
  await app.pickDate(/^Contract date/, '2024-08-12');
  await app.getByRole('checkbox', 'Frame').click();
  await captureScreen(app, 'running-form-stages', app.getByRole('checkbox', 'Fixing'));

  await app.fillField('Already billed', '150,000');
  await app.fillField('Already paid', '120,000');
  await captureScreen(app, 'running-form-preview', app.getByText(/ahead of the claim schedule/));

  await app.setOffline(true);
  await app.pressButton('Add job');
  await app.getByText(/This needs a connection/).waitFor();
  await captureScreen(app, 'running-form-offline');
});

test('a home under way whose customer is not invited', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('Jobs');
  await app.pressButton('Search jobs');
  await app.page.keyboard.type('Okafor');
  await app.pressButton(/Ruth Okafor/);
  await captureScreen(app, 'running-job');

  await app.pressButton('Invite to the portal');
  await captureScreen(app, 'running-invite');

  await app.pressButton('Cancel');
  await app.pressButton(/^Messages/);
  await captureScreen(app, 'running-messages');

  await app.pressButton('Back');
  await app.pressButton(/^Money/);
  await captureScreen(app, 'running-money', app.getByText(/^Opening balance/));

  await app.pressButton(/^Earlier invoices/);
  await captureScreen(app, 'running-opening-claim');

  await app.pressButton('Correct opening balance');
  await captureScreen(app, 'running-correction');
  await app.pressButton(/^Contract price and stages/);
  await captureScreen(app, 'running-correction-stages', app.getField('Contract price'));
});
