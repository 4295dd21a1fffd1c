import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentRecord } from '../../../shared/domain/records';
import { SubmitButton } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { DetailHeader, MissingRecordScreen, Screen } from '../../../shared/ui';
import { DetailFields } from '../components/DetailFields';
import { useEditDocumentForm } from '../hooks/useEditDocumentForm';

function EditDocumentForm({
  document,
  rejectionId,
}: {
  document: DocumentRecord;
  rejectionId?: string;
}): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const form = useEditDocumentForm(document, rejectionId);
  return (
    <Screen
      header={<DetailHeader title={t('form.editTitle')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <DetailFields form={form} jobId={document.jobId} />
    </Screen>
  );
}

export function EditDocumentScreen({ route }: ScreenProps<'EditDocument'>): ReactNode {
  const { t } = useTranslation('documents');
  // Conflicts are judged against the values that the form opened with.
  const [document] = useState(useRecord('document', route.params.documentId));
  if (!document) {
    return <MissingRecordScreen title={t('documentTitle')} />;
  }
  return <EditDocumentForm document={document} rejectionId={route.params.rejectionId} />;
}
