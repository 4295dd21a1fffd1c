import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressMenuAction } from '../../../../dev/testing/interactions';
import {
  buildHandover,
  buildMember,
  buildStageTemplate,
  buildVariation,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RecordSet, Role } from '../../../shared/domain/records';
import {
  buildDepositPayment,
  DEPOSIT,
  DRAFT_DEPOSIT,
  FRAME,
  FRAME_CLAIM,
  JOB,
  LEAD,
  SCHEDULE,
  SETTINGS,
} from './fixtures';

const STAFF_RECORDS: RecordSet = {
  billingSettings: [SETTINGS],
  lead: [LEAD],
  job: [JOB],
  jobStage: [FRAME],
  claimSchedule: [SCHEDULE],
  claim: [DEPOSIT],
};

async function openMoney(records: RecordSet = {}, role: Role = 'admin') {
  const app = await renderApp({ role, records: { ...STAFF_RECORDS, ...records } });
  await openTab('Jobs');
  await pressButton(/14 Wattlebird Rise/);
  await pressButton('Money');
  return app;
}

async function issueNextClaim() {
  await pressButton('Review next claim');
  await pressButton(/^Issue (claim|credit note)$/);
  await pressButton('Issue and e-mail');
}

describe('claims', () => {
  test('issuing sends the amount on screen', async () => {
    const { network } = await openMoney({ claim: [DRAFT_DEPOSIT] });

    await issueNextClaim();

    expect(await network.waitForRequestBody(`POST /claims/${DEPOSIT.id}/issue`)).toEqual({
      expectedAmount: '100.00',
    });
  });

  test('a credit approved after the last claim is issued as an adjustment', async () => {
    const credit = buildVariation({ jobId: JOB.id, status: 'approved', total: '-64.00' });
    const { network } = await openMoney({ claim: [DEPOSIT, FRAME_CLAIM], variation: [credit] });

    await issueNextClaim();

    expect(await network.waitForRequestBody(`POST /jobs/${JOB.id}/adjustments`)).toMatchObject({
      expectedAmount: '-64.00',
    });
  });

  test('voiding without signal says that it needs a connection', async () => {
    await openMoney();
    await pressButton(/INV-0001/);
    await pressMenuAction('Void and reissue');
    await fillField('Reason', 'Wrong name');

    await pressButton('Void claim');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  test('a draft warns that a customer who deleted their account gets no e-mail', async () => {
    const member = [buildMember({ id: JOB.customerMemberId, role: 'customer', email: '', active: false })];
    await openMoney({ claim: [DRAFT_DEPOSIT], member });

    await pressButton('Review next claim');

    expect(await screen.findByText(/this won't be e-mailed/)).toBeOnTheScreen();
  });

  test('a supervisor cannot issue a draft', async () => {
    await openMoney({ claim: [DRAFT_DEPOSIT] }, 'supervisor');

    await pressButton(/Ready to issue/);

    await screen.findByText(/Only an admin can issue a claim/);
    expect(screen.queryByRole('button', { name: 'Issue claim' })).toBeNull();
  });
});

describe('payments', () => {
  test('a part payment counts without signal', async () => {
    await openMoney();
    await pressButton('Record payment');
    await fillField('Amount', '60');

    await pressButton('Save');

    expect(await screen.findByText('$40.00 left to pay')).toBeOnTheScreen();
  });

  test('a correction sends the amount that it replaces', async () => {
    const payment = buildDepositPayment('6.00');
    const { network } = await openMoney({ payment: [payment] });
    await pressButton(/^10 Mar 2025/);
    await fillField('Amount', '60');

    await pressButton('Save');

    expect(await network.waitForRequestBody(`PATCH /payments/${payment.id}`)).toEqual({
      amount: '60.00',
      expectedValues: { amount: '6.00' },
    });
  });

  test('a refund starts at the overpaid amount', async () => {
    const { network } = await openMoney({ payment: [buildDepositPayment('130.00')] });
    await pressMenuAction('Record refund');

    await pressButton('Save');

    expect(await network.waitForRequestBody('POST /payments')).toMatchObject({
      claimId: DEPOSIT.id,
      amount: '30.00',
      isRefund: true,
    });
  });
});

describe('schedule', () => {
  test('refuses percentages that do not total 100', async () => {
    await openMoney({ claim: [DRAFT_DEPOSIT] });
    await pressMenuAction('Edit claim schedule');
    await fillField('Deposit percentage', '5');

    await pressButton('Save');

    expect(await screen.findByText('The percentages must add up to 100%.')).toBeOnTheScreen();
  });

  test('moves the share of an archived template to the last stage', async () => {
    const base = buildStageTemplate({ name: 'Base', order: 0, archived: true });
    const frame = buildStageTemplate({ name: 'Frame', order: 1 });
    const stageShares = [base, frame].map(({ id }) => ({ stageId: id, percent: '45.00' }));
    const records = {
      stageTemplate: [base, frame],
      billingSettings: [{ ...SETTINGS, depositPercent: '10.00', stageShares }],
    };
    const { network } = await renderApp({ role: 'admin', records });
    await openTab('More');
    await pressButton(/^Stage template/);
    await pressButton(/^Claim schedule/);

    await pressButton('Save');

    expect(await network.waitForRequestBody('PUT /billing-settings/schedule')).toMatchObject({
      stageShares: [{ stageId: frame.id, percent: '90' }],
    });
  });
});

describe('customer', () => {
  const records: RecordSet = { portalJob: [JOB], claimSchedule: [SCHEDULE], claim: [DEPOSIT] };

  test('an overdue claim on Home leads to the bank details', async () => {
    await renderApp({ role: 'customer', records });

    await pressButton(/Deposit · \d+ days overdue/);

    expect(await screen.findByText('00456789')).toBeOnTheScreen();
  });

  test('Money leads to the oldest unpaid claim', async () => {
    await renderApp({ role: 'customer', records: { ...records, claim: [DEPOSIT, FRAME_CLAIM] } });
    await pressButton(/^Money/);

    await pressButton('How to pay');

    expect(await screen.findByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
  });

  test('an invoice without bank details says whom to ask', async () => {
    const bankDetails = { accountName: '', bankCode: '', accountNumber: '', paymentInstructions: '' };
    const claim = [{ ...DEPOSIT, invoice: { ...DEPOSIT.invoice!, bankDetails } }];
    await renderApp({ role: 'customer', records: { ...records, claim } });

    await pressButton(/Deposit · \d+ days overdue/);

    expect(await screen.findByText(/how to pay INV-0001/)).toBeOnTheScreen();
  });

  test('handover warns of the unpaid balance, billed or not', async () => {
    await renderApp({
      role: 'customer',
      records: {
        ...records,
        portalJob: [{ ...JOB, status: 'handover' }],
        portalJobStage: [{ ...FRAME, state: 'complete' }],
        handover: [buildHandover({ jobId: JOB.id })],
        payment: [buildDepositPayment('60.00')],
      },
    });

    await pressButton(/^Sign your handover/);

    expect(await screen.findByText('$940.00 is unpaid')).toBeOnTheScreen();
  });
});

test('a part-paid receivable leads with its balance', async () => {
  await renderApp({ role: 'admin', records: { ...STAFF_RECORDS, payment: [buildDepositPayment('60.00')] } });
  await openTab('More');

  await pressButton(/^Receivables/);

  expect(await screen.findByRole('button', { name: '$40.00' })).toBeOnTheScreen();
});

test("shares the accountant's CSV from the receivables", async () => {
  const { network, phone } = await renderApp({ role: 'admin', records: STAFF_RECORDS });
  network.stubResponse('GET /accounting.csv', { body: 'Transaction date' });
  await openTab('More');
  await pressButton('Receivables');
  await pressButton('Export for accountant');

  await pressButton('Last quarter');

  await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]));
});
