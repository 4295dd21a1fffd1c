import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { DetailHeader, Notice, RecordHeading, Screen } from '../../../shared/ui';
import { DetailFields } from '../components/DetailFields';
import { FileField } from '../components/FileField';
import { useUploadForm } from '../hooks/useUploadForm';

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { jobId, documentId, rejectionId } = route.params;
  const document = useRecord('document', documentId);
  const form = useUploadForm(jobId, document, rejectionId);
  return (
    <Screen
      header={<DetailHeader title={t(document ? 'form.revisionTitle' : 'form.newTitle')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      {document && <RecordHeading title={document.title} subtitle={t('form.revisionHint')} />}
      {documentId && !document ? <Notice tone="warning" message={t('form.originalDeleted')} /> : null}
      <FileField form={form} jobId={jobId} />
      {document?.sharedWithCustomer && <Notice tone="info" message={t('form.revisionShared')} />}
      {!document && <DetailFields form={form} jobId={jobId} />}
    </Screen>
  );
}
