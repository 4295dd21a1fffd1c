import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('overview', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Overview/);
  await captureScreen(app, 'overview');
  await captureScreen(app, 'overview-leads', app.getByRole('heading', 'Leads by source'));
  await captureScreen(app, 'overview-trend', app.getByRole('radiogroup', 'Last six months'));

  await app.pressButton(/^Maintenance, /);
  await captureScreen(app, 'overview-job-list');

  await app.pressButton('Back');
  await app.pressButton(/^Value quoted/);
  await captureScreen(app, 'overview-lead-list');
});
