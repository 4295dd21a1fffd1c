import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Note } from '../../../shared/domain/records';
import { FieldFrame, SubmitButton, TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { DetailHeader, MissingRecordScreen, PhotoGrid, Screen } from '../../../shared/ui';
import { SharingField } from '../components/SharingField';
import { useEditNoteForm } from '../hooks/useEditNoteForm';

function EditNoteForm({ note, rejectionId }: { note: Note; rejectionId: string | undefined }): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  const form = useEditNoteForm(note, rejectionId);
  return (
    <Screen
      header={<DetailHeader title={t('card.edit')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <TextField form={form} name="text" label={t('fields.text')} multiline autoFocus />
      {note.photoPaths.length > 0 && (
        <FieldFrame label={t('fields.photoPaths')} hint={t('form.photosFixed')}>
          <PhotoGrid paths={note.photoPaths} />
        </FieldFrame>
      )}
      <SharingField form={form} />
    </Screen>
  );
}

export function EditNoteScreen({ route }: ScreenProps<'EditNote'>): ReactNode {
  const { t } = useTranslation('notes');
  // Conflicts are judged against the values that the form opened with.
  const [note] = useState(useRecord('note', route.params.noteId));
  if (!note) {
    return <MissingRecordScreen title={t('title')} />;
  }
  return <EditNoteForm note={note} rejectionId={route.params.rejectionId} />;
}
