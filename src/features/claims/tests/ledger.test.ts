import TEST_VECTORS from '../../../../test-vectors/ledger.json';
import {
  calculateAdjustment,
  calculateBalances,
  calculateProgressClaim,
  calculateTotals,
  splitPrice,
} from '../domain/ledger';

test.each(TEST_VECTORS.splits)('split: $name', ({ price, percents, expected }) => {
  expect(splitPrice(price, percents)).toEqual(expected);
});

describe.each(TEST_VECTORS.ledgers)('$name', vector => {
  const ledger = {
    ...vector.ledger,
    variationTotals: new Map<string, string>(Object.entries(vector.ledger.variationTotals)),
  };

  test('totals', () => {
    expect(calculateTotals(ledger)).toEqual(vector.totals);
  });

  test('balances', () => {
    expect(calculateBalances(ledger)).toEqual(vector.balances);
  });

  test('progress claim', () => {
    expect(calculateProgressClaim(ledger, vector.nextClaim.contractAmount)).toEqual(vector.nextClaim);
  });

  test('adjustment', () => {
    expect(calculateAdjustment(ledger).amount).toBe(vector.adjustment);
  });
});
