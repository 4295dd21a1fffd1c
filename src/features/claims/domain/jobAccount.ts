import { t } from 'i18next';
import { isNegative, isZero, negateMoney, sumMoney } from '../../../shared/domain/money';
import type { Claim, ClaimSchedule, Payment } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import {
  buildDraftView,
  buildInvoicedView,
  type ClaimVariation,
  type ClaimView,
  type Invoice,
  isUnpaid,
} from './claimViews';
import {
  calculateAdjustment,
  calculateBalances,
  calculateProgressClaim,
  calculateRemainder,
  calculateTotals,
  type Ledger,
  type LedgerTotals,
  ZERO,
} from './ledger';
import { coversInstalment } from './openingBalance';

export interface JobMoneyRecords {
  schedule: ClaimSchedule;
  claims: readonly Claim[];
  payments: readonly Payment[];
  variations: readonly (ClaimVariation & { status: string })[];
}

export interface JobAccount {
  schedule: ClaimSchedule;
  totals: LedgerTotals;
  /** In schedule order, then the adjustment if one is due. An adjustment has no record until it is issued. */
  drafts: ClaimView[];
  /** Issued and void claims, newest first. */
  invoicedClaims: ClaimView[];
  oldestUnpaidClaim: ClaimView | undefined;
  /** The instalments with no draft, issued claim or opening balance. */
  upcomingInstalments: ClaimSchedule['instalments'];
  /** Newest first. */
  payments: Payment[];
  isScheduleLocked: boolean;
  /** While the customer is in credit, the claim that a refund is recorded on. */
  refundClaimId: string | undefined;
}

type InvoicedClaim = Claim & { invoice: Invoice };

export function getSignedAmount({ amount, isRefund }: Payment): string {
  return isRefund ? negateMoney(amount) : amount;
}

export function sumBalances(claims: readonly ClaimView[]): string {
  return sumMoney(claims.map(claim => claim.balance));
}

/**
 * Whether the job certainly has no draft and nothing unpaid. It uses no decimal arithmetic, so a list
 * across all jobs can skip most of them. False is inconclusive.
 */
export function isSettled({ claims, payments, variations }: JobMoneyRecords): boolean {
  const billedIds = claims.flatMap(claim => claim.variations.map(({ id }) => id));
  const leavesNoDifference = ({ invoice, variations: billedVariations }: Claim): boolean =>
    invoice?.carriedForward === ZERO &&
    invoice.broughtForward === ZERO &&
    (billedVariations.length > 0 || invoice.amount === invoice.contractAmount);
  const isPaidExactly = ({ id, status, invoice }: Claim): boolean =>
    status === 'issued' &&
    payments.some(payment => payment.claimId === id && payment.amount === invoice?.amount);
  return (
    claims.every(claim => leavesNoDifference(claim) && isPaidExactly(claim)) &&
    !payments.some(payment => payment.isRefund) &&
    variations.every(({ id, status }) => status !== 'approved' || billedIds.includes(id))
  );
}

function buildLedger(
  { schedule, payments }: JobMoneyRecords,
  invoicedClaims: InvoicedClaim[],
  approvedVariations: ClaimVariation[],
): Ledger {
  return {
    contractPrice: schedule.contractPrice,
    variationTotals: new Map(approvedVariations.map(({ id, total }) => [id, total])),
    claims: invoicedClaims.map(({ id, status, invoice, variations }) => ({
      id,
      isVoid: status === 'void',
      contractAmount: invoice.contractAmount,
      variationIds: variations.map(variation => variation.id),
      amount: invoice.amount,
    })),
    payments: [
      ...payments.map(payment => ({ claimId: payment.claimId, amount: getSignedAmount(payment) })),
      ...invoicedClaims.flatMap(({ id, opening }) =>
        opening ? [{ claimId: id, amount: opening.paidAmount }] : [],
      ),
    ],
  };
}

function findInstalmentClaim({ claims }: JobMoneyRecords, stageId: string | null): Claim | undefined {
  return claims.find(
    claim =>
      claim.stageId === stageId &&
      (claim.kind === 'deposit' || claim.kind === 'stage') &&
      claim.status !== 'void',
  );
}

function listDrafts(records: JobMoneyRecords, ledger: Ledger, variations: ClaimVariation[]): ClaimView[] {
  return records.schedule.instalments.flatMap(({ stageId, percent, amount }) => {
    const claim = findInstalmentClaim(records, stageId);
    return claim?.status === 'draft'
      ? [buildDraftView({ ...claim, percent }, calculateProgressClaim(ledger, amount), variations)]
      : [];
  });
}

function listAdjustmentDrafts(jobId: string, ledger: Ledger, variations: ClaimVariation[]): ClaimView[] {
  const amounts = calculateAdjustment(ledger);
  const name = t('claims:claim.adjustmentName');
  const fields = { id: jobId, jobId, stageId: null, kind: 'adjustment', name, percent: null } as const;
  return isZero(amounts.amount) ? [] : [buildDraftView(fields, amounts, variations)];
}

export function buildJobAccount(records: JobMoneyRecords, today: string): JobAccount {
  const { schedule } = records;
  const variations = sortBy(
    records.variations.filter(variation => variation.status === 'approved'),
    variation => variation.number,
  );
  const invoicedClaims = sortBy(
    records.claims.filter((claim): claim is InvoicedClaim => claim.invoice !== null),
    claim => claim.number ?? 0,
  );
  const ledger = buildLedger(records, invoicedClaims, variations);
  const totals = calculateTotals(ledger);
  const balances = calculateBalances(ledger);
  const invoicedViews = invoicedClaims.map(claim =>
    buildInvoicedView(claim, balances[claim.id] ?? ZERO, today),
  );
  const opening = invoicedClaims.find(claim => claim.opening)?.opening;
  const claimableInstalments = schedule.instalments.filter(
    instalment => !opening || !coversInstalment(opening, instalment),
  );
  const issuedCount = claimableInstalments.filter(
    ({ stageId }) => findInstalmentClaim(records, stageId)?.status === 'issued',
  ).length;
  const isFullyIssued = schedule.instalments.length > 0 && issuedCount === claimableInstalments.length;
  const creditedClaim = ledger.claims.find(claim => isNegative(calculateRemainder(ledger, claim)));
  return {
    schedule,
    totals,
    drafts: isFullyIssued
      ? listAdjustmentDrafts(schedule.jobId, ledger, variations)
      : listDrafts(records, ledger, variations),
    invoicedClaims: [...invoicedViews].reverse(),
    oldestUnpaidClaim: invoicedViews.find(isUnpaid),
    upcomingInstalments: claimableInstalments.filter(({ stageId }) => !findInstalmentClaim(records, stageId)),
    payments: sortBy(records.payments, payment => payment.paidOn + payment.createdAt, 'descending'),
    isScheduleLocked: issuedCount > 0,
    refundClaimId: isNegative(totals.owing) ? creditedClaim?.id : undefined,
  };
}
