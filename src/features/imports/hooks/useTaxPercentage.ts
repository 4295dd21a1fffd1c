import { useCompany, useRecord } from '../../../shared/sync';

export function useTaxPercentage(): number {
  return Number(useRecord('company', useCompany().id)?.taxRate ?? 0);
}
