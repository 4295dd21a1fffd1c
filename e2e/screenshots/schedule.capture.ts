import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openChart(app: AppPage, role: string): Promise<void> {
  await app.signInToDemo(role);
  await app.openTab('Jobs');
  await app.pressButton('Site schedule');
}

async function panChart({ page }: AppPage): Promise<void> {
  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 10 });
  await page.mouse.up();
}

test('chart, schedule and delays', async ({ openApp }) => {
  const app = await openApp();
  await openChart(app, 'supervisor');
  await captureScreen(app, 'schedule-chart');

  await panChart(app);
  await captureScreen(app, 'schedule-chart-panned');

  await app.pressButton('Today');
  await app.selectOption('Weeks');
  await captureScreen(app, 'schedule-chart-weeks');

  await app.selectOption('Fit');
  await captureScreen(app, 'schedule-chart-fit');

  await app.pressButton('Reading the chart');
  await captureScreen(app, 'schedule-chart-key');
  await app.pressButton('Close');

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
  await captureScreen(app, 'schedule-job-offline', app.getByRole('heading', /^Delays/));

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

  await app.selectOption(/^Late/);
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
