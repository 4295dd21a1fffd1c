import Big from 'big.js';
import { roundMoney } from '../../../shared/domain/money';
import type { AllowanceCost, Variation } from '../../../shared/domain/records';
import { calculateLineTotal, isAllowance, type LineItem } from '../../lineItems';
import { isPending, sumApproved } from './variationRules';

/** A prime cost or provisional sum line of the accepted quote. */
export interface Allowance extends Pick<LineItem, 'id' | 'kind' | 'description'> {
  amount: string;
  cost: AllowanceCost | undefined;
  approvedTotal: string;
  pendingVariation: Variation | undefined;
}

export interface Adjustment {
  /** The actual cost less the allowance. */
  difference: string;
  margin: string;
  /** The total of the variation that the server drafts. */
  total: string;
}

export function listAllowances(
  items: readonly LineItem[],
  costs: readonly AllowanceCost[],
  variations: readonly Variation[],
): Allowance[] {
  return items.filter(isAllowance).map(item => {
    const itemVariations = variations.filter(({ allowanceItemId }) => allowanceItemId === item.id);
    return {
      id: item.id,
      kind: item.kind,
      description: item.description,
      amount: calculateLineTotal(item),
      cost: costs.find(({ itemId }) => itemId === item.id),
      approvedTotal: sumApproved(itemVariations),
      pendingVariation: itemVariations.find(isPending),
    };
  });
}

export function calculateAdjustment(
  { amount, approvedTotal }: Pick<Allowance, 'amount' | 'approvedTotal'>,
  actualCost: string,
  marginPercent: string,
): Adjustment {
  const difference = new Big(actualCost).minus(amount);
  const margin = roundMoney(difference.gt(0) ? difference.times(marginPercent).div(100) : 0);
  return {
    difference: roundMoney(difference),
    margin,
    total: roundMoney(difference.plus(margin).minus(approvedTotal)),
  };
}
