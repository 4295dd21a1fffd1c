import { buildLineItem, buildPriceListItem } from '../../../../dev/testing/recordBuilders';
import { createMoneyFormatter } from '../../../shared/domain/money';
import { calculateTypedLineTotal, exceedsMaxAmount } from '../domain/lineAmounts';
import { formatListPrice, formatRate } from '../domain/lineLabels';
import { getTaxKind } from '../domain/taxKind';

test('calculates the line total from typed text', () => {
  expect(calculateTypedLineTotal({ qty: '2', unitPrice: '$1,250.50', kind: 'standard' })).toBe('2501.00');
});

test('has no line total for an ambiguous number', () => {
  expect(calculateTypedLineTotal({ qty: '1', unitPrice: '12,75', kind: 'standard' })).toBeNull();
});

test('a credit does not offset the amount limit', () => {
  const line = buildLineItem({ unitPrice: '999999999.00' });

  expect(exceedsMaxAmount([line, { ...line, kind: 'credit' }])).toBe(true);
});

test.each([
  ['m', '$118.50', '42.5 m × $118.50'],
  ['', '$118.50', '42.5 × $118.50'],
  ['m', null, '42.5 m'],
])('formats the rate for unit "%s" and price %s', (unit, price, expected) => {
  expect(formatRate(buildLineItem({ qty: '42.500', unit }), price)).toBe(expected);
});

test('a credit in the price list has a minus sign', () => {
  expect(formatListPrice(buildPriceListItem({ kind: 'credit' }), createMoneyFormatter('AUD', 'AU'))).toBe(
    '−$118.50/m',
  );
});

test.each([
  ['AU', 'gst'],
  ['GB', 'vat'],
  ['US', 'tax'],
])('the tax in %s is %s', (country, expected) => {
  expect(getTaxKind(country)).toBe(expected);
});
