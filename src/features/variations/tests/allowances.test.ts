import { buildLineItem, buildVariation } from '../../../../dev/testing/recordBuilders';
import ADJUSTMENT_VECTORS from '../../../../test-vectors/allowance-adjustments.json';
import { calculateAdjustment, listAllowances } from '../domain/allowances';

test.each(ADJUSTMENT_VECTORS)('$name', ({ allowance, actualCost, marginPercent, expectedTotal }) => {
  const { total } = calculateAdjustment(
    { amount: allowance, approvedTotal: '0.00' },
    actualCost,
    marginPercent,
  );

  expect(total).toBe(expectedTotal);
});

test.each([
  ['subtracts an approved excess', '3500.00', '960.00', '-360.00'],
  ['adds back an approved credit', '3800.00', '-400.00', '1360.00'],
])('the adjustment %s', (_name, actualCost, approvedTotal, expectedTotal) => {
  const { total } = calculateAdjustment({ amount: '3000.00', approvedTotal }, actualCost, '20.00');

  expect(total).toBe(expectedTotal);
});

test('lists only prime costs and provisional sums', () => {
  const items = (['standard', 'prime_cost', 'credit', 'provisional_sum'] as const).map(kind =>
    buildLineItem({ kind }),
  );

  const allowances = listAllowances(items, [], []);

  expect(allowances.map(({ kind }) => kind)).toEqual(['prime_cost', 'provisional_sum']);
});

test("counts only an allowance's own approved variations", () => {
  const item = buildLineItem({ kind: 'prime_cost' });
  const variations = [
    buildVariation({ allowanceItemId: item.id, status: 'approved', total: '960.00' }),
    buildVariation({ allowanceItemId: item.id, status: 'declined', total: '50.00' }),
    buildVariation({ status: 'approved', total: '640.00' }),
  ];

  const [allowance] = listAllowances([item], [], variations);

  expect(allowance?.approvedTotal).toBe('960.00');
});
