import { buildJobAccount, type JobMoneyRecords } from '../domain/jobAccount';
import { groupByAge, listAccountingPeriods } from '../domain/receivables';
import { buildDepositPayment, DEPOSIT, DRAFT_DEPOSIT, FRAME_CLAIM, SCHEDULE } from './fixtures';

const VARIATION = { id: 'v1', number: 1, reason: 'Extra power points', total: '64.00', status: 'approved' };

function buildAccount(records: Partial<JobMoneyRecords>, today = '2025-03-15') {
  return buildJobAccount(
    { schedule: SCHEDULE, claims: [DEPOSIT], payments: [], variations: [], ...records },
    today,
  );
}

test.each([
  ['2025-03-15', 'due'],
  ['2025-03-16', 'overdue'],
])('on %s a claim due on 15 March is %s', (today, expected) => {
  expect(buildAccount({}, today).invoicedClaims[0]?.state).toBe(expected);
});

test('a paid claim is never overdue', () => {
  const account = buildAccount({ payments: [buildDepositPayment('100.00')] }, '2025-06-01');

  expect(account.invoicedClaims[0]?.state).toBe('paid');
});

test('a draft includes only approved variations', () => {
  const variations = [VARIATION, { ...VARIATION, id: 'v2', status: 'sent' }];

  expect(buildAccount({ claims: [DRAFT_DEPOSIT], variations }).drafts).toMatchObject([{ amount: '164.00' }]);
});

test('no adjustment is due while an instalment is unissued', () => {
  expect(buildAccount({ variations: [VARIATION] }).drafts).toEqual([]);
});

test('a variation approved after the last instalment makes an adjustment due', () => {
  const account = buildAccount({ claims: [DEPOSIT, FRAME_CLAIM], variations: [VARIATION] });

  expect(account.drafts).toMatchObject([{ kind: 'adjustment', amount: '64.00' }]);
});

test.each([
  ['2025-03-15', 'current'],
  ['2025-04-14', 'upTo30'],
  ['2025-04-15', 'upTo60'],
  ['2025-06-13', 'upTo90'],
  ['2025-06-14', 'over90'],
])('on %s the balance of a claim due on 15 March is in group %s', (today, expected) => {
  const { invoicedClaims } = buildAccount({ payments: [buildDepositPayment('60.00')] }, today);

  const groups = groupByAge(invoicedClaims).filter(group => group.claims.length > 0);

  expect(groups).toMatchObject([{ key: expected, total: '40.00' }]);
});

test('a refund that exceeds the payments of a void claim is receivable, and never overdue', () => {
  const payments = [buildDepositPayment('100.00'), { ...buildDepositPayment('130.00'), isRefund: true }];
  const { invoicedClaims } = buildAccount(
    { claims: [{ ...DEPOSIT, status: 'void' }], payments },
    '2025-06-14',
  );

  const groups = groupByAge(invoicedClaims).filter(group => group.claims.length > 0);

  expect(groups).toMatchObject([{ key: 'current', total: '30.00' }]);
});

test('accounting periods are whole months and quarters', () => {
  expect(listAccountingPeriods('2027-03-31')).toEqual([
    { key: 'thisMonth', startDate: '2027-03-01', endDate: '2027-03-31' },
    { key: 'lastMonth', startDate: '2027-02-01', endDate: '2027-02-28' },
    { key: 'thisQuarter', startDate: '2027-01-01', endDate: '2027-03-31' },
    { key: 'lastQuarter', startDate: '2026-10-01', endDate: '2026-12-31' },
  ]);
});
