import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openChart(app: AppPage, role: string): Promise<void> {
  await app.signInToDemo(role);
  await app.openTab('Jobs');
  await app.pressButton('Site schedule');
}

test('chart, schedule and delays', async ({ openApp }) => {
  const app = await openApp();
  await openChart(app, 'supervisor');
  await captureScreen(app, 'schedule-chart');

  await app.pressButton(/^14 Wattlebird/);
  await captureScreen(app, 'schedule-job');
  await captureScreen(app, 'schedule-job-stages', app.getByRole('button', /^Fixing/));

  await app.setOffline(true);
  await app.pressButton(/^Rain/);
  await captureScreen(app, 'schedule-delay-edit');

  await app.pressButton('Back');
  await app.pressButton('Log a delay');
  await captureScreen(app, 'schedule-delay-new');

  await app.pressButton('Save');
  await captureScreen(app, 'schedule-job-offline');

  await app.pressButton(/^Fixing/);
  await captureScreen(app, 'schedule-stage-menu');

  await app.pressButton('Change working days');
  await captureScreen(app, 'schedule-stage-duration');
});

test('an unplanned job', async ({ openApp }) => {
  const app = await openApp();
  await openChart(app, 'supervisor');
  await app.setOffline(true);
  await app.pressButton(/^Lot 226/);
  await captureScreen(app, 'schedule-unplanned');

  await app.pressButton(/^Plan this job/);
  await captureScreen(app, 'schedule-plan-sheet');

  await app.pressButton('Plan every stage');
  await app.pressMenuAction('Open the job');
  await captureScreen(app, 'schedule-job-detail');
});

test('an overdue stage, as sales', async ({ openApp }) => {
  const app = await openApp();
  await openChart(app, 'sales');
  await captureScreen(app, 'schedule-chart-sales');

  await app.pressButton(/^21 Kurrajong/);
  await captureScreen(app, 'schedule-overdue-read-only');
});

test('non-working days', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Non-working days/);
  await captureScreen(app, 'schedule-non-working-days');

  await app.pressButton('Add a shutdown');
  await app.pressButton('Save');
  await captureScreen(app, 'schedule-shutdown-error');
});

test('a shared delay, as the customer', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await app.openTab('Progress');
  await captureScreen(app, 'schedule-customer-delay', app.getByRole('heading', 'Delays'));
});
