import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import { buildJob, buildMaintenanceRequest } from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { RecordSet } from '../../../shared/domain/records';

const COVERED_JOB = buildJob({
  status: 'maintenance',
  handoverDate: '2020-03-15',
  maintenanceEndsOn: '2098-03-14',
});
// The server stores `closed` later, so the date alone must refuse a request.
const EXPIRED_JOB = { ...COVERED_JOB, maintenanceEndsOn: '2021-03-15' };
const REQUEST = buildMaintenanceRequest({ jobId: COVERED_JOB.id, title: 'Tap drips' });

async function openRequestsTab(records: RecordSet = {}) {
  const app = await renderApp({ role: 'customer', records: { portalJob: [COVERED_JOB], ...records } });
  await openTab('Requests');
  return app;
}

async function startRequest(title: string) {
  const app = await openRequestsTab();
  await pressButton('Raise a request');
  await fillField('Title', title);
  return app;
}

describe('list', () => {
  test('explains the tab to a customer with no job', async () => {
    await openRequestsTab({ portalJob: [] });

    expect(await screen.findByText('For after you move in')).toBeOnTheScreen();
  });

  test('leads to the messages before handover', async () => {
    await openRequestsTab({ portalJob: [buildJob({ status: 'construction' })] });

    await pressButton('Message your builder');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('offers no request before handover', async () => {
    await openRequestsTab({ portalJob: [buildJob({ status: 'construction' })] });

    await screen.findByText('Requests open at handover');
    expect(screen.queryByRole('button', { name: 'Raise a request' })).not.toBeOnTheScreen();
  });

  test('shows the last day of cover', async () => {
    await openRequestsTab();

    expect(await screen.findByText('Covered to 14 Mar 2098')).toBeOnTheScreen();
  });

  test('lists the requests of the selected home', async () => {
    const newerJob = buildJob({ number: 2, address: '2 Other Road, Officer' });
    await openRequestsTab({ portalJob: [COVERED_JOB, newerJob], maintenanceRequest: [REQUEST] });
    await screen.findByText('Requests open at handover');

    await selectOption('1 Test Street');

    expect(await screen.findByText('Tap drips')).toBeOnTheScreen();
  });

  test('opens a request without staff controls', async () => {
    await openRequestsTab({
      maintenanceRequest: [{ ...REQUEST, status: 'scheduled', scheduledDate: '2097-03-01' }],
    });

    await pressButton(/Tap drips/);

    await screen.findByText('A visit is booked for Fri 1 Mar 2097.');
    expect(screen.queryByRole('button', { name: /Status|More options/ })).not.toBeOnTheScreen();
  });
});

describe('form', () => {
  test('requires a title', async () => {
    await startRequest('  ');

    await pressButton('Send request');

    expect(await screen.findByText('Say what needs fixing')).toBeOnTheScreen();
  });

  test('sends the typed values', async () => {
    const { network } = await startRequest('Fan rattles');

    await fillField('Description', 'Since Monday');
    await fillField('Location in the home', 'Ensuite');
    await pressButton('Send request');

    expect(await network.waitForRequestBody('POST /maintenance-requests')).toEqual({
      id: expect.any(String),
      jobId: COVERED_JOB.id,
      title: 'Fan rattles',
      description: 'Since Monday',
      area: 'Ensuite',
      priority: 'normal',
      photoPaths: [],
    });
  });

  test('offers no seventh photo', async () => {
    await startRequest('Fan rattles');

    for (const photoCount of [1, 2, 3, 4, 5, 6]) {
      await pressButton('Add photo');
      await pressButton('Take a photo');
      await screen.findByLabelText(`Photo ${photoCount} of ${photoCount}`);
    }

    expect(screen.queryByRole('button', { name: 'Add photo' })).not.toBeOnTheScreen();
  });

  test('restores the text and photo after a restart', async () => {
    const { phone } = await startRequest('Fan rattles');
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await screen.findByLabelText('Photo 1 of 1');

    restartApp(phone);
    await openTab('Requests');
    await pressButton('Raise a request');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Fan rattles');
    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('reopens a request that the server refused', async () => {
    const { network } = await startRequest('Fan rattles');
    network.stubRefusal('POST /maintenance-requests', 422, 'maintenance_ended');
    await pressButton('Send request');

    await pressButton(/1 change was not sent/);
    await pressButton('Try again');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Fan rattles');
  });

  test('does not describe a refused request as deleted', async () => {
    const { network } = await startRequest('Fan rattles');
    network.stubRefusal('POST /maintenance-requests', 422, 'maintenance_ended');

    await pressButton('Send request');

    expect(await screen.findByText("This request wasn't sent")).toBeOnTheScreen();
  });
});

describe('after the maintenance period', () => {
  test("refuses a request, above the builder's contact details", async () => {
    await openRequestsTab({ portalJob: [EXPIRED_JOB] });

    await pressButton('Raise a request');

    expect(await screen.findByText('Maintenance period has ended')).toBeOnTheScreen();
    expect(screen.getByText('+61 3 9123 4567')).toBeOnTheScreen();
    expect(screen.getByText(/Statutory warranties run longer/)).toBeOnTheScreen();
  });

  test('still sends a comment on an existing request', async () => {
    const { network } = await openRequestsTab({ portalJob: [EXPIRED_JOB], maintenanceRequest: [REQUEST] });
    await pressButton(/Tap drips/);

    await fillField('Comment', 'It drips again');
    await pressButton('Send comment');

    expect(await network.waitForRequestBody('POST /comments')).toEqual({
      id: expect.any(String),
      requestId: REQUEST.id,
      text: 'It drips again',
    });
  });
});
