import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { usePermission, useRecordsBy } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  ListScreen,
  MissingRecordScreen,
} from '../../../shared/ui';
import { ContractPriceCard } from '../components/ContractPriceCard';
import { VariationRow } from '../components/VariationRow';
import { isApproved, isPending } from '../domain/variationRules';
import { useAllowances, useContract } from '../hooks/contractHooks';

export function JobVariationsScreen({ route }: ScreenProps<'JobVariations'>): ReactNode {
  const { jobId } = route.params;
  const { t } = useTranslation('variations');
  const { navigate } = useAppNavigation();
  const isStaff = usePermission('actAsStaff');
  const contract = useContract(jobId);
  const allowances = useAllowances(jobId);
  const variations = sortBy(useRecordsBy('variation', 'jobId', jobId), ({ number }) => number, 'descending');

  if (!contract) {
    return <MissingRecordScreen title={t('list.title')} />;
  }
  const closedVariations = variations.filter(variation => !isPending(variation) && !isApproved(variation));
  return (
    <ListScreen
      header={<DetailHeader title={t('list.title')} subtitle={splitAddress(contract.job.address).street} />}
      footer={
        isStaff && (
          <Button label={t('list.add')} icon={Plus} onPress={() => navigate('VariationEditor', { jobId })} />
        )
      }
      sections={[
        { key: 'pending', title: t('list.pending'), data: variations.filter(isPending) },
        { key: 'approved', title: t('list.approved'), data: variations.filter(isApproved) },
        { key: 'closed', title: t('list.closed'), data: closedVariations },
      ]}
      renderItem={variation => <VariationRow variation={variation} />}
      emptyState={
        <EmptyState
          icon={FilePenLine}
          title={t('list.emptyTitle')}
          message={t(`list.emptyMessage.${isStaff ? 'staff' : 'customer'}`)}
        />
      }
    >
      <ContractPriceCard contract={contract} />
      {allowances.length > 0 && (
        <ListGroup>
          <ListRow
            title={t('allowances.title')}
            subtitle={t('allowances.progress', {
              costedCount: allowances.filter(({ cost }) => cost).length,
              totalCount: allowances.length,
            })}
            leading={<IconTile icon={Scale} />}
            onPress={() => navigate('JobAllowances', { jobId })}
          />
        </ListGroup>
      )}
    </ListScreen>
  );
}
