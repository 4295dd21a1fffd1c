import FileClock from 'lucide-react-native/icons/file-clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRevisionFile } from '../../../shared/domain/documents';
import type { DocumentRevision } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useMemberName, useRecord } from '../../../shared/sync';
import { Button, DetailHeader, ListScreen, MissingRecordScreen, RecordHeading } from '../../../shared/ui';
import { FileRow } from '../components/FileRow';
import { formatFileSize } from '../domain/fileText';
import { useRevisions } from '../hooks/documentHooks';

function RevisionRow({ revision, isCurrent }: { revision: DocumentRevision; isCurrent: boolean }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const authorName = useMemberName(revision.addedBy);
  const { id, documentId, number, createdAt, sizeBytes } = revision;
  return (
    <FileRow
      title={t('revisions.name', { number })}
      subtitle={joinDetails(formatShortDate(createdAt), authorName, formatFileSize(sizeBytes))}
      icon={isCurrent ? FileText : FileClock}
      tone={isCurrent ? 'info' : 'neutral'}
      fileName={getRevisionFile(revision).name}
      onPress={() => navigation.navigate('Document', { documentId, revisionId: id })}
    />
  );
}

export function DocumentRevisionsScreen({ route }: ScreenProps<'DocumentRevisions'>): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const { documentId } = route.params;
  const document = useRecord('document', documentId);
  const revisions = useRevisions(documentId);
  if (!document) {
    return <MissingRecordScreen title={t('revisions.title')} />;
  }
  return (
    <ListScreen
      header={<DetailHeader title={t('revisions.title')} />}
      footer={
        <Button
          label={t('revisions.add')}
          icon={FilePlus}
          onPress={() => navigation.navigate('DocumentForm', { jobId: document.jobId, documentId })}
        />
      }
      sections={[
        { key: 'current', title: t('revisions.current'), data: revisions.slice(0, 1) },
        { key: 'superseded', title: t('revisions.superseded'), data: revisions.slice(1) },
      ]}
      renderItem={revision => <RevisionRow revision={revision} isCurrent={revision === revisions[0]} />}
    >
      <RecordHeading title={document.title} subtitle={t('revisions.hint')} />
    </ListScreen>
  );
}
