import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

// The other capture files show these routes to a supervisor, in each of their states.
const TOURED_ROLES = ['admin', 'sales'];

async function openJob(app: AppPage): Promise<void> {
  await app.openTab('Jobs');
  await app.selectOption(/^All/);
  await app.pressButton(/Priya Nair/);
}

async function captureAndGoBack(app: AppPage, name: string): Promise<void> {
  await captureScreen(app, name);
  await app.pressButton('Back');
}

async function captureViewer(app: AppPage, rowName: RegExp, name: string): Promise<void> {
  await app.pressButton(rowName);
  await app.getByRole('button', 'Send or print').waitFor();
  await captureAndGoBack(app, name);
}

async function tourDocuments(app: AppPage, role: string): Promise<void> {
  await app.pressButton('Documents');
  await captureScreen(app, `tour-${role}-documents`);
  await captureViewer(app, /^Floor plan/, `tour-${role}-document`);
  await captureViewer(app, /^Colour schedule/, `tour-${role}-paperwork`);
  await app.pressButton('Options for Floor plan');
  await app.pressButton('Revisions');
  await captureAndGoBack(app, `tour-${role}-revisions`);
  await app.pressButton('Options for Floor plan');
  await app.pressButton('Rename or move');
  await captureAndGoBack(app, `tour-${role}-document-edit`);
  await app.pressButton('Add document');
  await captureAndGoBack(app, `tour-${role}-document-form`);
  await app.pressButton('Back');
}

async function tourStage(app: AppPage, role: string): Promise<void> {
  await app.pressButton(/^Fixing/);
  await captureScreen(app, `tour-${role}-stage`);
  await app.pressButton('Add note');
  await app.fillField('Note', 'The plasterer can start on Monday.');
  await captureScreen(app, `tour-${role}-note-form`);
  await app.pressButton('Save');
  await app.pressButton('Note options');
  await app.pressButton('Edit note');
  await captureAndGoBack(app, `tour-${role}-note-edit`);
  await app.pressButton('Back');
}

for (const role of TOURED_ROLES) {
  test(`tour of a job, as ${role}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(role);
    await openJob(app);
    await captureScreen(app, `tour-${role}-job`);
    await tourDocuments(app, role);
    await app.pressButton('Photos');
    await captureAndGoBack(app, `tour-${role}-gallery`);
    await app.pressMenuAction('History');
    await captureAndGoBack(app, `tour-${role}-history`);

    // The note and the read marker stay on this phone.
    await app.setOffline(true);
    await tourStage(app, role);
    await app.pressButton(/^Messages/);
    await captureAndGoBack(app, `tour-${role}-thread`);
    await app.pressButton('Back');
    await app.pressButton(/^Inbox/);
    await captureScreen(app, `tour-${role}-inbox`);
  });
}

test('planning, as admin', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await openJob(app);
  await app.pressMenuAction('Edit job details');
  await captureAndGoBack(app, 'tour-admin-job-edit');
  await app.pressButton('Schedule');
  await captureScreen(app, 'tour-admin-schedule');
  await app.pressButton('Log a delay');
  await captureAndGoBack(app, 'tour-admin-delay');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton('Site schedule');
  await captureScreen(app, 'tour-admin-chart');
});

test('history and paperwork, as supervisor', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await openJob(app);
  await app.pressMenuAction('History');
  await captureAndGoBack(app, 'tour-supervisor-history');
  await app.pressButton('Documents');
  await captureViewer(app, /^Colour schedule/, 'tour-supervisor-paperwork');
});

for (const role of ['sales', 'supervisor']) {
  test(`non-working days, as ${role}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(role);
    await app.openTab('More');
    await app.pressButton(/^Non-working days/);
    await captureScreen(app, `tour-${role}-non-working-days`);
  });
}
