import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openJob(app: AppPage, name: RegExp): Promise<void> {
  await app.openTab('Jobs');
  await app.selectOption(/^All/);
  await app.pressButton(name);
}

async function takePhoto(app: AppPage, buttonName: string): Promise<void> {
  const buffer = await app.page.screenshot({ type: 'jpeg' });
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton(buttonName)]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

for (const role of ['admin', 'supervisor', 'sales']) {
  test(`needs attention, as ${role}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(role);
    await app.openTab('Jobs');
    await app.getByRole('button', 'See all').waitFor();
    await captureScreen(app, `attention-${role}`);

    await app.pressButton('See all');
    await captureScreen(app, `attention-${role}-list`);
  });
}

test('a job with no site records yet', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('Jobs');
  await app.selectOption(/^My jobs/);
  await captureScreen(app, 'attention-all-clear');

  await app.pressButton(/Ruth Okafor/);
  await captureScreen(app, 'site-running-job');

  await app.pressButton('Photos');
  await captureScreen(app, 'gallery-empty');

  await app.pressButton('Back');
  await app.pressButton('Documents');
  await captureScreen(app, 'documents-empty');
});

test('checklist changes', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await openJob(app, /Priya Nair/);
  await app.setOffline(true);
  await app.pressButton(/^Completion/);
  await captureScreen(app, 'checklist');

  await app.pressButton('Options for Rainwater tank connected');
  await captureScreen(app, 'checklist-options');

  await app.pressButton('Not applicable');
  await app.pressButton('Mark not applicable');
  await captureScreen(app, 'checklist-reason');

  await app.pressButton('Close');
  await app.pressButton('Add item');
  await captureScreen(app, 'checklist-add');
});

test('gallery and camera', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await openJob(app, /Priya Nair/);
  await app.pressButton('Photos');
  await captureScreen(app, 'gallery');

  await app
    .getByRole('button', /^Frame photo/)
    .first()
    .click();
  await captureScreen(app, 'gallery-viewer');

  await app.pressButton('Close');
  await app.setOffline(true);
  await takePhoto(app, 'Take photo');
  await takePhoto(app, 'Take another');
  await app.getByRole('button', 'Photo 2 of 2').waitFor();
  await captureScreen(app, 'gallery-new-photos');

  await app.pressButton('Save');
  await captureScreen(app, 'gallery-offline');
});

test('gallery and thread of a closed job', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await app.openTab('Jobs');
  await app.selectOption(/^All/);
  await app.pressButton('Search jobs');
  await app.fillField('Address, customer or job number', 'Osei');
  await app.setOffline(true);
  await app.pressButton(/Closed$/);
  await app.pressButton('Photos');
  await app.getByRole('button', 'Try again').waitFor();
  await captureScreen(app, 'gallery-closed-offline');

  await app.pressButton('Back');
  await app.pressButton(/^Messages/);
  await app.getByRole('button', 'Try again').waitFor();
  await captureScreen(app, 'messages-closed-offline');

  await app.setOffline(false);
  await app.pressButton('Try again');
  await app.getByText('No messages yet').waitFor();
  await captureScreen(app, 'messages-closed');
});

test("customer's gallery", async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await app.openTab('Progress');
  await app.pressButton('All photos');
  await captureScreen(app, 'gallery-customer');
});
