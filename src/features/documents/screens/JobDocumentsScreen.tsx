import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalJob } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useCompany, useJob, usePermission } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  EmptyState,
  ListScreen,
  MissingRecordScreen,
  NoMatchesState,
  RecordHeading,
  SearchField,
} from '../../../shared/ui';
import { DocumentRow } from '../components/DocumentRow';
import { PaperworkRow } from '../components/PaperworkRow';
import { useJobDocumentsScreen } from '../hooks/useJobDocumentsScreen';

function JobDocuments({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const isStaff = usePermission('actAsStaff');
  const builder = useCompany().name;
  const { sections, totalCount, isSearchable, query, setQuery } = useJobDocumentsScreen(job.id);
  const emptyMessage = isStaff ? t('list.emptyStaff') : t('list.emptyCustomer', { builder });
  return (
    <ListScreen
      header={<DetailHeader title={t('title')} />}
      footer={
        isStaff && (
          <Button
            label={t('list.add')}
            icon={Plus}
            onPress={() => navigation.navigate('DocumentForm', { jobId: job.id })}
          />
        )
      }
      sections={sections}
      renderItem={item =>
        'paperwork' in item ? (
          <PaperworkRow jobId={job.id} paperwork={item.paperwork} />
        ) : (
          <DocumentRow document={item.document} revision={item.revision} />
        )
      }
      emptyState={
        totalCount > 0 ? (
          <NoMatchesState />
        ) : (
          <EmptyState icon={Folder} title={t('list.emptyTitle')} message={emptyMessage} />
        )
      }
    >
      <RecordHeading
        title={splitAddress(job.address).street}
        subtitle={totalCount > 0 ? t('list.count', { count: totalCount }) : null}
      />
      {isSearchable && (
        <SearchField placeholder={t('list.search')} initialValue={query} onChange={setQuery} />
      )}
    </ListScreen>
  );
}

export function JobDocumentsScreen({ route }: ScreenProps<'JobDocuments'>): ReactNode {
  const { t } = useTranslation('documents');
  const job = useJob(route.params.jobId);
  return job ? <JobDocuments job={job} /> : <MissingRecordScreen title={t('title')} />;
}
