import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBy } from '../../../shared/lib/collections';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { AddPill, Card, ListScreen, Section, Text } from '../../../shared/ui';
import { NoteCard } from './NoteCard';

interface NoteListLayoutProps extends PropsWithChildren {
  jobId: string;
  /** Without it, the list holds the job's notes that belong to no stage. */
  stageId?: string;
  header: ReactNode;
  footer: ReactNode;
  trailingContent?: ReactNode;
}

/** A screen with a virtualised list of notes, newest first, between `children` and `trailingContent`. */
export function NoteListLayout({ jobId, stageId, children, ...screenProps }: NoteListLayoutProps): ReactNode {
  const { t } = useTranslation('notes');
  const navigation = useAppNavigation();
  const notes = useRecordsBy('note', 'jobId', jobId).filter(note => note.stageId === (stageId ?? null));
  const title = t(stageId ? 'list.stageTitle' : 'list.jobTitle');
  const action = (
    <AddPill label={t('list.add')} onPress={() => navigation.navigate('NoteForm', { jobId, stageId })} />
  );
  return (
    <ListScreen
      {...screenProps}
      layout="cards"
      sections={[{ key: 'notes', title, action, data: sortBy(notes, note => note.createdAt, 'descending') }]}
      renderItem={note => <NoteCard note={note} />}
    >
      {children}
      {notes.length === 0 && (
        <Section title={title} action={action}>
          <Card>
            <Text variant="secondary">{t(stageId ? 'list.stageEmpty' : 'list.jobEmpty')}</Text>
          </Card>
        </Section>
      )}
    </ListScreen>
  );
}
