import { useMemo } from 'react';
import type { PortalJob } from '../../../shared/domain/records';
import { useCompany, useRecords, useRecordsBy, useToday } from '../../../shared/sync';
import type { HouseColors } from '../../../shared/ui';
import { buildSelectionDetails, getHouseColors, type SelectionDetail } from '../domain/selectionDetails';
import { calculateUpgradeTotal } from '../domain/selectionRules';
import { type SelectionSummary, summarizeSelections } from '../domain/summarizeSelections';

export function useSelectionDetails(jobId: string): SelectionDetail[] {
  const selections = useRecordsBy('selection', 'jobId', jobId);
  const categories = useRecords('colourCategory');
  const options = useRecords('colourOption');
  return useMemo(
    () => buildSelectionDetails(selections, categories, options),
    [selections, categories, options],
  );
}

export function useHouseColors(jobId: string): Partial<HouseColors> {
  const selections = useSelectionDetails(jobId);
  return useMemo(() => getHouseColors(selections), [selections]);
}

export function useUpgradeTotal(jobId: string): string {
  return calculateUpgradeTotal(useRecordsBy('selection', 'jobId', jobId), useRecords('colourOption'));
}

export function useSelectionSummary({ id, contractDate }: PortalJob): SelectionSummary {
  const { selectionDeadlineDays, timezone } = useCompany();
  const today = useToday();
  const events = useRecordsBy('event', 'jobId', id);
  const deadlineInputs = { contractDate, selectionDeadlineDays, today, timezone, events };
  return summarizeSelections(useSelectionDetails(id), deadlineInputs);
}
