import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const SEARCH_LABEL = 'Address, customer or job number';

async function searchJobs(app: AppPage, query: string): Promise<void> {
  await app.openTab('Jobs');
  await app.selectOption(/^All/);
  await app.pressButton('Search jobs');
  await app.fillField(SEARCH_LABEL, query);
}

test('jobs list and a closed job', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await app.openTab('Jobs');
  await captureScreen(app, 'jobs-list');

  await searchJobs(app, 'zebra');
  await captureScreen(app, 'jobs-no-matches');

  await app.fillField(SEARCH_LABEL, 'Osei');
  await captureScreen(app, 'jobs-search');

  await app.setOffline(true);
  await app.pressButton(/Closed$/);
  await captureScreen(app, 'jobs-closed-offline');

  await app.setOffline(false);
  await app.pressButton('Try again');
  await app.getByRole('button', /^Lock-up/).waitFor();
  await captureScreen(app, 'jobs-closed');
});

test('job and stage', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await searchJobs(app, 'Priya');
  await app.pressButton(/Priya Nair/);
  await captureScreen(app, 'jobs-detail');

  await captureScreen(app, 'jobs-detail-stages', app.getByRole('button', /^Lock-up/));
  await captureScreen(app, 'jobs-detail-facts', app.getByText('Contract price'));

  await app.pressMenuAction('Edit job details');
  await captureScreen(app, 'jobs-edit');

  await app.pressButton('Back');
  await app.pressButton(/^Lock-up/);
  await captureScreen(app, 'jobs-stage');

  await app.setOffline(true);
  await app.pressButton('Mark stage complete');
  await captureScreen(app, 'jobs-stage-refused');

  await app.pressMenuAction('Change planned dates');
  await captureScreen(app, 'jobs-stage-dates');

  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.pressButton(/^Frame/);
  await captureScreen(app, 'jobs-stage-complete');

  await app.pressMenuAction('Reopen stage');
  await captureScreen(app, 'jobs-stage-reopen');
});

test('conversion and a late job, as sales', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await app.fillField('Name, phone or address', 'Omar');
  await app.pressButton(/Omar Barakat/);
  await app.pressButton('Start the job');
  await captureScreen(app, 'jobs-convert');

  await app.setOffline(true);
  await app.pressButton('Create job');
  await captureScreen(app, 'jobs-convert-offline');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await searchJobs(app, 'Whitford');
  await captureScreen(app, 'jobs-list-offline');

  await app.pressButton(/Jack Whitford/);
  await captureScreen(app, 'jobs-detail-late');

  await app.pressButton(/^Frame/);
  await captureScreen(app, 'jobs-stage-read-only');
});

test('a late stage', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await app.openTab('Jobs');
  await app.pressButton(/Late stage$/);
  await captureScreen(app, 'jobs-stage-late');
  await app.pressMenuAction('Change working days');
  await captureScreen(app, 'jobs-stage-duration');
});

test('customer progress', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await app.openTab('Progress');
  await captureScreen(app, 'jobs-progress');

  await captureScreen(app, 'jobs-progress-current', app.getByText('The roof is on.'));
});

test('customer with no job', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('mei.lin@example.com');
  await app.openTab('Progress');
  await captureScreen(app, 'jobs-progress-empty');
});
