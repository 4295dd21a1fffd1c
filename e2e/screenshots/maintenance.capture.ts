import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { STAFF_ROLES } from '../support/screenshots/openDemoJob';

test('staff maintenance', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await app.openTab('Maintenance');
  await app.fillField('Request, address or name', 'zebra');
  await captureScreen(app, 'maintenance-no-matches', app.getByText('No matches'));

  await app.pressButton('Clear search');
  await app.pressButton('Raise a request');
  await captureScreen(app, 'maintenance-job-picker');
  await app.pressButton('Close');
  await app.pressButton(/Water stain on the ceiling/);
  await app.pressButton(/^Assigned to/);
  await captureScreen(app, 'maintenance-assignee');

  await app.pressButton('Close');
  await app.setOffline(true);
  await app.pressButton(/^Status/);
  await app.selectOption('Scheduled');
  await app.pressButton('Save');
  await captureScreen(app, 'maintenance-status-error');

  await app.pressButton('Close');
  await app.pressButton('Discard');
  await app.fillField('Comment', 'The painter can come on Thursday morning. Will someone be home?');
  await app.pressButton('Send comment');
  await captureScreen(app, 'maintenance-history');
});

test('no requests yet', async ({ openApp }) => {
  const app = await openApp();
  // Requests cannot be deleted, so the demo company's are removed from each pull.
  await app.page.route(/\/sync(\?|$)/, async route => {
    const response = await route.fetch();
    const page = await response.json();
    await route.fulfill({
      response,
      json: { ...page, records: { ...page.records, maintenanceRequest: [] } },
    });
  });
  await app.signInToDemo('supervisor');
  await app.openTab('Maintenance');
  await app.getByText('No requests yet').waitFor();
  await captureScreen(app, 'maintenance-empty');
});

test('a request that the server refuses', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('daniel.osei@example.com');
  await app.page.route('**/maintenance-requests', async route => {
    const postData = { ...route.request().postDataJSON(), title: '' };
    await route.fulfill({ response: await route.fetch({ postData }) });
  });
  await app.openTab('Requests');
  await app.pressButton('Raise a request');
  await app.fillField('Title', 'The back door sticks');
  await app.pressButton('Send request');
  await app.getByRole('button', 'See why').waitFor();
  await captureScreen(app, 'requests-not-sent');
});

test('customer requests', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('daniel.osei@example.com');
  await app.openTab('Requests');
  await captureScreen(app, 'requests-list');

  await app.pressButton(/Sliding door is hard to open/);
  await captureScreen(app, 'requests-detail');

  await app.pressButton('Back');
  await app.setOffline(true);
  await app.pressButton('Raise a request');
  await app.pressButton('Send request');
  await captureScreen(app, 'requests-form-error');

  await app.fillField(
    'Title',
    'The exhaust fan above the shower rattles loudly whenever the heat lamps are switched on',
  );
  await app.selectOption('Ensuite');
  await app.addPhoto();
  await app.pressButton('Send request');
  await captureScreen(app, 'requests-pending');
});

test('customer requests after the maintenance period', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('daniel.osei@example.com');
  await app.openTab('Requests');
  await app.selectOption('19 Casuarina Street');
  await captureScreen(app, 'requests-ended');

  await app.pressButton('Raise a request');
  await captureScreen(app, 'requests-refused');
});

for (const [state, email] of [
  ['before-handover', 'priya.nair@example.com'],
  ['no-job', 'mei.lin@example.com'],
] as const) {
  test(`customer requests, ${state}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(email);
    await app.openTab('Requests');
    await captureScreen(app, `requests-${state}`);
  });
}

test('photo viewer', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await app.openTab('Maintenance');
  await app.pressButton(/Water stain on the ceiling/);
  await app.pressButton(/^Photo 1 of/);
  const viewer = app.getByRole('dialog', /^Photo 1 of/);
  await viewer.locator('img').first().waitFor({ state: 'attached' });
  await captureScreen(app, 'maintenance-photo');

  await viewer.dblclick();
  await captureScreen(app, 'maintenance-photo-zoomed');

  const { mouse } = app.page;
  await mouse.down();
  await mouse.move(20, 420, { steps: 8 });
  await mouse.up();
  await captureScreen(app, 'maintenance-photo-panned');
});

for (const role of STAFF_ROLES) {
  test(`requests as ${role}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(role);
    await app.openTab('Maintenance');
    await captureScreen(app, `maintenance-list-${role}`);

    await app.pressButton(/Water stain on the ceiling/);
    await captureScreen(app, `maintenance-detail-${role}`);

    await app.pressMenuAction('Open the job');
    await app.pressButton('Requests');
    await captureScreen(app, `maintenance-job-${role}`);

    await app.pressButton('Raise a request');
    await captureScreen(app, `maintenance-form-${role}`);
  });
}
