import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressMenuAction,
  selectOption,
} from '../../../../dev/testing/interactions';
import {
  buildEvent,
  buildJob,
  buildMaintenanceRequest,
  buildMember,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { MaintenanceRequest, RecordSet } from '../../../shared/domain/records';

const CUSTOMER = buildMember({ role: 'customer', name: 'Daniel Osei' });
const CRAIG = buildMember({ role: 'supervisor', name: 'Craig Dunn' });
const FORMER_MEMBER = buildMember({ role: 'supervisor', name: 'Pat Gone', active: false });
const JOB = buildJob({
  status: 'maintenance',
  customerMemberId: CUSTOMER.id,
  handoverDate: '2020-03-15',
  maintenanceEndsOn: '2098-03-14',
});
const TAP_REQUEST = buildMaintenanceRequest({ jobId: JOB.id, title: 'Tap drips', priority: 'urgent' });
const DOOR_REQUEST = buildMaintenanceRequest({
  jobId: JOB.id,
  title: 'Door sticks',
  status: 'in_progress',
  assigneeId: CURRENT_MEMBER_ID,
});
const PATCH_ROUTE = `PATCH /maintenance-requests/${TAP_REQUEST.id}`;

async function openMaintenanceTab(records: RecordSet = {}) {
  const app = await renderApp({
    role: 'supervisor',
    records: {
      member: [CUSTOMER, CRAIG, FORMER_MEMBER],
      job: [JOB],
      maintenanceRequest: [TAP_REQUEST, DOOR_REQUEST],
      ...records,
    },
  });
  await openTab('Maintenance');
  return app;
}

async function openRequest(overrides: Partial<MaintenanceRequest> = {}) {
  const app = await openMaintenanceTab({ maintenanceRequest: [{ ...TAP_REQUEST, ...overrides }] });
  await pressButton(/Tap drips/);
  return app;
}

async function sendComment(text: string) {
  await fillField('Comment', text);
  await pressButton('Send comment');
}

async function retryRefusedChange() {
  await pressButton(/1 change was not sent/);
  await pressButton('Try again');
}

describe('list', () => {
  test('explains an empty list', async () => {
    await openMaintenanceTab({ maintenanceRequest: [] });

    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });

  test('counts unfinished and urgent requests', async () => {
    await openMaintenanceTab();

    expect(await screen.findByText('2 to fix · 1 urgent')).toBeOnTheScreen();
  });

  test.each(['In progress 1', 'Mine 1'])('filters by %s', async filterName => {
    await openMaintenanceTab();

    await selectOption(filterName);

    expect(screen.getByText('Door sticks')).toBeOnTheScreen();
    expect(screen.queryByText('Tap drips')).not.toBeOnTheScreen();
  });

  test('says when nothing is assigned to the member', async () => {
    await openMaintenanceTab({ maintenanceRequest: [TAP_REQUEST] });

    await selectOption('Mine 0');

    expect(await screen.findByText('Nothing is assigned to you')).toBeOnTheScreen();
  });

  test('raises a request for the chosen home', async () => {
    const { network } = await openMaintenanceTab();

    await pressButton('Raise a request');
    await selectOption('1 Test Street');
    await fillField('Title', 'Gutter overflows');
    await pressButton('Send request');

    expect(await network.waitForRequestBody('POST /maintenance-requests')).toMatchObject({ jobId: JOB.id });
  });

  test('offers no request if no home is covered', async () => {
    await openMaintenanceTab({
      job: [{ ...JOB, maintenanceEndsOn: '2021-03-15' }, buildJob({ status: 'construction' })],
    });

    await screen.findByText('Tap drips');
    expect(screen.queryByRole('button', { name: 'Raise a request' })).not.toBeOnTheScreen();
  });

  test("adds a request raised by staff to the job's list", async () => {
    await openRequest();
    await pressMenuAction('Open the job');
    await pressButton('Requests');

    await pressButton('Raise a request');
    await fillField('Title', 'Gutter overflows');
    await pressButton('Send request');
    await screen.findByRole('heading', { name: 'Gutter overflows' });
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Gutter overflows/ })).toBeOnTheScreen();
  });
});

