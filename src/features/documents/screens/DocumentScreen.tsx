import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRevisionFile } from '../../../shared/domain/documents';
import type { DocumentRecord, DocumentRevision } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { Button, DetailHeader, MissingRecordScreen, Notice } from '../../../shared/ui';
import { FileViewer } from '../components/FileViewer';
import { formatSharedFileName } from '../domain/fileText';
import { useRevisions } from '../hooks/documentHooks';
import { useDocumentActions } from '../hooks/useDocumentActions';

interface RevisionViewerProps {
  document: DocumentRecord;
  revision: DocumentRevision;
  currentNumber: number;
}

function RevisionViewer({ document, revision, currentNumber }: RevisionViewerProps): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const actions = useDocumentActions(document, navigation.goBack);
  const { number, contentType, createdAt } = revision;
  const isSuperseded = number < currentNumber;
  const nameSuffix = t(isSuperseded ? 'viewer.supersededFileSuffix' : 'viewer.fileSuffix', { number });
  return (
    <FileViewer
      header={
        <DetailHeader
          title={document.title}
          subtitle={joinDetails(t('revisions.name', { number }), formatFullDate(createdAt))}
          menuActions={isSuperseded ? [] : actions}
        />
      }
      file={getRevisionFile(revision)}
      sharedFileName={formatSharedFileName(document.title, nameSuffix, contentType)}
    >
      {isSuperseded && (
        <>
          <Notice tone="danger" title={t('revisions.superseded')} message={t('viewer.supersededMessage')} />
          <Button
            label={t('viewer.openCurrent', { number: currentNumber })}
            variant="link"
            onPress={() => navigation.navigate('Document', { documentId: document.id })}
          />
        </>
      )}
    </FileViewer>
  );
}

export function DocumentScreen({ route }: ScreenProps<'Document'>): ReactNode {
  const { t } = useTranslation('documents');
  const { documentId, revisionId } = route.params;
  const document = useRecord('document', documentId);
  const revisions = useRevisions(documentId);
  const [currentRevision] = revisions;
  const revision = revisionId ? revisions.find(({ id }) => id === revisionId) : currentRevision;
  if (!document || !currentRevision || !revision) {
    return <MissingRecordScreen title={t('documentTitle')} />;
  }
  return <RevisionViewer document={document} revision={revision} currentNumber={currentRevision.number} />;
}
