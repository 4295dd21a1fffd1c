import Big from 'big.js';
import type { ColourOption } from '../../../shared/domain/records';

/** Included options first, then upgrades by price. */
export function sortOptions(options: readonly ColourOption[]): ColourOption[] {
  return [...options].sort(
    (first, second) =>
      new Big(first.upgradePrice).cmp(second.upgradePrice) || first.name.localeCompare(second.name),
  );
}
