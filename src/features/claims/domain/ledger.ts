// The server's claims/ledger.py, for use offline. test-vectors/ledger.json holds both to the same results.
import Big from 'big.js';
import {
  isNegative,
  isPositive,
  negateMoney,
  roundMoney,
  subtractMoney,
  sumMoney,
} from '../../../shared/domain/money';

export const ZERO = '0.00';

export interface LedgerClaim {
  id: string;
  isVoid: boolean;
  /** The part of the original contract price that the claim covers. */
  contractAmount: string;
  variationIds: readonly string[];
  amount: string;
}

export interface Ledger {
  contractPrice: string;
  /** The totals of the approved variations, by id. */
  variationTotals: ReadonlyMap<string, string>;
  /** In order of issue, without drafts. */
  claims: readonly LedgerClaim[];
  /** A refund has a negative amount. */
  payments: readonly { claimId: string; amount: string }[];
}

/** `amount` = `contractAmount` + the variations + `broughtForward` - `carriedForward`. */
export interface ClaimAmounts {
  contractAmount: string;
  variationIds: string[];
  broughtForward: string;
  carriedForward: string;
  amount: string;
}

export interface LedgerTotals {
  contractPrice: string;
  variationTotal: string;
  currentPrice: string;
  billed: string;
  unbilled: string;
  paid: string;
  /** Negative while the customer is in credit. */
  owing: string;
}

function getMinimum(first: string, second: string): string {
  return new Big(first).lt(second) ? first : second;
}

/** `percents` total 100, or are empty. The last amount takes the rounding remainder. */
export function splitPrice(price: string, percents: readonly string[]): string[] {
  let remainder = price;
  return percents.map((percent, index) => {
    const isLast = index === percents.length - 1;
    const amount = isLast ? remainder : getMinimum(calculateShare(price, percent), remainder);
    remainder = subtractMoney(remainder, amount);
    return amount;
  });
}

export function calculateShare(price: string, percent: string): string {
  return roundMoney(new Big(price).times(percent).div(100));
}

function listIssuedClaims(ledger: Ledger): LedgerClaim[] {
  return ledger.claims.filter(claim => !claim.isVoid);
}

function sumVariations(ledger: Ledger, variationIds: readonly string[]): string {
  return sumMoney(variationIds.map(id => ledger.variationTotals.get(id) ?? ZERO));
}

/** Returns the claim that bills everything except instalments. A negative amount is a credit note. */
export function calculateAdjustment(ledger: Ledger): ClaimAmounts {
  const issuedClaims = listIssuedClaims(ledger);
  const billedIds = issuedClaims.flatMap(claim => claim.variationIds);
  const variationIds = [...ledger.variationTotals.keys()].filter(id => !billedIds.includes(id));
  const broughtForward = sumMoney([
    sumVariations(ledger, billedIds),
    ...issuedClaims.map(claim => subtractMoney(claim.contractAmount, claim.amount)),
  ]);
  const amount = sumMoney([sumVariations(ledger, variationIds), broughtForward]);
  return { contractAmount: ZERO, variationIds, broughtForward, carriedForward: ZERO, amount };
}

/** Returns the next claim for an instalment of `contractAmount`. An excess credit is carried forward. */
export function calculateProgressClaim(ledger: Ledger, contractAmount: string): ClaimAmounts {
  const adjustment = calculateAdjustment(ledger);
  const subtotal = sumMoney([contractAmount, adjustment.amount]);
  const carriedForward = getMinimum(subtotal, ZERO);
  return { ...adjustment, contractAmount, carriedForward, amount: subtractMoney(subtotal, carriedForward) };
}

export function calculateTotals(ledger: Ledger): LedgerTotals {
  const variationTotal = sumMoney([...ledger.variationTotals.values()]);
  const currentPrice = sumMoney([ledger.contractPrice, variationTotal]);
  const billed = sumMoney(listIssuedClaims(ledger).map(claim => claim.amount));
  const paid = sumMoney(ledger.payments.map(payment => payment.amount));
  return {
    contractPrice: ledger.contractPrice,
    variationTotal,
    currentPrice,
    billed,
    unbilled: subtractMoney(currentPrice, billed),
    paid,
    owing: subtractMoney(billed, paid),
  };
}

/** Returns the claim's amount less its own payments. A negative result is credit for other claims. */
export function calculateRemainder(ledger: Ledger, claim: LedgerClaim): string {
  const payments = ledger.payments.filter(payment => payment.claimId === claim.id);
  return subtractMoney(claim.isVoid ? ZERO : claim.amount, sumMoney(payments.map(({ amount }) => amount)));
}

/** Returns what is left to pay, by claim id. Credit settles the oldest claims first. */
export function calculateBalances(ledger: Ledger): Record<string, string> {
  const remainders = new Map(ledger.claims.map(claim => [claim.id, calculateRemainder(ledger, claim)]));
  let credit = negateMoney(sumMoney([...remainders.values()].filter(isNegative)));
  const balances: Record<string, string> = {};
  for (const [claimId, remainder] of remainders) {
    const unpaidAmount = isPositive(remainder) ? remainder : ZERO;
    const appliedCredit = getMinimum(credit, unpaidAmount);
    credit = subtractMoney(credit, appliedCredit);
    balances[claimId] = subtractMoney(unpaidAmount, appliedCredit);
  }
  return balances;
}
