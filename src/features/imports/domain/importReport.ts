import type { Schemas } from '../../../shared/api';

export type ImportColumn = Schemas['ImportColumn'];
export type ImportField = Schemas['ImportField'];
export type ImportKind = Schemas['ImportKind'];
export type ImportOptions = Schemas['ImportOptions'];
export type ImportReport = Schemas['ImportReport'];
export type ImportRow = Schemas['ImportRowReport'];
export type RowOutcome = Schemas['RowOutcome'];

/** `flagged` rows import, but were read with an assumption that the user should see. */
export type RowGroup = RowOutcome | 'flagged';

/** In the order that they need attention. */
export const ROW_GROUPS: RowGroup[] = ['failed', 'flagged', 'updated', 'created', 'existing', 'skipped'];

export function getRowGroup({ outcome, messages }: ImportRow): RowGroup {
  return outcome === 'created' && messages.length > 0 ? 'flagged' : outcome;
}

export function countWrittenRows(report: ImportReport): number {
  return report.rows.filter(row => row.outcome === 'created' || row.outcome === 'updated').length;
}

/** A separate tax row means that the prices above it exclude tax. */
export function hasTaxRow(report: ImportReport): boolean {
  return report.rows.some(row => row.messages.some(message => message.reason === 'tax'));
}
