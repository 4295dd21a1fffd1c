import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../shared/i18n/translateError';
import type { ScreenProps } from '../../../shared/navigation';
import { useClosedJobRecords, useCompany, useRecord, useRejectedPayload } from '../../../shared/sync';
import {
  DetailHeader,
  EmptyState,
  ErrorState,
  ListScreen,
  MissingRecordScreen,
  Skeleton,
  Text,
} from '../../../shared/ui';
import { saveAllowanceCost } from '../application/variationMutations';
import { AllowanceCostSheet } from '../components/AllowanceCostSheet';
import { AllowanceRow } from '../components/AllowanceRow';
import { useAllowances } from '../hooks/contractHooks';
import type { AllowanceCostOptions } from '../hooks/useAllowanceCostForm';

interface SheetState extends Pick<AllowanceCostOptions, 'rejection'> {
  itemId: string;
}

export function JobAllowancesScreen({ route }: ScreenProps<'JobAllowances'>): ReactNode {
  const { jobId, rejectionId } = route.params;
  const { t } = useTranslation('variations');
  const marginPercent = useRecord('company', useCompany().id)?.allowanceMarginPercent;
  const allowances = useAllowances(jobId);
  const hasItems = Boolean(useRecord('quote', useRecord('job', jobId)?.quoteId)?.items);
  const { error, refetch } = useClosedJobRecords(jobId);
  const loadingState = error ? (
    <ErrorState message={translateError(error)} onRetry={refetch} />
  ) : (
    <Skeleton />
  );
  const rejectedCost = useRejectedPayload(saveAllowanceCost, rejectionId);
  const [sheet, setSheet] = useState<SheetState | null>(
    rejectionId && rejectedCost
      ? { itemId: rejectedCost.itemId, rejection: { id: rejectionId, actualCost: rejectedCost.actualCost } }
      : null,
  );
  const openAllowance = allowances.find(({ id }) => id === sheet?.itemId);

  if (!marginPercent) {
    return <MissingRecordScreen title={t('allowances.title')} />;
  }
  return (
    <>
      <ListScreen
        header={<DetailHeader title={t('allowances.title')} />}
        sections={[
          { key: 'uncosted', title: t('allowances.uncosted'), data: allowances.filter(({ cost }) => !cost) },
          { key: 'costed', title: t('allowances.costed'), data: allowances.filter(({ cost }) => cost) },
        ]}
        renderItem={allowance => (
          <AllowanceRow allowance={allowance} onPress={() => setSheet({ itemId: allowance.id })} />
        )}
        emptyState={
          hasItems ? (
            <EmptyState
              icon={Scale}
              title={t('allowances.emptyTitle')}
              message={t('allowances.emptyMessage')}
            />
          ) : (
            loadingState
          )
        }
      >
        <Text variant="secondary">{t('allowances.intro', { margin: Number(marginPercent) })}</Text>
      </ListScreen>
      {openAllowance && (
        <AllowanceCostSheet
          jobId={jobId}
          allowance={openAllowance}
          marginPercent={openAllowance.cost?.marginPercent ?? marginPercent}
          rejection={sheet?.rejection}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
