import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  DetailHeader,
  EmptyState,
  FilterChips,
  ListGroup,
  Screen,
  Section,
  Text,
} from '../../../shared/ui';
import { BarChart, sumCounts } from '../components/BarChart';
import { MonthlyChart } from '../components/MonthlyChart';
import { ValueRow } from '../components/ValueRow';
import { WinRateCard } from '../components/WinRateCard';
import { useOverviewScreen } from '../hooks/useOverviewScreen';

export function OverviewScreen(): ReactNode {
  const { t } = useTranslation('overview');
  const overview = useOverviewScreen();
  const header = <DetailHeader title={t('title')} />;

  if (!overview.hasLeads) {
    return (
      <Screen header={header} isRefreshable>
        <EmptyState icon={ChartColumn} title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('openLeads')} variant="secondary" onPress={overview.openLeads} />
        </EmptyState>
      </Screen>
    );
  }

  const leadCount = sumCounts(overview.statusBars);
  return (
    <Screen header={header} isRefreshable>
      <FilterChips
        label={t('period')}
        options={overview.periodOptions}
        value={overview.period}
        onChange={overview.setPeriod}
      />
      <Section title={overview.periodDescription}>
        <ListGroup>
          <ValueRow figure={overview.valueWon} icon={Trophy} tone="success" />
          <ValueRow figure={overview.valueQuoted} icon={FileText} tone="info" />
        </ListGroup>
        <WinRateCard winRate={overview.winRate} bars={overview.outcomeBars} />
      </Section>
      <Section title={t('byStatus.title')}>
        <BarChart bars={overview.statusBars} caption={t('byStatus.caption', { count: leadCount })} />
      </Section>
      <Section title={t('bySource.title')}>
        <BarChart bars={overview.sourceBars} caption={t('bySource.caption')} />
      </Section>
      <Section title={t('trend.title')}>
        <MonthlyChart values={overview.monthlyValues} />
      </Section>
      <Section title={t('byStage.title')}>
        <BarChart
          bars={overview.stageBars}
          caption={t('byStage.caption', { count: sumCounts(overview.stageBars) })}
        />
      </Section>
      <Text variant="caption">{t('method')}</Text>
      {overview.hasBackfilledHomes && <Text variant="caption">{t('backfilledMethod')}</Text>}
    </Screen>
  );
}
