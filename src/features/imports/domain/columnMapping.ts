import type { ImportColumn, ImportField, ImportReport } from './importReport';

const PRICE_FIELDS: (ImportField | null)[] = ['unitPrice', 'lineTotal', 'upgradePrice'];
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns a spreadsheet's name for a column: A to Z, then AA. */
export function toColumnLetters(columnIndex: number): string {
  const prefix = LETTERS.charAt(Math.floor(columnIndex / LETTERS.length) - 1);
  return prefix + LETTERS.charAt(columnIndex % LETTERS.length);
}

/** Maps one column. A field that takes a single column moves from the column that had it. */
export function mapColumn(
  report: ImportReport,
  columnIndex: number,
  field: ImportField | null,
): ImportColumn[] {
  const isRepeatable = report.fields.some(({ name, isRepeatable }) => name === field && isRepeatable);
  return report.columns.map((column, index) => {
    if (index === columnIndex) {
      return { ...column, field };
    }
    return column.field === field && !isRepeatable ? { ...column, field: null } : column;
  });
}

export function hasPriceColumn(columns: readonly ImportColumn[]): boolean {
  return columns.some(column => PRICE_FIELDS.includes(column.field));
}
