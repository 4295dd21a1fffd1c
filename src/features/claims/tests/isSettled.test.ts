import { buildVariation } from '../../../../dev/testing/recordBuilders';
import { isSettled, type JobMoneyRecords } from '../domain/jobAccount';
import { buildDepositPayment, DEPOSIT, DRAFT_DEPOSIT, SCHEDULE } from './fixtures';

const PAYMENT = buildDepositPayment('100.00');
const PAID_RECORDS = { schedule: SCHEDULE, claims: [DEPOSIT], payments: [PAYMENT], variations: [] };

test('is true when every claim is paid exactly', () => {
  expect(isSettled(PAID_RECORDS)).toBe(true);
});

test.each<[string, Partial<JobMoneyRecords>]>([
  ['a draft', { claims: [DRAFT_DEPOSIT] }],
  ['a void claim', { claims: [{ ...DEPOSIT, status: 'void' }] }],
  ['a part payment', { payments: [buildDepositPayment('99.99')] }],
  ['a refund', { payments: [PAYMENT, { ...buildDepositPayment('10.00'), isRefund: true }] }],
  ['an unbilled variation', { variations: [buildVariation({ status: 'approved' })] }],
])('is false with %s', (_, overrides) => {
  expect(isSettled({ ...PAID_RECORDS, ...overrides })).toBe(false);
});