describe('status', () => {
  test.each([
    ['Scheduled', 'Choose the date of the visit'],
    ['Rejected', 'Tell the customer why'],
  ])('%s alone is refused with "%s"', async (statusName, expectedMessage) => {
    await openRequest();

    await pressButton('Status, Open');
    await selectOption(statusName);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('shows a visit scheduled without signal', async () => {
    await openRequest();

    await pressButton('Status, Open');
    await selectOption('Scheduled');
    await pickDate(/Visit date/, '2097-03-01');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Status, Scheduled · Fri 1 Mar 2097' }),
    ).toBeOnTheScreen();
  });

  test('sends a rejection and its comment as one request', async () => {
    const { network } = await openRequest();

    await pressButton('Status, Open');
    await selectOption('Rejected');
    await fillField('Comment', 'Not our work');
    await pressButton('Save');

    expect(await network.waitForRequestBody(PATCH_ROUTE)).toEqual({
      status: 'rejected',
      comment: { id: expect.any(String), text: 'Not our work' },
      expectedValues: { status: 'open', scheduledDate: null },
    });
  });

  test('offers a resolved request only reopening', async () => {
    await openRequest({ status: 'resolved' });

    await pressButton('Status, Resolved');

    expect(await screen.findByRole('radio')).toHaveTextContent('Open');
  });

  test('reopens the sheet with the comment after a conflict', async () => {
    const { network } = await openRequest();
    network.stubRefusal(PATCH_ROUTE, 409, 'conflict');
    await pressButton('Status, Open');
    await selectOption('Resolved');
    await fillField('Comment', 'New washer');
    await pressButton('Save');

    await retryRefusedChange();

    expect(await screen.findByRole('radio', { name: 'Resolved' })).toBeChecked();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('New washer');
  });
});

describe('triage', () => {
  test('offers neither customers nor deactivated members as assignees', async () => {
    await openRequest();

    await pressButton('Assigned to, Unassigned');

    await screen.findByRole('radio', { name: 'Craig Dunn' });
    expect(screen.queryByRole('radio', { name: /Daniel Osei|Pat Gone/ })).not.toBeOnTheScreen();
  });

  test('sends the new assignee with the previous one', async () => {
    const { network } = await openRequest();

    await pressButton('Assigned to, Unassigned');
    await selectOption('Craig Dunn');

    expect(await network.waitForRequestBody(PATCH_ROUTE)).toEqual({
      assigneeId: CRAIG.id,
      expectedValues: { assigneeId: null },
    });
  });

  test('changes the priority', async () => {
    await openRequest();

    await pressButton('Priority, Urgent');
    await selectOption('Low');

    expect(await screen.findByRole('button', { name: 'Priority, Low' })).toBeOnTheScreen();
  });

  test('sends only the edited field, with its previous value', async () => {
    const { network } = await openRequest();

    await pressMenuAction('Edit request');
    await selectOption('Laundry');
    await pressButton('Save');

    expect(await network.waitForRequestBody(PATCH_ROUTE)).toEqual({
      area: 'Laundry',
      expectedValues: { area: 'Kitchen' },
    });
  });
});

describe('history', () => {
  test('moves a comment from the composer to the history', async () => {
    await openRequest();

    await sendComment('Plumber booked');

    expect(await screen.findByText('Plumber booked')).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
  });

  test('does not restore a sent comment as a draft', async () => {
    const { phone } = await openRequest();
    await sendComment('Plumber booked');
    await screen.findByText('Plumber booked');

    restartApp(phone);
    await openTab('Maintenance');
    await pressButton(/Tap drips/);

    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('');
  });

  test('shows no error when the next comment is erased', async () => {
    await openRequest();
    await sendComment('Plumber booked');
    await screen.findByText('Plumber booked');

    await fillField('Comment', 'Also');
    await fillField('Comment', '');

    expect(screen.queryByText('Write a comment first')).not.toBeOnTheScreen();
  });

  test('returns a refused comment to the composer', async () => {
    const { network } = await openRequest();
    network.stubRefusal('POST /comments', 422, 'invalid_input');
    await sendComment('Plumber booked');

    await retryRefusedChange();

    expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('Plumber booked');
  });

  test('keeps a refused comment when the status is changed instead', async () => {
    const { network } = await openRequest({ status: 'resolved' });
    network.stubRefusal('POST /comments', 422, 'invalid_input');
    network.stubResponse(PATCH_ROUTE, { body: {} });
    await sendComment('Plumber booked');
    await retryRefusedChange();

    await pressButton('Status, Resolved');
    await pressButton('Save');

    await network.waitForRequestBody(PATCH_ROUTE);
    expect(screen.getByText(/1 change was not sent/)).toBeOnTheScreen();
  });

  test('fetches the events of a closed job', async () => {
    const { network } = await openMaintenanceTab({ job: [{ ...JOB, status: 'closed' }] });
    const details = { ...buildEvent().details, assigneeName: 'Craig Dunn' };
    const event = buildEvent({ kind: 'request_assigned', jobId: JOB.id, subjectId: TAP_REQUEST.id, details });
    network.stubResponse(`GET /sync/jobs/${JOB.id}`, { body: { event: [event] } });

    await pressButton(/Tap drips/);

    expect(await screen.findByText('Assigned to Craig Dunn')).toBeOnTheScreen();
  });
});
