import { t } from 'i18next';
import type { Quote } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import type { QuoteConditions } from '../domain/quoteFields';
import { formatReference } from '../domain/quoteVersions';

/** "Quote Q-1042" */
export function formatQuoteTitle(number: number): string {
  const reference = formatReference(number);
  return reference ? t('quotes:numberedTitle', { reference }) : t('quotes:newTitle');
}

/** "Q-1042 · Version 2" */
export function formatVersionLabel({ number, version }: Pick<Quote, 'number' | 'version'>): string {
  return joinDetails(formatReference(number), t('quotes:version', { version }));
}

/** "6 Ironbark Court · Version 2" */
export function formatSiteLabel(siteAddress: string | null, version: number): string {
  return joinDetails(siteAddress && splitAddress(siteAddress).street, t('quotes:version', { version }));
}

function formatValidity(validUntil: string | null): string {
  return validUntil
    ? t('quotes:validity.until', { date: formatFullDate(validUntil) })
    : t('quotes:validity.unlimited');
}

/** "Valid until 8 Feb 2027 · Line prices hidden" */
export function summarizeConditions({ validUntil, hideLinePrices }: QuoteConditions): string {
  return joinDetails(formatValidity(validUntil), hideLinePrices && t('quotes:conditions.pricesHidden'));
}
