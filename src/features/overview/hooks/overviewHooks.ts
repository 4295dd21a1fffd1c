import { useMemo } from 'react';
import { useCompany, useRecords, useToday } from '../../../shared/sync';
import { groupJobsByStage, type StageGroup } from '../domain/jobStages';
import { createMonthResolver, getFirstMonth, type Period } from '../domain/months';
import { groupSales, listSales, type Sale, type SalesByFigure } from '../domain/sales';

export function useSales(period: Period): { sales: Sale[]; salesByFigure: SalesByFigure } {
  const { timezone } = useCompany();
  const today = useToday();
  const leads = useRecords('lead');
  const quotes = useRecords('quote');
  const toMonth = useMemo(() => createMonthResolver(today, timezone), [today, timezone]);
  const sales = useMemo(() => listSales(leads, quotes, toMonth), [leads, quotes, toMonth]);
  const salesByFigure = useMemo(
    () => groupSales(sales, getFirstMonth(period, today)),
    [sales, period, today],
  );
  return { sales, salesByFigure };
}

export function useStageGroups(): StageGroup[] {
  const today = useToday();
  const jobs = useRecords('job');
  const stages = useRecords('jobStage');
  return useMemo(() => groupJobsByStage(jobs, stages, today), [jobs, stages, today]);
}
