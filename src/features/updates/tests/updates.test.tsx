import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/interactions';
import { buildEvent, buildJob, buildMaintenanceRequest } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';

const JOB = buildJob();
const FRAME_COMPLETED = buildEvent({
  jobId: JOB.id,
  subjectName: 'Frame',
  createdAt: '2026-12-01T00:00:00.000000Z',
});

function renderHome(event = [FRAME_COMPLETED]) {
  return renderApp({ role: 'customer', records: { portalJob: [JOB], event } });
}

test('counts only the events addressed to the member', async () => {
  await renderHome([FRAME_COMPLETED, buildEvent({ jobId: JOB.id, isRecipient: false })]);

  expect(screen.getByRole('button', { name: 'Updates, 1 new' })).toBeOnTheScreen();
});

test('clears the unread count once the feed has been opened', async () => {
  await renderHome();

  await pressButton('Updates, 1 new');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Updates' })).toBeOnTheScreen();
});

test('marks updates as read up to the newest one seen', async () => {
  const { network } = await renderHome();

  await pressButton('Updates, 1 new');

  expect(await network.waitForRequestBody('POST /updates/read')).toEqual({
    readAt: '2026-12-01T00:00:00.000000Z',
  });
});

test('opens the record that an update is about', async () => {
  const request = buildMaintenanceRequest({ jobId: JOB.id, description: 'It drips all night' });
  const event = buildEvent({
    kind: 'request_commented',
    jobId: JOB.id,
    subjectType: 'maintenanceRequest',
    subjectId: request.id,
    subjectName: 'Tap drips',
  });
  await renderApp({
    role: 'customer',
    records: { portalJob: [JOB], maintenanceRequest: [request], event: [event] },
  });

  await pressButton('New comment on “Tap drips”');

  expect(await screen.findByText('It drips all night')).toBeOnTheScreen();
});
