import { waitFor } from '@testing-library/react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import { buildEvent, buildJob, buildSession } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import { createPushGateway } from '../../../shared/infrastructure/createPushGateway';
import { PushSubscription } from '../application/PushSubscription';

const SESSION = buildSession('supervisor');

/** Uses the real gateway, over the fake network and socket. */
async function startSubscription() {
  const phone = new FakePhone();
  stubPulls(phone.network, 'supervisor', {});
  const sessionManager = await storeSession(phone, SESSION);
  const workspace = await openWorkspace(phone, sessionManager);
  new PushSubscription({ ...phone.services, createPushGateway }, sessionManager, workspace).start();
  const { token } = (await phone.network.waitForRequestBody('PUT /push-tokens')) as { token: string };
  return { phone, sessionManager, workspace, deleteRoute: `DELETE /push-tokens/${token}` };
}

function sendOverSocket(phone: FakePhone, event = buildEvent()) {
  phone.sockets.at(-1)!.handlers.onMessage(JSON.stringify({ type: 'event', event }));
}

test('describes an event with a job that arrives in the following pull', async () => {
  const { phone } = await startSubscription();
  const job = buildJob({ address: '14 Wattlebird Rise, Clyde North' });
  const event = buildEvent({ kind: 'job_created', jobId: job.id });
  stubPulls(phone.network, 'supervisor', { job: [job] });

  sendOverSocket(phone, event);

  await waitFor(() =>
    expect(phone.notifier.notifications).toEqual([
      { id: event.id, title: 'New job started', body: '14 Wattlebird Rise' },
    ]),
  );
});

test('unregisters at sign-out with the latest access token', async () => {
  const { phone, sessionManager, deleteRoute } = await startSubscription();
  await sessionManager.startSession({ ...SESSION, accessToken: 'refreshed-token' });

  await sessionManager.signOut();

  await phone.network.waitForRequestBody(deleteRoute);
  expect(phone.network.listRequests(deleteRoute)).toMatchObject([
    { headers: { Authorization: 'Bearer refreshed-token' } },
  ]);
});

test('drops an event if the member signs out before it is shown', async () => {
  const { phone, sessionManager, workspace } = await startSubscription();
  await workspace.engine.requestCycle();
  phone.network.stubResponse('GET /sync', async () => {
    await sessionManager.signOut();
    return { status: 503 };
  });

  sendOverSocket(phone);
  await workspace.engine.requestCycle();

  expect(phone.notifier.notifications).toEqual([]);
});

test("clears one member's notifications when another signs in", async () => {
  const { phone, sessionManager } = await startSubscription();
  sendOverSocket(phone);
  await waitFor(() => expect(phone.notifier.notifications).toHaveLength(1));

  await sessionManager.startSession(buildSession('admin', 'other-member'));

  expect(phone.notifier.notifications).toEqual([]);
});
