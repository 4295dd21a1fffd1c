import type { Schemas } from '../../../shared/api';
import { sumMoney } from '../../../shared/domain/money';
import type { ColourOption, Selection } from '../../../shared/domain/records';

export type Choice = Schemas['OptionSnapshot'];

/** Returns the snapshot of a locked selection, or else the chosen option's current values. */
export function getChoice(selection: Selection, options: readonly ColourOption[]): Choice | null {
  if (selection.status === 'locked') {
    return selection.lockedOption;
  }
  const option = options.find(({ id }) => id === selection.optionId);
  if (!option) {
    return null;
  }
  const { name, hex, imagePath, upgradePrice } = option;
  return { name, hex, imagePath, upgradePrice };
}

export function canChooseOption(selection: Selection, option: ColourOption): boolean {
  return selection.status === 'open' && option.active && option.categoryId === selection.categoryId;
}

/** Whether `selection` blocks submission. A category with no active option does not. */
export function isChoiceMissing(selection: Selection, options: readonly ColourOption[]): boolean {
  return selection.optionId === null && options.some(option => canChooseOption(selection, option));
}

/** Returns the options that can be chosen, and the current one even if it is inactive. */
export function listOfferedOptions(selection: Selection, options: readonly ColourOption[]): ColourOption[] {
  return options.filter(option => option.id === selection.optionId || canChooseOption(selection, option));
}

export function calculateUpgradeTotal(
  selections: readonly Selection[],
  options: readonly ColourOption[],
): string {
  return sumMoney(selections.map(selection => getChoice(selection, options)?.upgradePrice ?? 0));
}
