import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sortByOrder } from '../../../shared/domain/ordering';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { useMutate, useRecord, useRecordsBy, useRejectedPayload } from '../../../shared/sync';
import { type SelectOption, useToast } from '../../../shared/ui';
import { createNote } from '../application/noteMutations';
import { buildEmptyNote, getNoteDraftKey } from '../domain/noteDraft';
import { createNoteSchema, type NoteFields } from '../domain/noteSchema';
import { useCoordinates } from './useCoordinates';

interface NewNoteViewModel {
  form: AppForm<NoteFields>;
  stageOptions: SelectOption<string | null>[];
  stageHint: string | undefined;
  hasPhotos: boolean;
  hasLocation: boolean;
}

export function useNewNoteForm({ jobId, stageId, rejectionId }: RouteParams['NoteForm']): NewNoteViewModel {
  const { t } = useTranslation('notes');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const showToast = useToast();
  const stages = sortByOrder(useRecordsBy('jobStage', 'jobId', jobId));
  const rejectedNote = useRejectedPayload(createNote, rejectionId);
  const coordinates = useCoordinates(!rejectedNote);

  async function saveNote(fields: NoteFields): Promise<void> {
    const note = rejectedNote ?? {
      id: generateId(),
      jobId,
      coordinates,
      occurredAt: new Date().toISOString(),
    };
    await mutate(createNote, { ...note, fields }, { rejectionId });
    const stage = stages.find(({ id }) => id === fields.stageId);
    showToast(stage ? t('form.savedToStage', { stage: stage.name }) : t('form.saved'));
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createNoteSchema(),
    defaultValues: rejectedNote?.fields ?? buildEmptyNote(stageId),
    onSubmit: saveNote,
  });
  useUnsavedChangesGuard(form, rejectionId ? undefined : getNoteDraftKey(jobId));
  const { control, getValues, setValue } = form;
  const selectedStage = useRecord('jobStage', useWatch({ control, name: 'stageId' }));
  const hasPhotos = useWatch({ control, name: 'photoPaths' }).length > 0;

  // A change revalidates only its own field, but a photo also resolves the `note_empty` error on `text`.
  useEffect(() => {
    if (hasPhotos) {
      setValue('text', getValues('text'), { shouldValidate: true });
    }
  }, [hasPhotos, getValues, setValue]);

  return {
    form,
    stageOptions: [
      { value: null, label: t('form.noStage') },
      ...stages.map(stage => ({ value: stage.id, label: stage.name })),
    ],
    stageHint: selectedStage?.state === 'not_started' ? t('form.startsStage') : undefined,
    hasPhotos,
    hasLocation: Boolean(rejectedNote?.coordinates ?? coordinates),
  };
}
