import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../shared/domain/money';
import { useMoneyFormatter } from '../../../shared/sync';
import { ActionSheet, Button, Card, DetailHeader, EmptyState, ListScreen } from '../../../shared/ui';
import { AmountBreakdown } from '../components/AmountBreakdown';
import { BalanceBanner } from '../components/BalanceBanner';
import { ReceivableCard } from '../components/ClaimCard';
import type { AgeGroup } from '../domain/receivables';
import { useAccountingExport } from '../hooks/useAccountingExport';
import { type Receivables, useReceivables } from '../hooks/useReceivables';

const AGE_FILL_CLASSES: Record<AgeGroup['key'], string> = {
  over90: 'bg-foreground',
  upTo90: 'bg-on-danger',
  upTo60: 'bg-destructive',
  upTo30: 'bg-caution',
  current: 'bg-primary-soft',
};

function AgeSummary({ receivables }: { receivables: Receivables }): ReactNode {
  const { t } = useTranslation('claims');
  const formatMoney = useMoneyFormatter();
  const { ageGroups, total, overdueTotal, overdueCount } = receivables;
  const segments = ageGroups
    .filter(group => group.claims.length > 0)
    .map(group => ({
      label: t(`receivables.ages.${group.key}`),
      amount: group.total,
      fillClass: AGE_FILL_CLASSES[group.key],
    }))
    .reverse();
  return (
    <>
      <BalanceBanner
        label={t('receivables.total')}
        amount={total}
        caption={t(overdueCount > 0 ? 'receivables.overdueTotal' : 'receivables.nothingOverdue', {
          amount: formatMoney(overdueTotal),
        })}
        warning={overdueCount > 0 ? t('receivables.overdueCount', { count: overdueCount }) : undefined}
      />
      <Card className="pb-3">
        <AmountBreakdown segments={segments} />
      </Card>
    </>
  );
}

export function ReceivablesScreen(): ReactNode {
  const { t } = useTranslation('claims');
  const receivables = useReceivables();
  const { periodSheet, periodActions, isExporting } = useAccountingExport();
  return (
    <ListScreen
      layout="cards"
      header={<DetailHeader title={t('receivables.title')} />}
      footer={
        <>
          <Button
            label={t('export.action')}
            icon={FileSpreadsheet}
            variant="secondary"
            isBusy={isExporting}
            onPress={periodSheet.open}
          />
          {periodSheet.isOpen && (
            <ActionSheet title={t('export.title')} actions={periodActions} onClose={periodSheet.close} />
          )}
        </>
      }
      sections={[
        { key: 'drafts', title: t('receivables.drafts'), data: receivables.drafts },
        ...receivables.ageGroups.map(({ key, claims }) => ({
          key,
          title: t(`receivables.ages.${key}`),
          data: claims,
        })),
      ]}
      renderItem={claim => <ReceivableCard claim={claim} />}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          title={t('receivables.emptyTitle')}
          message={t('receivables.emptyMessage')}
        />
      }
    >
      {isPositive(receivables.total) && <AgeSummary receivables={receivables} />}
    </ListScreen>
  );
}
