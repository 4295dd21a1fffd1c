import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Image from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DOCUMENT_MEGABYTES, PDF_TYPE } from '../../../shared/domain/documents';
import { type AppForm, FieldFrame } from '../../../shared/forms';
import { ActionTiles, IconTile, ListGroup, ListRow, useTheme } from '../../../shared/ui';
import type { DocumentFormValues } from '../domain/documentSchema';
import { formatFileSize } from '../domain/fileText';
import { useFileField } from '../hooks/useFileField';

export function FileField({ form, jobId }: { form: AppForm<DocumentFormValues>; jobId: string }): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { isLargeText } = useTheme();
  const { file, error, chooseFile, takePhoto } = useFileField(form, jobId);
  return (
    <FieldFrame
      label={t('fields.file')}
      hint={t('form.fileHint', { limit: MAX_DOCUMENT_MEGABYTES })}
      error={error}
    >
      {file && (
        <ListGroup>
          <ListRow
            title={file.label}
            subtitle={formatFileSize(file.sizeBytes)}
            leading={
              !isLargeText && (
                <IconTile icon={file.contentType === PDF_TYPE ? FileText : Image} tone="success" />
              )
            }
          />
        </ListGroup>
      )}
      <ActionTiles
        actions={[
          {
            label: t(file ? 'form.replaceFile' : 'form.chooseFile'),
            icon: FolderOpen,
            onPress: chooseFile.run,
          },
          { label: t('common:photos.take'), icon: Camera, onPress: takePhoto.run },
        ]}
      />
    </FieldFrame>
  );
}
