import { useState } from 'react';
import type { Job } from '../../../shared/domain/records';
import { useMoneyFormatter } from '../../../shared/sync';
import { useOwnerNames } from '../../owners';
import type { SelectionDetail } from '../domain/selectionDetails';
import type { SelectionSummary } from '../domain/summarizeSelections';
import { useSelectionDetails, useSelectionSummary, useUpgradeTotal } from './selectionHooks';

interface JobSelectionsViewModel {
  selections: SelectionDetail[];
  summary: SelectionSummary;
  customerName: string | undefined;
  totalText: string;
  canUnlock: boolean;
  unlockTarget: SelectionDetail | null;
  setUnlockTarget(selection: SelectionDetail | null): void;
}

export function useJobSelections(job: Job): JobSelectionsViewModel {
  const formatMoney = useMoneyFormatter();
  const selections = useSelectionDetails(job.id);
  const summary = useSelectionSummary(job);
  const upgradeTotal = useUpgradeTotal(job.id);
  const customerName = useOwnerNames(job);
  const [unlockTarget, setUnlockTarget] = useState<SelectionDetail | null>(null);
  return {
    selections,
    summary,
    customerName,
    totalText: formatMoney(upgradeTotal),
    canUnlock: selections.some(selection => selection.status === 'locked'),
    unlockTarget,
    setUnlockTarget,
  };
}
