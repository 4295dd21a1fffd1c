import Big from 'big.js';
import { t } from 'i18next';
import type { MoneyFormatter } from '../../../shared/domain/money';
import type { PriceListItem } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { calculateLineTotal } from './lineAmounts';
import type { DisplayLine, LineItem, LineKind } from './lineItems';

/** Omits trailing zeros: "1.500" becomes "1.5". */
export function formatQuantity(qty: string): string {
  return new Big(qty).toFixed();
}

/** "42 m × $118.50", or "42 m" without a price. */
export function formatRate({ qty, unit }: DisplayLine, formattedUnitPrice: string | null): string {
  return [formatQuantity(qty), unit, formattedUnitPrice && `× ${formattedUnitPrice}`]
    .filter(Boolean)
    .join(' ');
}

/** Uses a minus sign, which is as wide as a tabular figure, where `Intl` uses a hyphen. */
export function formatSignedMoney(amount: string, formatMoney: MoneyFormatter): string {
  return formatMoney(amount).replace('-', '−');
}

/** A standard line has no label. */
export function formatKind(kind: LineKind): string | null {
  return kind === 'standard' ? null : t(`lineItems:kinds.${kind}.label`);
}

export function formatSectionName(name: string): string {
  return name || t('lineItems:section.unnamed');
}

/** "$118.50/m", or "−$250.00" for a credit that is priced for each. */
export function formatListPrice(item: PriceListItem, formatMoney: MoneyFormatter): string {
  const price = formatSignedMoney(calculateLineTotal({ ...item, qty: '1' }), formatMoney);
  return item.unit === '' || item.unit === t('lineItems:units.each') ? price : `${price}/${item.unit}`;
}

/** One string for each line, with everything that was typed into it. */
export function describeLines(lines: readonly LineItem[]): string[] {
  return lines.map(line =>
    joinDetails(line.section, line.description, formatKind(line.kind), formatRate(line, line.unitPrice)),
  );
}
