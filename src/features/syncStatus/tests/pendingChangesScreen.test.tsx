import { screen, userEvent } from '@testing-library/react-native';
import type { FakeNetwork } from '../../../../dev/fakes/FakeNetwork';
import { fillField, openTab, pressButton, toggleCheckbox } from '../../../../dev/testing/interactions';
import { buildChecklistItem, buildJob, buildJobStage } from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { queueLead } from './queueChanges';

const JOB = buildJob({ address: '14 Wattlebird Rise, Tarneit' });
const STAGE = buildJobStage({
  jobId: JOB.id,
  name: 'Base',
  checklist: [
    buildChecklistItem({ id: 'piers', text: 'Piers drilled' }),
    buildChecklistItem({ id: 'slab', text: 'Slab poured' }),
  ],
});
const FIRST_TICK_ROUTE = `PUT /stages/${STAGE.id}/checklist/piers`;
const SECOND_TICK_ROUTE = `PUT /stages/${STAGE.id}/checklist/slab`;

async function openStage() {
  const app = await renderApp({ role: 'supervisor', records: { job: [JOB], jobStage: [STAGE] } });
  await openTab('Jobs');
  await pressButton(/Wattlebird/);
  await pressButton(/^Base/);
  return app;
}

async function saveNote(text: string, photoCount: number) {
  await pressButton('Add note');
  await fillField('Note', text);
  for (let count = 1; count <= photoCount; count++) {
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await screen.findByLabelText(`Photo ${count} of ${count}`);
  }
  await pressButton('Save');
}

function listTickRoutes({ requests }: FakeNetwork) {
  return requests.map(({ route }) => route).filter(route => route.includes('/checklist/'));
}

test('says when Send now does not get through', async () => {
  await renderApp({ role: 'sales' });
  await queueLead('Test Buyer');
  await pressButton(/You're offline/);

  await pressButton('Send now');

  expect(await screen.findByText("Still can't get through. Ridgecap will keep trying.")).toBeOnTheScreen();
});

describe('a note with photos', () => {
  test('is one note and one photo after a lost response and two retries', async () => {
    const { network } = await openStage();
    network.stubResponse('POST /files', { status: 201 });
    await saveNote('Slab is down', 1);
    await pressButton(/You're offline/);

    await pressButton('Send now');
    network.stubResponse('POST /notes', { status: 201 });
    network.setConnected(true);

    await screen.findByText('Everything is sent');
    const [firstAttempt, ...retries] = network.listRequests('POST /notes');
    expect(retries.slice(-2)).toEqual([firstAttempt, firstAttempt]);
    expect(network.listRequests('POST /files')).toHaveLength(1);
    expect(screen.queryByLabelText(/waiting to send/)).not.toBeOnTheScreen();
  });

  test('keeps its text and 3 photos after a 422 and a restart', async () => {
    const { phone, network } = await openStage();
    network.stubResponse('POST /files', { status: 201 });
    network.stubRefusal('POST /notes', 422, 'invalid_input');
    await saveNote('Slab is down', 3);
    await screen.findByText(/1 change was not sent/);

    restartApp(phone);
    await pressButton(/1 change was not sent/);

    expect(await screen.findByText("Some of the details aren't valid.")).toBeOnTheScreen();
    expect(screen.getByText('Slab is down')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 3 of 3')).toBeOnTheScreen();
    expect(phone.fileStore.files.size).toBe(3);
  });
});

describe('a change that is set aside with another behind it', () => {
  async function setFirstTickAside() {
    const { network } = await openStage();
    await toggleCheckbox(/Piers drilled/);
    await toggleCheckbox(/Slab poured/);
    await pressButton(/You're offline/);
    await pressButton('Set aside');
    await confirmDialog('Set this change aside?', 'Set aside');
    await screen.findByText('Held back with it');
    network.requests.length = 0;
    return network;
  }

  async function confirmDialog(title: string, label: string) {
    await screen.findByText(title);
    await userEvent.press(screen.getAllByRole('button', { name: label }).at(-1)!);
  }

  test('is sent with it on retry', async () => {
    const network = await setFirstTickAside();
    network.stubResponse(FIRST_TICK_ROUTE, {});
    network.stubResponse(SECOND_TICK_ROUTE, {});

    await pressButton('Try again');

    await screen.findByText('Everything is sent');
    expect(listTickRoutes(network)).toEqual([FIRST_TICK_ROUTE, SECOND_TICK_ROUTE]);
  });

  test('can be discarded alone', async () => {
    const network = await setFirstTickAside();
    network.stubResponse(SECOND_TICK_ROUTE, {});

    await pressButton('Send the rest without it');
    await confirmDialog('Send the rest?', 'Send the rest');

    await screen.findByText('Everything is sent');
    expect(listTickRoutes(network)).toEqual([SECOND_TICK_ROUTE]);
  });

  test('is discarded with it after a question that counts both', async () => {
    const network = await setFirstTickAside();

    await pressButton('Discard');
    await confirmDialog('Discard these 2 changes?', 'Discard');

    await screen.findByText('Everything is sent');
    expect(listTickRoutes(network)).toEqual([]);
  });
});
