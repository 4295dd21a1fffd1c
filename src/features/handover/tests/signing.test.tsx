import { screen, waitFor } from '@testing-library/react-native';
import type { FakeNetwork } from '../../../../dev/fakes/FakeNetwork';
import { drawSignature } from '../../../../dev/testing/drawSignature';
import { fillField, pressButton, selectOption, toggleCheckbox } from '../../../../dev/testing/interactions';
import { buildJobStage, buildMember } from '../../../../dev/testing/recordBuilders';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import {
  COMPLETE_STAGE,
  CUSTOMER,
  JOB,
  KEYS_ITEM,
  openHandover,
  SIGNED_RECORDS,
  TICKED_HANDOVER,
  UNTICKED_HANDOVER,
} from './openHandover';

const SIGN_ROUTE = 'POST /handover/sign';
const TICK_ROUTE = `PUT /handovers/${UNTICKED_HANDOVER.id}/checklist/${KEYS_ITEM.id}`;

function stubSuccess(network: FakeNetwork, ...routes: string[]) {
  routes.forEach(route => network.stubResponse(route, { body: {} }));
}

async function signAndConfirm() {
  await drawSignature();
  await pressButton('Confirm handover');
}

describe('what is missing', () => {
  test('does not accept a tap as a signature', async () => {
    await openHandover();

    await drawSignature([{ x: 100, y: 60 }]);
    await pressButton('Confirm handover');

    expect(await screen.findByText('Draw a full signature in the box')).toBeOnTheScreen();
  });

  test('needs a new signature after Clear', async () => {
    await openHandover();
    await drawSignature();

    await pressButton('Clear');
    await pressButton('Confirm handover');

    expect(await screen.findByText('Still to do: signature')).toBeOnTheScreen();
  });

  test('lists every missing part at once', async () => {
    await openHandover({ handover: [UNTICKED_HANDOVER] });

    await fillField("Signer's name", ' ');
    await pressButton('Confirm handover');

    expect(await screen.findByText('Still to do: checklist, signature, name')).toBeOnTheScreen();
  });

  test('uploads nothing while an item is unticked', async () => {
    const { network } = await openHandover({ handover: [UNTICKED_HANDOVER] });

    await signAndConfirm();

    await screen.findByText('Tick the last checklist item before confirming.');
    expect(network.listRequests('POST /files')).toEqual([]);
  });

  test('tells the customer that the builder has items to tick', async () => {
    await openHandover({ handover: [UNTICKED_HANDOVER] }, 'customer');

    expect(
      await screen.findByText('Your builder has 1 item to tick before you can confirm.'),
    ).toBeOnTheScreen();
  });
});

describe('confirming', () => {
  test.each([
    ['supervisor', 'Priya Nair'],
    ['customer', 'Test Member'],
  ] as const)("sends the customer's name and signature from the %s's phone", async (role, signerName) => {
    const { network } = await openHandover({}, role);
    stubSuccess(network, 'POST /files', SIGN_ROUTE);

    await signAndConfirm();

    expect(await network.waitForRequestBody(SIGN_ROUTE)).toEqual({
      jobId: JOB.id,
      signerName,
      signaturePath: expect.stringMatching(/^\/files\/[\da-f-]{36}$/),
    });
  });

  test('sends a queued tick before the signature', async () => {
    const { network } = await openHandover({ handover: [UNTICKED_HANDOVER] });
    await toggleCheckbox('Keys and remotes');
    await drawSignature();
    stubSuccess(network, 'POST /files', SIGN_ROUTE);
    network.stubResponse(TICK_ROUTE, () => {
      stubPulls(network, 'supervisor', { handover: [TICKED_HANDOVER] });
      return { body: TICKED_HANDOVER };
    });
    const earlierRequestCount = network.requests.length;

    await pressButton('Confirm handover');

    await network.waitForRequestBody(SIGN_ROUTE);
    const routes = network.requests.slice(earlierRequestCount).map(request => request.route);
    expect(routes.filter(route => route.includes('/handover'))).toEqual([TICK_ROUTE, SIGN_ROUTE]);
  });

  test('says that it needs a connection', async () => {
    const { network } = await openHandover();
    network.setConnected(false);

    await signAndConfirm();

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  test('repeats the same request, without redrawing, after a lost response', async () => {
    const { network } = await openHandover();
    stubSuccess(network, 'POST /files');
    await signAndConfirm();
    await screen.findByText(/This needs a connection/);

    await pressButton('Confirm handover');

    await waitFor(() => expect(network.listRequests(SIGN_ROUTE)).toHaveLength(2));
    const [firstRequest, secondRequest] = network.listRequests(SIGN_ROUTE);
    expect(secondRequest).toEqual(firstRequest);
  });

  test('asks before discarding a signature', async () => {
    await openHandover();
    await drawSignature();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('without signing', () => {
  test('counts the remaining stages in place of the pad', async () => {
    await openHandover({
      jobStage: [COMPLETE_STAGE, buildJobStage({ jobId: JOB.id, name: 'Frame', order: 1 })],
    });

    expect(await screen.findByText('1 stage to go')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Signature pad')).not.toBeOnTheScreen();
  });

  test('is read-only for a sales consultant', async () => {
    await openHandover({}, 'sales');

    expect(await screen.findByRole('checkbox', { name: 'Keys and remotes' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Confirm handover|Add defect/ })).not.toBeOnTheScreen();
  });
});

describe('once signed', () => {
  test('shows the signature and dates from another phone', async () => {
    const { receiveChanges } = await openHandover();

    receiveChanges(SIGNED_RECORDS);

    expect(await screen.findByLabelText('Signature of Arun Nair')).toBeOnTheScreen();
    expect(screen.getByText('15 Mar 2027')).toBeOnTheScreen();
    expect(screen.getByText('Maintenance cover runs to 14 Mar 2098.')).toBeOnTheScreen();
  });

  test('is frozen', async () => {
    await openHandover(SIGNED_RECORDS);

    expect(await screen.findByRole('checkbox', { name: 'Keys and remotes' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Confirm handover|Add defect/ })).not.toBeOnTheScreen();
  });
});

describe('who is signing', () => {
  test('sends the name of the chosen joint owner', async () => {
    const partner = buildMember({ role: 'customer', name: 'Arun Nair' });
    const { network } = await openHandover({
      member: [CUSTOMER, partner],
      job: [{ ...JOB, jointOwnerId: partner.id }],
    });
    stubSuccess(network, 'POST /files', SIGN_ROUTE);

    await selectOption('Arun Nair');
    await signAndConfirm();

    expect(await network.waitForRequestBody(SIGN_ROUTE)).toMatchObject({ signerName: 'Arun Nair' });
  });

  test('is not asked for a home with one owner', async () => {
    await openHandover();

    await screen.findByText('Confirm handover');

    expect(screen.queryByText('Who is signing?')).toBeNull();
  });
});

test('keeps a checklist item that is being typed when the owner signs on their own phone', async () => {
  const { receiveChanges } = await openHandover();
  await pressButton('Add item');
  await fillField('Item', 'Letterbox key');

  receiveChanges(SIGNED_RECORDS);
  await screen.findByText('Signed', { includeHiddenElements: true });

  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Letterbox key');
});
