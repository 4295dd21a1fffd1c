import { screen } from '@testing-library/react-native';
import { drawSignature } from '../../../../dev/testing/drawSignature';
import { fillField, openTab, pressButton, pressMenuAction } from '../../../../dev/testing/interactions';
import {
  buildEvent,
  buildJob,
  buildJobStage,
  buildLineItem,
  buildQuote,
  buildVariation,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Variation } from '../../../shared/domain/records';

const ALLOWANCE = buildLineItem({
  description: 'Rock removal',
  kind: 'provisional_sum',
  unitPrice: '3000.00',
});
const QUOTE = {
  ...buildQuote({ status: 'accepted', total: '400000.00' }),
  items: [{ ...ALLOWANCE, sort: 0 }],
};
const JOB = buildJob({ quoteId: QUOTE.id });
const DRAFT = buildVariation({ jobId: JOB.id, number: 3 });
const SENT: Variation = { ...DRAFT, status: 'sent', sentAt: DRAFT.createdAt };

async function openAsStaff(variation: Variation[] = []) {
  const records = { job: [JOB], jobStage: [buildJobStage({ jobId: JOB.id })], quote: [QUOTE], variation };
  const app = await renderApp({ role: 'supervisor', records });
  await openTab('Jobs');
  await pressButton(/1 Test Street/);
  await pressButton(/^Variations/);
  return app;
}

async function openAsCustomer(otherVariations: Variation[] = []) {
  const records = { portalJob: [JOB], portalQuote: [QUOTE], variation: [SENT, ...otherVariations] };
  const app = await renderApp({ role: 'customer', records });
  await pressButton(/Approve variation 3/);
  return app;
}

describe('staff', () => {
  test('sends a new variation without signal', async () => {
    await openAsStaff([DRAFT]);

    await pressButton('New variation');
    await fillField('Reason for the change', 'Late window change');
    await fillField('Extra working days', '2');
    await pressButton('Send');
    await pressButton('Send to customer');

    expect(await screen.findByText('Variation 4')).toBeOnTheScreen();
    expect(screen.getByText('2 working days')).toBeOnTheScreen();
  });

  test('a send carries the total that was on screen', async () => {
    const { network } = await openAsStaff([DRAFT]);

    await pressButton(/Extra power points/);
    await pressButton('Send');
    await pressButton('Send to customer');

    expect(await network.waitForRequestBody(`POST /variations/${DRAFT.id}/send`)).toEqual({
      expectedTotal: '640.00',
    });
  });

  test('does not send a variation that changes nothing', async () => {
    await openAsStaff([{ ...DRAFT, items: [], total: '0.00' }]);

    await pressButton(/Extra power points/);
    await pressButton('Send');

    expect(await screen.findByText('Add an item or some extra days before you send it.')).toBeOnTheScreen();
  });

  test('an edit of a calculated draft leaves its items out', async () => {
    const { network } = await openAsStaff([{ ...DRAFT, source: 'colours' }]);

    await pressButton(/Extra power points/);
    await fillField('Extra working days', '5');
    await pressButton('Save draft');

    expect(await network.waitForRequestBody(`PATCH /variations/${DRAFT.id}`)).toEqual({
      extraWorkingDays: 5,
      expectedValues: { extraWorkingDays: 0 },
    });
  });

  test('withdraws a draft from its editor', async () => {
    await openAsStaff([DRAFT]);

    await pressButton(/Extra power points/);
    await pressMenuAction('Withdraw variation');
    await pressButton('Withdraw');

    expect(await screen.findByText(/This variation was withdrawn/)).toBeOnTheScreen();
  });

  test("shows an allowance's adjustment before it is saved", async () => {
    await openAsStaff();

    await pressButton(/^Allowances/);
    await pressButton(/Rock removal/);
    await fillField('Actual cost', '3,800');

    expect(await screen.findByText('+$960.00')).toBeOnTheScreen();
  });

  test('a first cost expects that none is stored', async () => {
    const { network } = await openAsStaff();

    await pressButton(/^Allowances/);
    await pressButton(/Rock removal/);
    await fillField('Actual cost', '2600');
    await pressButton('Save cost');

    expect(await network.waitForRequestBody('POST /allowance-costs')).toMatchObject({
      itemId: ALLOWANCE.id,
      actualCost: '2600.00',
      expectedValues: { actualCost: null },
    });
  });
});

describe('customer', () => {
  test('the price if approved counts earlier approved variations only', async () => {
    await openAsCustomer([
      buildVariation({ jobId: JOB.id, status: 'approved', total: '-400.00' }),
      buildVariation({ jobId: JOB.id, status: 'declined', total: '5000.00' }),
    ]);

    expect(await screen.findByText('$400,240.00')).toBeOnTheScreen();
  });

  test('approves with a name and a signature', async () => {
    const route = `POST /variations/${SENT.id}/approve`;
    const { network } = await openAsCustomer();
    network.stubResponse('POST /files', { body: {} });
    network.stubResponse(route, { body: {} });

    await pressButton('Approve');
    await drawSignature();
    await pressButton('Sign and approve');

    expect(await network.waitForRequestBody(route)).toEqual({
      signerName: 'Test Member',
      signaturePath: expect.stringMatching(/^\/files\//),
    });
  });

  test('declining needs a connection', async () => {
    await openAsCustomer();

    await pressButton('Decline');
    await fillField('Reason', 'Over our budget');
    await pressButton('Decline variation');

    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('a signature does not carry over to the variation of a pressed notification', async () => {
    const otherVariation = buildVariation({ jobId: JOB.id, number: 4, status: 'sent', sentAt: SENT.sentAt });
    const event = buildEvent({
      kind: 'variation_sent',
      jobId: JOB.id,
      subjectType: 'variation',
      subjectId: otherVariation.id,
    });
    const { phone } = await renderApp({
      role: 'customer',
      records: { portalJob: [JOB], portalQuote: [QUOTE], variation: [SENT, otherVariation], event: [event] },
    });
    await pressButton(/Approve variation 3/);
    await pressButton('Approve');
    await drawSignature();

    phone.notifier.pressNotification(event.id);
    await screen.findByText('Variation 4');
    await pressButton('Approve');
    await pressButton('Sign and approve');

    expect(await screen.findByText('Add your signature above first')).toBeOnTheScreen();
  });

  test('a variation withdrawn during signing can no longer be signed', async () => {
    const { receiveChanges } = await openAsCustomer();
    await pressButton('Approve');

    receiveChanges({ variation: [{ ...SENT, status: 'withdrawn' }] });

    expect(await screen.findByText(/This variation was withdrawn/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign and approve' })).toBeNull();
  });
});
