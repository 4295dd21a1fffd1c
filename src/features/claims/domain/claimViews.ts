import type { Schemas } from '../../../shared/api';
import { countDaysBetween } from '../../../shared/domain/dates';
import { isNegative, isPositive, isZero } from '../../../shared/domain/money';
import type { Claim } from '../../../shared/domain/records';
import { type ClaimAmounts, ZERO } from './ledger';

export type Invoice = Schemas['Invoice'];
export type ClaimVariation = Schemas['ClaimVariation'];
export type ClaimState = 'draft' | 'due' | 'overdue' | 'paid' | 'nothingToPay' | 'creditNote' | 'void';

/** A claim with its figures: those of its invoice, or for a draft those that issuing it now would fix. */
export interface ClaimView
  extends
    Omit<ClaimAmounts, 'variationIds'>,
    Pick<Claim, 'id' | 'jobId' | 'stageId' | 'kind' | 'name' | 'opening'> {
  state: ClaimState;
  invoice: Invoice | null;
  percent: string | null;
  variations: readonly ClaimVariation[];
  balance: string;
  /** Days since the due date. Zero or negative until the claim is overdue. */
  ageDays: number;
}

type DraftFields = Pick<ClaimView, 'id' | 'jobId' | 'stageId' | 'kind' | 'name' | 'percent'>;

export function buildDraftView(
  fields: DraftFields,
  { variationIds, ...amounts }: ClaimAmounts,
  approvedVariations: readonly ClaimVariation[],
): ClaimView {
  const variations = approvedVariations.filter(({ id }) => variationIds.includes(id));
  return {
    ...fields,
    ...amounts,
    variations,
    state: 'draft',
    invoice: null,
    opening: null,
    balance: ZERO,
    ageDays: 0,
  };
}

function deriveIssuedState(amount: string, balance: string, ageDays: number): ClaimState {
  if (isNegative(amount)) {
    return 'creditNote';
  }
  if (isZero(balance)) {
    return isZero(amount) ? 'nothingToPay' : 'paid';
  }
  return ageDays > 0 ? 'overdue' : 'due';
}

export function buildInvoicedView(
  claim: Claim & { invoice: Invoice },
  balance: string,
  today: string,
): ClaimView {
  const { percent, contractAmount, broughtForward, carriedForward, amount, dueOn } = claim.invoice;
  const isVoid = claim.status === 'void';
  const ageDays = isVoid || isNegative(amount) ? 0 : countDaysBetween(dueOn, today);
  const state = isVoid ? 'void' : deriveIssuedState(amount, balance, ageDays);
  return {
    ...claim,
    percent,
    contractAmount,
    broughtForward,
    carriedForward,
    amount,
    balance,
    ageDays,
    state,
  };
}

/** A void claim or a credit note has a balance too, if its refunds exceed its credit. */
export function isUnpaid({ balance }: ClaimView): boolean {
  return isPositive(balance);
}
