import { buildLineItem } from '../../../../dev/testing/recordBuilders';
import TEST_VECTORS from '../../../../test-vectors/quote-totals.json';
import { calculateIncludedTax } from '../../../shared/domain/money';
import { calculateLineTotal, type LineItem } from '../../lineItems';
import { calculateQuoteTotals } from '../domain/quoteTotals';

test.each(TEST_VECTORS)('$name', ({ items, discount, taxRate, expected }) => {
  const lines = items.map(item => buildLineItem(item as Partial<LineItem>));

  const totals = calculateQuoteTotals(lines, discount);

  expect({ ...totals, tax: calculateIncludedTax(totals.total, taxRate) }).toEqual(expected);
});

test('a line total rounds half a cent up', () => {
  expect(calculateLineTotal({ qty: '1.5', unitPrice: '10.03', kind: 'standard' })).toBe('15.05');
});
