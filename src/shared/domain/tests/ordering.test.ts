import { applyOrder, getNextOrder, moveItem } from '../ordering';

const RECORDS = [
  { id: 'c', order: 7 },
  { id: 'a', order: 0 },
  { id: 'b', order: 3 },
];

describe('applyOrder', () => {
  test('puts unlisted records last, in their current order', () => {
    expect(applyOrder(RECORDS, ['b'])).toEqual([
      { id: 'b', order: 0 },
      { id: 'a', order: 1 },
      { id: 'c', order: 2 },
    ]);
  });

  test('ignores unknown ids', () => {
    expect(applyOrder(RECORDS, ['deleted', 'c', 'b', 'a']).map(({ id }) => id)).toEqual(['c', 'b', 'a']);
  });
});

describe('getNextOrder', () => {
  test('starts at 0', () => {
    expect(getNextOrder([])).toBe(0);
  });

  test('follows the highest order', () => {
    expect(getNextOrder(RECORDS)).toBe(8);
  });
});

test('moveItem moves an item to a later index', () => {
  expect(moveItem(['a', 'b', 'c'], 0, 1)).toEqual(['b', 'a', 'c']);
});
