import type { Schemas } from '../../../shared/api';
import { isPositive, sumMoney } from '../../../shared/domain/money';
import {
  calculateAdjustment,
  calculateProgressClaim,
  calculateTotals,
  type Ledger,
  type LedgerTotals,
} from './ledger';
import { buildInstalments, type ScheduleRow } from './schedules';

export type OpeningBalance = Schemas['OpeningBalance'];

interface OpeningAmounts extends OpeningBalance {
  contractPrice: string;
  billedAmount: string;
}

export interface OpeningPreview {
  totals: LedgerTotals;
  isOwing: boolean;
  hasSchedule: boolean;
  /** The instalments of the deposit and the finished stages. */
  coveredAmount: string;
  /** `coveredAmount` less what was billed. Negative if the job is over-billed. */
  difference: string;
  /** Undefined if the opening balance covers every instalment. */
  nextClaim: { name: string; instalmentAmount: string; amount: string } | undefined;
}

export function coversInstalment(
  opening: OpeningBalance,
  { stageId }: Pick<ScheduleRow, 'stageId'>,
): boolean {
  return stageId === null || opening.stageIds.includes(stageId);
}

/** Returns the figures of a job that has this opening balance, and no variation or later claim. */
export function previewOpeningBalance(rows: readonly ScheduleRow[], opening: OpeningAmounts): OpeningPreview {
  const instalments = buildInstalments(opening.contractPrice, rows);
  const coveredAmount = sumMoney(
    instalments.filter(instalment => coversInstalment(opening, instalment)).map(({ amount }) => amount),
  );
  const nextInstalment = instalments.find(instalment => !coversInstalment(opening, instalment));
  const id = 'opening';
  const ledger: Ledger = {
    contractPrice: opening.contractPrice,
    variationTotals: new Map(),
    claims: [
      { id, isVoid: false, contractAmount: coveredAmount, variationIds: [], amount: opening.billedAmount },
    ],
    payments: [{ claimId: id, amount: opening.paidAmount }],
  };
  const totals = calculateTotals(ledger);
  return {
    totals,
    isOwing: isPositive(totals.owing),
    hasSchedule: instalments.length > 0,
    coveredAmount,
    difference: calculateAdjustment(ledger).amount,
    nextClaim: nextInstalment && {
      name: nextInstalment.name,
      instalmentAmount: nextInstalment.amount,
      amount: calculateProgressClaim(ledger, nextInstalment.amount).amount,
    },
  };
}
