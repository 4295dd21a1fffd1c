import Scale from 'lucide-react-native/icons/scale';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import type { ScreenProps } from '../../../shared/navigation';
import { useCompany, useRecord, useRejectedPayload } from '../../../shared/sync';
import {
  DetailHeader,
  EmptyState,
  JobDetailGate,
  ListScreen,
  MissingRecordScreen,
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
  const job = useRecord('job', jobId);
  const allowances = useAllowances(jobId);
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
        header={
          <DetailHeader title={t('allowances.title')} subtitle={job && splitAddress(job.address).street} />
        }
        sections={[
          { key: 'uncosted', title: t('allowances.uncosted'), data: allowances.filter(({ cost }) => !cost) },
          { key: 'costed', title: t('allowances.costed'), data: allowances.filter(({ cost }) => cost) },
        ]}
        renderItem={allowance => (
          <AllowanceRow allowance={allowance} onPress={() => setSheet({ itemId: allowance.id })} />
        )}
        emptyState={
          <JobDetailGate jobId={jobId}>
            <EmptyState
              icon={Scale}
              title={t('allowances.emptyTitle')}
              message={t('allowances.emptyMessage')}
            />
          </JobDetailGate>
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
