import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useMoneyFormatter } from '../../../shared/sync';
import { DetailHeader, ListRow, ListScreen, Text } from '../../../shared/ui';
import { LeadStatusPill } from '../../leads';
import { EmptyFigureState } from '../components/EmptyFigureState';
import { useSales } from '../hooks/overviewHooks';

/** The leads behind one figure. The Leads tab cannot filter by period or source. */
export function OverviewLeadsScreen({ route }: ScreenProps<'OverviewLeads'>): ReactNode {
  const { t } = useTranslation(['overview', 'leads']);
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const { figure, period, title } = route.params;
  const { salesByFigure } = useSales(period);
  const sales = useMemo(
    () => sortBy(salesByFigure[figure] ?? [], sale => sale.lead.updatedAt, 'descending'),
    [salesByFigure, figure],
  );
  const subtitle = joinDetails(t('leadCount', { count: sales.length }), t(`periods.${period}`));
  return (
    <ListScreen
      header={<DetailHeader title={title} subtitle={subtitle} />}
      sections={[{ key: figure, data: sales }]}
      renderItem={({ lead, value }) => (
        <ListRow
          title={lead.name}
          subtitle={lead.siteAddress ? splitAddress(lead.siteAddress).street : t('leads:noAddress')}
          summary={
            <>
              {value ? (
                <Text variant="secondaryStrong" isAmount>
                  {formatMoney(value)}
                </Text>
              ) : null}
              <LeadStatusPill lead={lead} />
            </>
          }
          onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
        />
      )}
      emptyState={<EmptyFigureState />}
    />
  );
}
