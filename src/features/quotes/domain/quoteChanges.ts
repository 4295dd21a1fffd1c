import Big from 'big.js';
import { negateMoney, subtractMoney } from '../../../shared/domain/money';
import { calculateLineTotal, type LineItem } from '../../lineItems';

export interface LineChange {
  type: 'added' | 'changed' | 'removed';
  /** The previous line, if `type` is `removed`. */
  line: LineItem;
  /** Set if `type` is `changed`. */
  previousLine?: LineItem;
  amountDifference: string;
}

/** Order and section are ignored: neither alters what the customer gets or pays. */
function hasSameContent(first: LineItem, second: LineItem): boolean {
  return (
    first.description === second.description &&
    first.unit === second.unit &&
    first.kind === second.kind &&
    new Big(first.qty).eq(second.qty) &&
    new Big(first.unitPrice).eq(second.unitPrice)
  );
}

/** Matches lines by id, and then by description, because a retyped or imported line has a new id. */
export function compareLines(previousLines: readonly LineItem[], lines: readonly LineItem[]): LineChange[] {
  const currentIds = new Set(lines.map(line => line.id));
  const previousLinesById = new Map(previousLines.map(line => [line.id, line]));
  const unmatchedLines = new Set(previousLines.filter(line => !currentIds.has(line.id)));
  const changes: LineChange[] = [];

  for (const line of lines) {
    const amount = calculateLineTotal(line);
    const previousLine =
      previousLinesById.get(line.id) ??
      [...unmatchedLines].find(({ description }) => description === line.description);
    if (!previousLine) {
      changes.push({ type: 'added', line, amountDifference: amount });
      continue;
    }
    unmatchedLines.delete(previousLine);
    if (!hasSameContent(previousLine, line)) {
      const amountDifference = subtractMoney(amount, calculateLineTotal(previousLine));
      changes.push({ type: 'changed', line, previousLine, amountDifference });
    }
  }
  for (const line of unmatchedLines) {
    changes.push({ type: 'removed', line, amountDifference: negateMoney(calculateLineTotal(line)) });
  }
  return changes;
}
