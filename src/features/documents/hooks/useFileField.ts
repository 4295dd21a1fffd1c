import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  getRevisionFile,
  MAX_DOCUMENT_BYTES,
  MAX_DOCUMENT_MEGABYTES,
} from '../../../shared/domain/documents';
import type { AppForm } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useServices } from '../../../shared/ports';
import { useWorkspace } from '../../../shared/sync';
import { type AsyncAction, useAction, usePickPhotos } from '../../../shared/ui';
import type { DocumentFormValues, ImportedFile } from '../domain/documentSchema';
import { guessContentType, suggestCategory, suggestTitle } from '../domain/fileText';

interface FileFieldViewModel {
  file: ImportedFile | null;
  error: string | undefined;
  chooseFile: AsyncAction;
  takePhoto: AsyncAction;
}

export function useFileField(form: AppForm<DocumentFormValues>, jobId: string): FileFieldViewModel {
  const { t } = useTranslation('documents');
  const { documentPicker } = useServices();
  const { documents, files } = useWorkspace();
  const pickPhotos = usePickPhotos();
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const { dirtyFields } = useFormState({ control: form.control });

  async function importFile(uri: string, label: string, contentType: string): Promise<void> {
    const id = generateId();
    const { name } = getRevisionFile({ id, jobId, contentType });
    form.setIsFieldLoading(true);
    const sizeBytes = await documents.importFile(uri, name).finally(() => form.setIsFieldLoading(false));
    form.setValue(
      'file',
      { id, name, label, contentType, sizeBytes },
      { shouldDirty: true, shouldValidate: true },
    );
  }

  function suggestDetails(fileName: string): void {
    if (form.getValues('title')) {
      return;
    }
    form.setValue('title', suggestTitle(fileName), { shouldDirty: true, shouldValidate: true });
    const category = suggestCategory(fileName);
    if (category && !dirtyFields.category) {
      form.setValue('category', category, { shouldDirty: true });
    }
  }

  const chooseFile = useAction(async () => {
    const result = await documentPicker.pickPdfOrImage(MAX_DOCUMENT_BYTES);
    if (result.status === 'tooLarge') {
      form.setError('file', { message: t('form.fileTooLarge', { limit: MAX_DOCUMENT_MEGABYTES }) });
    }
    if (result.status !== 'picked') {
      return;
    }
    const contentType = guessContentType(result.name, result.mimeType);
    if (!contentType) {
      form.setError('file', { message: t('form.fileUnsupported') });
      return;
    }
    await importFile(result.uri, result.name, contentType);
    suggestDetails(result.name);
  });

  const takePhoto = useAction(async () => {
    const [path] = await pickPhotos('camera', 1);
    if (path) {
      await importFile(await files.getPhotoUri(path, 'full'), t('form.photoLabel'), 'image/jpeg');
    }
  });

  return { file: field.value, error: fieldState.error?.message, chooseFile, takePhoto };
}
