import { buildLineItem } from '../../../../dev/testing/recordBuilders';
import { compareLines } from '../domain/quoteChanges';

const PIERS = buildLineItem({ description: 'Piers', qty: '10.000', unitPrice: '100.00' });
const OVEN = buildLineItem({ description: 'Oven', unitPrice: '900.00' });

test('reports an added line', () => {
  expect(compareLines([PIERS], [PIERS, OVEN])).toEqual([
    { type: 'added', line: OVEN, amountDifference: '900.00' },
  ]);
});

test('a removed credit increases the total', () => {
  expect(compareLines([{ ...OVEN, kind: 'credit' }], [])).toMatchObject([
    { type: 'removed', amountDifference: '900.00' },
  ]);
});

test('reports a changed quantity', () => {
  expect(compareLines([PIERS], [{ ...PIERS, qty: '8.000' }])).toMatchObject([
    { type: 'changed', previousLine: PIERS, amountDifference: '-200.00' },
  ]);
});

test('ignores order and section', () => {
  expect(compareLines([PIERS, OVEN], [OVEN, { ...PIERS, section: 'Site' }])).toEqual([]);
});

test('matches a retyped line by its description', () => {
  expect(compareLines([OVEN], [{ ...OVEN, id: 'retyped' }])).toEqual([]);
});

test('matches a previous line only once', () => {
  const lines = ['first', 'second'].map(id => ({ ...OVEN, id }));

  expect(compareLines([OVEN], lines)).toMatchObject([{ type: 'added', line: { id: 'second' } }]);
});
