import { t } from 'i18next';
import { isZero, type MoneyFormatter, negateMoney } from '../../../shared/domain/money';
import { formatWeekdayDate } from '../../../shared/i18n/formatDates';
import type { ClaimView } from './claimViews';
import { formatPercent } from './schedules';

interface ClaimLine {
  title: string;
  description: string;
  amount: string;
}

/** "Due Fri 18 Jun", "3 days overdue", "Paid". */
export function describeClaimState({ state, invoice, ageDays }: ClaimView): string {
  if (state === 'overdue') {
    return t('claims:claim.daysOverdue', { count: ageDays });
  }
  if (state === 'due' && invoice) {
    return ageDays === 0
      ? t('claims:claim.dueToday')
      : t('claims:claim.dueOn', { date: formatWeekdayDate(invoice.dueOn) });
  }
  return t(`claims:states.${state}`);
}

export function listClaimLines(
  claim: ClaimView,
  contractPrice: string,
  formatMoney: MoneyFormatter,
): ClaimLine[] {
  const lines: ClaimLine[] = [];
  if (claim.opening) {
    lines.push({
      title: t('claims:opening.billed'),
      description: t('claims:opening.billedHint'),
      amount: claim.amount,
    });
  }
  if (claim.percent) {
    const values = { percent: formatPercent(claim.percent), price: formatMoney(contractPrice) };
    lines.push({
      title: claim.name,
      description: t('claims:lines.share', values),
      amount: claim.contractAmount,
    });
  }
  for (const { number, reason, total } of claim.variations) {
    lines.push({ title: t('claims:lines.variation', { number }), description: reason, amount: total });
  }
  if (!isZero(claim.broughtForward)) {
    lines.push({
      title: t('claims:lines.broughtForward'),
      description: t('claims:lines.broughtForwardHint'),
      amount: claim.broughtForward,
    });
  }
  if (!isZero(claim.carriedForward)) {
    lines.push({
      title: t('claims:lines.carriedForward'),
      description: t('claims:lines.carriedForwardHint'),
      amount: negateMoney(claim.carriedForward),
    });
  }
  return lines;
}

export function getBankCodeLabel(country: string): string {
  const key = (['AU', 'GB', 'US'] as const).find(code => code === country) ?? 'default';
  return t(`claims:bank.codeNames.${key}`);
}
