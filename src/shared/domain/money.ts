import Big from 'big.js';

export const MAX_AMOUNT = '999999999.99';

// Groups of three only, so that "12,75" is refused and never read as 1275.
const DECIMAL_PATTERN = /^(\d+|[1-9]\d{0,2}([, ]\d{3})+)?(\.\d*)?$/;

/** Reads a non-negative number as people type it ("$1,250.50"). Returns null if it is ambiguous. */
export function parseDecimal(text: string): Big | null {
  const numberText = text.replace(/^\s*[$£€]?/, '').trim();
  if (!/\d/.test(numberText) || !DECIMAL_PATTERN.test(numberText)) {
    return null;
  }
  return new Big(numberText.replace(/[, ]/g, ''));
}

export function roundMoney(amount: Big.BigSource): string {
  return new Big(amount).toFixed(2, Big.roundHalfUp);
}

/** Sums exactly and rounds once. */
export function sumMoney(amounts: readonly Big.BigSource[]): string {
  return roundMoney(amounts.reduce<Big>((sum, amount) => sum.plus(amount), new Big(0)));
}

export function subtractMoney(minuend: string, subtrahend: string): string {
  return roundMoney(new Big(minuend).minus(subtrahend));
}

export function negateMoney(amount: string): string {
  return subtractMoney('0', amount);
}

export function isPositive(amount: string): boolean {
  return new Big(amount).gt(0);
}

export function isNegative(amount: string): boolean {
  return new Big(amount).lt(0);
}

export function isZero(amount: string): boolean {
  return new Big(amount).eq(0);
}

/** Returns the tax part of a tax-inclusive `total`. `taxRate` is a percentage. */
export function calculateIncludedTax(total: string, taxRate: string): string {
  return roundMoney(new Big(total).times(taxRate).div(new Big(taxRate).plus(100)));
}

export type MoneyFormatter = (amount: string) => string;

// Creating a format takes far longer than using it, above all on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function createMoneyFormatter(currency: string, country: string): MoneyFormatter {
  const key = `${currency}/${country}`;
  const numberFormat =
    numberFormats.get(key) ?? new Intl.NumberFormat(`en-${country}`, { style: 'currency', currency });
  numberFormats.set(key, numberFormat);
  // `amount` is already rounded, and a double holds its 15 significant digits exactly.
  return amount => numberFormat.format(Number(amount));
}
