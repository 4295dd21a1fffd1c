import { t } from 'i18next';
import type { MoneyFormatter } from '../../../shared/domain/money';
import { formatPhone } from '../../../shared/domain/phones';
import { joinDetails } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { LINE_KINDS } from '../../lineItems';
import { toColumnLetters } from '../domain/columnMapping';
import type { ImportColumn, ImportField, ImportRow } from '../domain/importReport';

export function formatColumnName(column: ImportColumn, columnIndex: number): string {
  return column.header || t('imports:columns.unnamed', { letters: toColumnLetters(columnIndex) });
}

/** Names the non-empty columns that are mapped to `field`. */
export function listColumnNames(columns: readonly ImportColumn[], field: ImportField | null): string[] {
  return columns.flatMap((column, index) =>
    column.sample && column.field === field ? formatColumnName(column, index) : [],
  );
}

function formatLineKind(value: string | undefined): string | undefined {
  const kind = LINE_KINDS.find(lineKind => lineKind === value);
  return kind && t(`lineItems:kinds.${kind}.label`);
}

/** Shows the values as they were read, so that a misreading is visible before the import. */
export function formatRowDetails({ values }: ImportRow, formatMoney: MoneyFormatter): string {
  const price = values.unitPrice ?? values.upgradePrice;
  const quantity = [values.qty, values.unit].filter(Boolean).join(' ');
  const priceParts = [quantity, price && formatMoney(price)].filter(Boolean);
  return joinDetails(
    values.phone && formatPhone(values.phone),
    values.email,
    values.siteAddress,
    values.followUpOn && t('imports:followUp', { date: formatFullDate(values.followUpOn) }),
    values.code,
    values.qty ? priceParts.join(' × ') : priceParts.reverse().join(' / '),
    values.kind !== 'standard' && formatLineKind(values.kind),
    values.hex,
    values.section ?? values.category,
  );
}

export function formatRowMessage(
  { reason, field, value }: ImportRow['messages'][number],
  formatMoney: MoneyFormatter,
): string {
  const fieldName = field ? t(`imports:fields.${field}`) : '';
  if (reason !== 'previous_value') {
    return t(`imports:reasons.${reason}`, { field: fieldName, value });
  }
  const isPrice = field === 'unitPrice' || field === 'upgradePrice';
  const previousValue = isPrice ? formatMoney(value) : (formatLineKind(value) ?? value);
  return t('imports:reasons.previous_value', {
    field: fieldName,
    value: previousValue || t('imports:blank'),
  });
}
