import { t } from 'i18next';
import type { LedgerTotals } from '../domain/ledger';
import type { AmountSegment } from './AmountBreakdown';

/** The three amounts total the current price. */
export function listPriceSegments({ paid, owing, unbilled }: LedgerTotals): AmountSegment[] {
  return [
    { label: t('claims:money.paid'), amount: paid, fillClass: 'bg-positive' },
    { label: t('claims:money.owing'), amount: owing, fillClass: 'bg-primary' },
    { label: t('claims:money.unbilled'), amount: unbilled, fillClass: 'bg-border' },
  ];
}
