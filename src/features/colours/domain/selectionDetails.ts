import type { ColourCategory, ColourOption, Selection } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import type { HouseColors } from '../../../shared/ui';
import { type Choice, getChoice, isChoiceMissing } from './selectionRules';

export interface SelectionDetail extends Selection {
  category: ColourCategory;
  choice: Choice | null;
  isMissing: boolean;
}

/** Joins one job's selections to the catalogue, in category order. */
export function buildSelectionDetails(
  selections: readonly Selection[],
  categories: readonly ColourCategory[],
  options: readonly ColourOption[],
): SelectionDetail[] {
  const details = selections.flatMap(selection => {
    const category = categories.find(({ id }) => id === selection.categoryId);
    if (!category) {
      return [];
    }
    return {
      ...selection,
      category,
      choice: getChoice(selection, options),
      isMissing: isChoiceMissing(selection, options),
    };
  });
  return sortBy(details, detail => detail.category.order);
}

/** False for a selection that has no choice and no option to choose. */
export function isApplicable(selection: SelectionDetail): boolean {
  return selection.optionId !== null || selection.isMissing;
}

export function isEditable(selection: SelectionDetail): boolean {
  return selection.status === 'open' && isApplicable(selection);
}

/** If several categories paint the same part, the first that has a colour wins. */
export function getHouseColors(selections: readonly SelectionDetail[]): Partial<HouseColors> {
  const colors: Partial<HouseColors> = {};
  for (const { category, choice } of selections) {
    if (category.housePart && choice?.hex) {
      colors[category.housePart] ??= choice.hex;
    }
  }
  return colors;
}
