import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressMenuAction } from '../../../../dev/testing/interactions';
import { buildVariation } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Claim, RecordSet } from '../../../shared/domain/records';
import { buildJobAccount } from '../domain/jobAccount';
import { previewOpeningBalance } from '../domain/openingBalance';
import { DEPOSIT, FRAME, FRAME_CLAIM, JOB, LEAD, SCHEDULE, SETTINGS } from './fixtures';

const DRAFT_FRAME: Claim = { ...FRAME_CLAIM, status: 'draft', number: null, invoice: null };

/** Covers the deposit of 100.00, of which it billed 80.00. */
function buildOpeningClaim(stageIds: string[] = [], contractAmount = '100.00'): Claim {
  return {
    ...DEPOSIT,
    kind: 'opening',
    name: 'Earlier invoices',
    number: null,
    opening: { stageIds, paidAmount: '50.00' },
    invoice: {
      ...DEPOSIT.invoice!,
      reference: 'Opening balance',
      percent: null,
      contractAmount,
      amount: '80.00',
    },
  };
}

function buildAccount(claims: Claim[]) {
  return buildJobAccount({ schedule: SCHEDULE, claims, payments: [], variations: [] }, '2025-03-01');
}

async function openMoney(records: RecordSet = {}) {
  const app = await renderApp({
    role: 'admin',
    records: {
      billingSettings: [SETTINGS],
      lead: [LEAD],
      job: [{ ...JOB, isBackfilled: true, isEmailHeld: true }],
      jobStage: [FRAME],
      claimSchedule: [SCHEDULE],
      claim: [buildOpeningClaim(), DRAFT_FRAME],
      ...records,
    },
  });
  await openTab('Jobs');
  await pressButton(/^(?!.*(claim|overdue)).*14 Wattlebird Rise/i);
  await pressButton('Money');
  return app;
}

test('the unpaid part is owing', () => {
  expect(buildAccount([buildOpeningClaim()]).totals.owing).toBe('30.00');
});

test('a covered instalment is not upcoming', () => {
  const { upcomingInstalments } = buildAccount([buildOpeningClaim()]);

  expect(upcomingInstalments.map(({ name }) => name)).toEqual(['Frame']);
});

test('the next claim includes the difference', () => {
  expect(buildAccount([buildOpeningClaim(), DRAFT_FRAME]).drafts).toMatchObject([{ amount: '920.00' }]);
});

test('with every stage covered, the difference is an adjustment', () => {
  const { drafts } = buildAccount([buildOpeningClaim([FRAME.id], '1000.00')]);

  expect(drafts).toMatchObject([{ kind: 'adjustment', amount: '920.00' }]);
});

test.each([
  ['80.00', '20.00', '920.00'],
  ['130.00', '-30.00', '870.00'],
])('billing %s previews a difference of %s and a next claim of %s', (billedAmount, difference, amount) => {
  const opening = { contractPrice: '1000.00', stageIds: [], billedAmount, paidAmount: '0.00' };

  expect(previewOpeningBalance(SCHEDULE.instalments, opening)).toMatchObject({
    difference,
    nextClaim: { amount },
  });
});

test('a correction sends only the changed amount', async () => {
  const { network } = await openMoney();
  await pressMenuAction('Correct opening balance');

  await fillField('Already paid', '5');
  await pressButton('Save');

  expect(await network.waitForRequestBody(`PATCH /jobs/${JOB.id}/opening-balance`)).toEqual({
    paidAmount: '5.00',
    expectedValues: { paidAmount: '50.00' },
  });
});

test('the contract price can be corrected', async () => {
  const { network } = await openMoney();
  await pressMenuAction('Correct opening balance');
  await pressButton(/^Contract price and stages/);

  await fillField('Contract price', '1200');
  await pressButton('Save');

  expect(await network.waitForRequestBody(`PATCH /jobs/${JOB.id}/opening-balance`)).toMatchObject({
    contractPrice: '1200.00',
  });
});

test('a correction has no preview that would leave out an approved variation', async () => {
  await openMoney({ variation: [buildVariation({ jobId: JOB.id, status: 'approved', total: '64.00' })] });

  await pressMenuAction('Correct opening balance');

  await screen.findByLabelText('Already billed');
  expect(screen.queryByText('Where this leaves the job')).toBeNull();
});

test('issuing a claim while e-mails are held says that none is sent', async () => {
  await openMoney();
  await pressButton('Review next claim');

  await pressButton('Issue claim');

  expect(await screen.findByRole('button', { name: 'Issue without e-mail' })).toBeOnTheScreen();
  expect(screen.queryByText('Will be e-mailed to')).toBeNull();
});
