import Big from 'big.js';
import { t } from 'i18next';
import type { Schemas } from '../../../shared/api';
import { isZero, roundMoney, subtractMoney, sumMoney } from '../../../shared/domain/money';
import type { ClaimSchedule } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { calculateShare, splitPrice, ZERO } from './ledger';

export const FULL_PERCENT = '100.00';

export type ScheduleFields = Schemas['ScheduleFields'];
type Instalment = ClaimSchedule['instalments'][number];
/** The deposit, whose `stageId` is null, or a stage. */
export type ScheduleRow = Omit<Instalment, 'amount'>;

/** Returns the deposit and then each of `stages`, with 0 for a stage that has no claim. */
export function listScheduleRows(
  { depositPercent, stageShares }: ScheduleFields,
  stages: readonly { id: string; name: string }[],
): ScheduleRow[] {
  return [
    { stageId: null, name: t('claims:schedule.deposit'), percent: depositPercent },
    ...stages.map(({ id, name }) => ({
      stageId: id,
      name,
      percent: stageShares.find(share => share.stageId === id)?.percent ?? ZERO,
    })),
  ];
}

export function toScheduleFields(rows: readonly ScheduleRow[]): ScheduleFields {
  return {
    depositPercent: rows.find(row => row.stageId === null)?.percent ?? ZERO,
    stageShares: rows.flatMap(({ stageId, percent }) =>
      stageId && !isZero(percent) ? [{ stageId, percent }] : [],
    ),
  };
}

export function sumPercents(rows: readonly { percent: string }[]): string {
  return sumMoney(rows.map(row => row.percent));
}

/** Returns the share of `fields` that belongs to no row, because its template is archived or deleted. */
export function calculateOrphanedPercent(fields: ScheduleFields, rows: readonly ScheduleRow[]): string {
  return subtractMoney(sumMoney([fields.depositPercent, sumPercents(fields.stageShares)]), sumPercents(rows));
}

/** Conversion gives an orphaned share to the last stage in the same way. */
export function addToLastRow(rows: readonly ScheduleRow[], percent: string): ScheduleRow[] {
  return rows.map(row => (row === rows.at(-1) ? { ...row, percent: sumMoney([row.percent, percent]) } : row));
}

/** Until the percentages total 100, no instalment takes a remainder. */
export function buildInstalments(contractPrice: string, rows: readonly ScheduleRow[]): Instalment[] {
  const claimedRows = rows.filter(row => !isZero(row.percent));
  const percents = claimedRows.map(row => row.percent);
  const amounts =
    sumPercents(rows) === FULL_PERCENT
      ? splitPrice(contractPrice, percents)
      : percents.map(percent => calculateShare(contractPrice, percent));
  return claimedRows.map((row, index) => ({
    ...row,
    percent: roundMoney(row.percent),
    amount: amounts[index] ?? ZERO,
  }));
}

/** Omits trailing zeros: "7.50" becomes "7.5". */
export function formatPercent(percent: string): string {
  return new Big(percent).toFixed();
}

/** "Deposit 5% · Base 10%" */
export function describeRows(rows: ScheduleRow[]): string {
  const claimedRows = rows.filter(row => !isZero(row.percent));
  return joinDetails(...claimedRows.map(row => `${row.name}\u00a0${formatPercent(row.percent)}%`));
}
