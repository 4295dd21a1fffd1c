import { createMoneyFormatter, parseDecimal } from '../money';

test.each([
  ['$1,250.50', '1250.5'],
  [' 1 250 ', '1250'],
  ['.5', '0.5'],
  ['12.', '12'],
])('parses %j as %s', (text, expected) => {
  expect(parseDecimal(text)?.toFixed()).toBe(expected);
});

test.each(['12,75', '0,500', '1.250,50', '-5', '1e3', '', '.', 'ten'])('refuses %j', text => {
  expect(parseDecimal(text)).toBeNull();
});

test('formats the largest amount without loss', () => {
  expect(createMoneyFormatter('AUD', 'AU')('999999999.99')).toBe('$999,999,999.99');
});
