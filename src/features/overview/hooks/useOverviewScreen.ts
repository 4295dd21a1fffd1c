import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useAppNavigation, useOpenRoute } from '../../../shared/navigation';
import { useRecords, useToday } from '../../../shared/sync';
import type { ChipOption } from '../../../shared/ui';
import { LEAD_SOURCES, LEAD_STATUSES } from '../../leads';
import type { Bar } from '../components/BarChart';
import type { ValueFigure } from '../components/ValueRow';
import { getFirstMonth, listMonths, type Period, PERIODS } from '../domain/months';
import {
  calculateWinRate,
  listMonthlyValues,
  type MonthlyValue,
  type SalesFigure,
  sumValues,
} from '../domain/sales';
import { useSales, useStageGroups } from './overviewHooks';

const TREND_MONTH_COUNT = 6;
const STATUS_FILL_CLASSES = {
  new: 'bg-link',
  contacted: 'bg-link',
  quoted: 'bg-link',
  won: 'bg-positive',
  lost: 'bg-outline',
};

interface OverviewViewModel {
  hasLeads: boolean;
  hasBackfilledHomes: boolean;
  period: Period;
  periodOptions: ChipOption<Period>[];
  periodDescription: string;
  valueWon: ValueFigure;
  valueQuoted: ValueFigure;
  winRate: number | null;
  outcomeBars: Bar[];
  statusBars: Bar[];
  sourceBars: Bar[];
  stageBars: Bar[];
  /** Oldest first. */
  monthlyValues: MonthlyValue[];
  setPeriod(period: Period): void;
  openLeads(): void;
}

export function useOverviewScreen(): OverviewViewModel {
  const { t } = useTranslation(['overview', 'leads']);
  const { navigate } = useAppNavigation();
  const openRoute = useOpenRoute();
  const today = useToday();
  const leads = useRecords('lead');
  const [period, setPeriod] = useState<Period>('year');
  const { sales, salesByFigure } = useSales(period);
  const stageGroups = useStageGroups();
  const monthlyValues = useMemo(
    () => listMonthlyValues(sales, listMonths(today, TREND_MONTH_COUNT).reverse()),
    [sales, today],
  );
  const amounts = useMemo(
    () => ({
      valueWon: sumValues(salesByFigure.valueWon),
      valueQuoted: sumValues(salesByFigure.valueQuoted),
    }),
    [salesByFigure],
  );

  function buildBar(figure: SalesFigure, label: string, fillClass?: string): Bar {
    return {
      key: figure,
      label,
      count: salesByFigure[figure]?.length ?? 0,
      fillClass,
      onPress: () => navigate('OverviewLeads', { figure, period, title: label }),
    };
  }

  function buildValueFigure(figure: keyof typeof amounts): ValueFigure {
    const { label, count, onPress } = buildBar(figure, t(`${figure}.title`));
    return { label, amount: amounts[figure], caption: t(`${figure}.count`, { count }), count, onPress };
  }

  return {
    hasLeads: leads.length > 0,
    hasBackfilledHomes: leads.some(lead => lead.isBackfilled),
    period,
    periodOptions: PERIODS.map(value => ({ value, label: t(`periods.${value}`) })),
    periodDescription:
      period === 'all'
        ? t('toDate')
        : t('since', { date: formatFullDate(`${getFirstMonth(period, today)}-01`) }),
    valueWon: buildValueFigure('valueWon'),
    valueQuoted: buildValueFigure('valueQuoted'),
    winRate: calculateWinRate(salesByFigure),
    outcomeBars: [
      buildBar('wins', t('winRate.wins'), STATUS_FILL_CLASSES.won),
      buildBar('losses', t('winRate.losses'), STATUS_FILL_CLASSES.lost),
    ],
    statusBars: LEAD_STATUSES.map(status =>
      buildBar(`status/${status}`, t(`leads:status.${status}`), STATUS_FILL_CLASSES[status]),
    ),
    sourceBars: LEAD_SOURCES.map(source => buildBar(`source/${source}`, t(`leads:source.${source}`))),
    stageBars: stageGroups.map(({ key, label, jobs }) => ({
      key,
      label,
      count: jobs.length,
      onPress: () => navigate('OverviewJobs', { groupKey: key, title: label }),
    })),
    monthlyValues,
    setPeriod,
    openLeads: () => openRoute({ name: 'Tabs', params: { screen: 'Leads' } }),
  };
}
