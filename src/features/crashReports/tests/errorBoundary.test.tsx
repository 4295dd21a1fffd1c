import { screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { buildLead, buildSession } from '../../../../dev/testing/recordBuilders';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { storeSession } from '../../../../dev/testing/storeSession';

// The leads list throws while rendering this record.
const MALFORMED_LEAD = { ...buildLead(), name: null as unknown as string };
const PENDING_NOTICE = /^1 change is waiting to send/;

function readStoredText(phone: FakePhone) {
  return [...phone.storages.values()].flatMap(storage => [...storage.rows.values()]).join();
}

async function crashWithQueuedLead() {
  const app = await renderApp({ role: 'sales' });
  await pressButton('Add your first lead');
  await fillField('Name', 'Harriet Stone');
  await fillField('Phone', '0412 345 678');
  await pressButton('Save');
  await app.network.waitForRequestBody('POST /leads');
  app.receiveChanges({ lead: [MALFORMED_LEAD] });
  await screen.findByText('Something went wrong');
  return app;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('reports an error that a screen throws', async () => {
  const { phone } = await crashWithQueuedLead();

  expect(phone.crashReporter.errors).toEqual([expect.any(TypeError)]);
});

test('returns to the first tab with the queued work', async () => {
  const { phone, receiveChanges } = await crashWithQueuedLead();
  receiveChanges({ lead: [{ ...MALFORMED_LEAD, name: 'Repaired Lead' }] });
  await waitFor(() => expect(readStoredText(phone)).toContain('Repaired Lead'));

  await pressButton('Back to the start');

  expect(await screen.findByRole('button', { name: /Harriet Stone/ })).toBeOnTheScreen();
});

test('keeps sending the queue behind the error screen', async () => {
  const { phone, network } = await crashWithQueuedLead();
  network.stubResponse('POST /leads', { status: 201, body: {} });

  phone.moveToForeground();

  await waitForElementToBeRemoved(() => screen.queryByText(PENDING_NOTICE));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('warns about unsent work before signing out', async () => {
  await crashWithQueuedLead();

  await pressButton('Sign out');

  expect(await screen.findByRole('heading', { name: /1 change/ })).toBeOnTheScreen();
});

test('recovers from an error outside the workspace', async () => {
  const phone = new FakePhone();
  await storeSession(phone, buildSession('sales'));
  jest.spyOn(phone.services, 'createPushGateway').mockImplementationOnce(() => {
    throw new TypeError('undefined is not a function');
  });
  launchApp(phone);

  await pressButton('Back to the start');

  expect(await screen.findByText('Banksia Homes')).toBeOnTheScreen();
});
