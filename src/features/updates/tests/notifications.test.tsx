import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressMenuAction } from '../../../../dev/testing/interactions';
import {
  buildEvent,
  buildJob,
  buildJobStage,
  buildLead,
  buildMaintenanceRequest,
  buildQuote,
} from '../../../../dev/testing/recordBuilders';
import { launchApp, renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { NetworkError } from '../../../shared/api';

const JOB = buildJob();
const REQUEST = buildMaintenanceRequest({ jobId: JOB.id, description: 'It drips all night' });
const EVENT = buildEvent({
  kind: 'request_commented',
  jobId: JOB.id,
  subjectType: 'maintenanceRequest',
  subjectId: REQUEST.id,
  subjectName: 'Tap drips',
});

async function renderRegisteredApp() {
  const { phone } = await renderApp({
    role: 'customer',
    records: { portalJob: [JOB], maintenanceRequest: [REQUEST], event: [EVENT] },
  });
  await waitFor(() => expect(phone.pushGateway.isRegistered).toBe(true));
  return phone;
}

async function renderAppWithFailedRegistration() {
  const phone = await renderRegisteredApp();
  phone.pushGateway.isRegistered = false;
  phone.pushGateway.registrationError = new NetworkError('no signal');
  restartApp(phone);
  await waitFor(() => expect(phone.pushGateway.registrations).toHaveLength(2));
  return phone;
}

test('registers the same installation id at every launch', async () => {
  const phone = await renderRegisteredApp();
  const [installationId] = phone.pushGateway.registrations;

  restartApp(phone);

  await waitFor(() => expect(phone.pushGateway.registrations).toEqual([installationId, installationId]));
});

test('works after a failed registration', async () => {
  await renderAppWithFailedRegistration();

  await pressButton('Updates, 1 new');

  expect(await screen.findByRole('heading', { name: 'New' })).toBeOnTheScreen();
});

test('retries a failed registration at the next launch', async () => {
  const phone = await renderAppWithFailedRegistration();
  phone.pushGateway.registrationError = null;

  restartApp(phone);

  await waitFor(() => expect(phone.pushGateway.isRegistered).toBe(true));
});

test('unregisters at sign-out', async () => {
  const phone = await renderRegisteredApp();
  await pressButton('Account');
  await pressButton('Sign out');

  await pressButton('Sign out');

  await waitFor(() => expect(phone.pushGateway.isRegistered).toBe(false));
});

test("shows a message in the feed's words", async () => {
  const phone = await renderRegisteredApp();

  phone.pushGateway.emitMessage(EVENT);

  await waitFor(() =>
    expect(phone.notifier.notifications).toEqual([
      { id: EVENT.id, title: 'New comment on “Tap drips”', body: 'Banksia Homes' },
    ]),
  );
});

test('opens the record of a pressed notification', async () => {
  const phone = await renderRegisteredApp();

  phone.notifier.pressNotification(EVENT.id);

  expect(await screen.findByText('It drips all night')).toBeOnTheScreen();
});

test('opens the record of the notification that launched the app without signal', async () => {
  const phone = await renderRegisteredApp();
  await screen.unmountAsync();
  phone.network.setConnected(false);

  phone.notifier.pressNotification(EVENT.id);
  launchApp(phone);

  expect(await screen.findByText('It drips all night')).toBeOnTheScreen();
});

test('opens the feed if the pressed event is not on the phone', async () => {
  const phone = await renderRegisteredApp();

  phone.notifier.pressNotification('unknown-event');

  expect(await screen.findByRole('heading', { name: 'New' })).toBeOnTheScreen();
});

async function openReopenSheet() {
  const stages = ['Base', 'Frame'].map(name => buildJobStage({ jobId: JOB.id, name, state: 'complete' }));
  const events = stages.map(stage =>
    buildEvent({
      id: stage.name,
      kind: 'stage_completed',
      jobId: JOB.id,
      subjectType: 'jobStage',
      subjectId: stage.id,
    }),
  );
  const { phone } = await renderApp({
    role: 'supervisor',
    records: { job: [JOB], jobStage: stages, event: events },
  });
  phone.notifier.pressNotification('Base');
  await pressMenuAction('Reopen stage');
  await screen.findByLabelText('Reason');
  return phone;
}

test("keeps a sheet's text when a notification is pressed", async () => {
  const phone = await openReopenSheet();
  await fillField('Reason', 'Slab has cracked');

  phone.notifier.pressNotification('Frame');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Slab has cracked');
});

test('opens the record of a pressed notification once the sheet closes', async () => {
  const phone = await openReopenSheet();
  phone.notifier.pressNotification('Frame');

  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Frame' })).toBeOnTheScreen();
});

test("opens another lead's quote once the current quote's sheet closes", async () => {
  const leads = ['First Buyer', 'Second Buyer'].map(name => buildLead({ id: name, name }));
  const quotes = leads.map(lead =>
    buildQuote({ leadId: lead.id, status: 'sent', sentAt: '2027-01-04T00:00:00Z', snapshot: null }),
  );
  const events = quotes.map(quote =>
    buildEvent({ id: quote.leadId, kind: 'quote_sent', subjectType: 'quote', subjectId: quote.id }),
  );
  const { phone } = await renderApp({
    role: 'sales',
    records: { lead: leads, quote: quotes, event: events },
  });
  phone.notifier.pressNotification('First Buyer');
  await pressMenuAction('Change recipient');

  phone.notifier.pressNotification('Second Buyer');
  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Second Buyer' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('New e-mail')).not.toBeOnTheScreen();
});
