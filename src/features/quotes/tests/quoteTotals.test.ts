import TEST_VECTORS from '../../../../test-vectors/quote-totals.json';
import { calculateIncludedTax } from '../../../shared/domain/money';
import { calculateLineTotal, calculateQuoteTotals } from '../domain/quoteTotals';

test.each(TEST_VECTORS)('$name', ({ items, discount, taxRate, expected }) => {
  const totals = calculateQuoteTotals(items, discount);

  expect({ ...totals, tax: calculateIncludedTax(totals.total, taxRate) }).toEqual(expected);
});

test('a line total rounds half a cent up', () => {
  expect(calculateLineTotal({ qty: '1.5', unitPrice: '10.03' })).toBe('15.05');
});
