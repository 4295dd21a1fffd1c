import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import {
  buildJob,
  buildMember,
  buildMessage,
  buildReadMarker,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { Message, RecordSet } from '../../../shared/domain/records';

const JOB = buildJob({ supervisorId: CURRENT_MEMBER_ID });
const AUTHOR = buildMember({ name: 'Tom Baker', role: 'supervisor' });
const MESSAGE = buildJobMessage({ text: 'The slab is poured' });

function buildJobMessage(overrides: Partial<Message>) {
  return buildMessage({ jobId: JOB.id, authorId: AUTHOR.id, ...overrides });
}

function buildRecentMessage(overrides: Partial<Message> = {}) {
  const now = new Date().toISOString();
  return buildJobMessage({ text: 'Frame is up', createdAt: now, occurredAt: now, ...overrides });
}

function renderHome(records: RecordSet = {}) {
  return renderApp({ role: 'customer', records: { portalJob: [JOB], portalMember: [AUTHOR], ...records } });
}

async function openThread(records?: RecordSet) {
  const app = await renderHome(records);
  await pressButton(/^Messages/);
  await screen.findByLabelText('Message');
  return app;
}

async function openJobsTab(records: RecordSet) {
  const app = await renderApp({ role: 'supervisor', records: { job: [JOB], member: [AUTHOR], ...records } });
  await openTab('Jobs');
  return app;
}

async function sendText(text: string) {
  await fillField('Message', text);
  await pressButton('Send message');
}

describe('sending', () => {
  test('shows a message as waiting without signal', async () => {
    await openThread();

    await sendText('When can we visit?');

    expect(await screen.findByLabelText('You · When can we visit? · Waiting to send')).toBeOnTheScreen();
  });

  test('sends a photo with no text', async () => {
    const { network } = await openThread();
    network.stubResponse('POST /files', { body: {} });

    await pressButton('Add photo');
    await pressButton('Take a photo');
    await pressButton('Send message');

    expect(await network.waitForRequestBody('POST /messages')).toMatchObject({
      text: '',
      photoPaths: [expect.stringMatching(/^\/files\//)],
    });
  });

  test('keeps a refused message in the thread', async () => {
    const { network } = await openThread();
    network.stubRefusal('POST /messages', 422, 'invalid_input');

    await sendText('When can we visit?');

    expect(await screen.findByLabelText('You · When can we visit? · Not sent')).toBeOnTheScreen();
  });

  test('retries a refused message', async () => {
    const { network } = await openThread();
    network.stubRefusal('POST /messages', 422, 'invalid_input');
    await sendText('When can we visit?');

    await pressButton('Try again');

    await waitFor(() => expect(network.listRequests('POST /messages')).toHaveLength(2));
  });

  test('keeps the draft after leaving and a restart', async () => {
    const { phone } = await openThread();
    await fillField('Message', 'Half a thought');
    await pressButton('Back');

    restartApp(phone);
    await pressButton(/^Messages/);

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('does not restore a sent message as a draft', async () => {
    await openThread();
    await sendText('When can we visit?');
    await screen.findByText('Waiting to send');

    await pressButton('Back');
    await pressButton(/^Messages/);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('reading', () => {
  test('shows the unread count on Home', async () => {
    await renderHome({ message: [MESSAGE] });

    expect(
      await screen.findByRole('button', { name: /1 unread · Tom: The slab is poured/ }),
    ).toBeOnTheScreen();
  });

  test('clears the count without signal', async () => {
    await openThread({ message: [MESSAGE] });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Messages · Tom/ })).toBeOnTheScreen();
  });

  test('clears the count when another phone reads the thread', async () => {
    const { receiveChanges } = await renderHome({ message: [MESSAGE] });

    receiveChanges({ readMarker: [buildReadMarker({ jobId: JOB.id })] });

    expect(await screen.findByRole('button', { name: /^Messages · Tom/ })).toBeOnTheScreen();
  });

  test('keeps the divider after marking the thread read', async () => {
    const { network } = await openThread({ message: [MESSAGE] });

    await network.waitForRequestBody(`POST /messages/${MESSAGE.id}/read`);

    expect(screen.getByRole('heading', { name: 'New messages' })).toBeOnTheScreen();
  });

  test('queues a refused read marker only once', async () => {
    const { network } = await renderHome({ message: [MESSAGE] });
    network.stubRefusal(`POST /messages/${MESSAGE.id}/read`, 404, 'not_found');

    await pressButton(/^Messages/);

    await screen.findByText(/1 change/);
    expect(network.listRequests(`POST /messages/${MESSAGE.id}/read`)).toHaveLength(1);
  });

  test('leaves a message unread while the app is in the background', async () => {
    const { phone, network } = await renderHome({ message: [MESSAGE] });
    phone.isInForeground = false;

    await pressButton(/^Messages/);

    await screen.findByText('The slab is poured');
    expect(network.listRequests(`POST /messages/${MESSAGE.id}/read`)).toEqual([]);
  });

  test('loads earlier messages at the start of the list', async () => {
    const { network } = await openThread({ message: [buildJobMessage({ number: 2, text: 'Second' })] });
    network.stubResponse('GET /messages', { body: { items: [MESSAGE], nextOffset: null } });

    fireEvent(screen.getByText('Second'), 'endReached');

    expect(await screen.findByText('The slab is poured')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('names the author and the home', async () => {
    const { phone, receiveChanges } = await renderHome();

    receiveChanges({ message: [buildRecentMessage()] });

    await waitFor(() =>
      expect(phone.notifier.notifications).toEqual([
        { id: JOB.id, title: 'Tom Baker · 1 Test Street', body: 'Frame is up' },
      ]),
    );
  });

  test('shows none while the thread is open', async () => {
    const { phone, receiveChanges } = await openThread();

    receiveChanges({ message: [buildRecentMessage()] });

    await screen.findByText('Frame is up');
    expect(phone.notifier.notifications).toEqual([]);
  });

  test('opens the thread when pressed', async () => {
    const { phone } = await renderHome();

    act(() => phone.notifier.pressNotification(JOB.id));

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('staff', () => {
  test('shows the count on the job card and the job', async () => {
    await openJobsTab({ message: [MESSAGE] });

    await pressButton(/1 new message/);

    expect(await screen.findByRole('button', { name: 'Messages, 1 new' })).toBeOnTheScreen();
  });

  test('tells staff that the customer sees the thread', async () => {
    await openJobsTab({});

    await pressButton('Inbox');
    await pressButton(/1 Test Street/);

    expect(await screen.findByText('The customer sees every message here.')).toBeOnTheScreen();
  });

  test("leaves a colleague's thread out of the inbox count", async () => {
    const otherJob = buildJob({ supervisorId: AUTHOR.id, soldBy: AUTHOR.id });
    const otherMessage = buildJobMessage({ jobId: otherJob.id, isRecipient: false });

    await openJobsTab({ job: [JOB, otherJob], message: [MESSAGE, otherMessage] });

    expect(await screen.findByRole('button', { name: 'Inbox, 1 new' })).toBeOnTheScreen();
  });

  test('filters the inbox to unread threads', async () => {
    await openJobsTab({ message: [MESSAGE], readMarker: [buildReadMarker({ jobId: JOB.id })] });
    await pressButton('Inbox');

    await selectOption('Unread');

    expect(await screen.findByText("You're up to date")).toBeOnTheScreen();
  });

  test("loads a closed job's messages on demand", async () => {
    const closedJob = { ...JOB, status: 'closed' as const, maintenanceEndsOn: '2021-03-15' };
    const { network } = await openJobsTab({ job: [closedJob] });
    network.stubResponse('GET /messages', { body: { items: [MESSAGE], nextOffset: null } });

    await pressButton(/1 Test Street/);
    await pressButton('Messages');

    expect(await screen.findByText('The slab is poured')).toBeOnTheScreen();
  });
});
