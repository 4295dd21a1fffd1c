import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Note } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatRelativeTime } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentMember, useMemberName, useMutate } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm, useContactActions } from '../../../shared/ui';
import { deleteNote, setNoteSharing } from '../application/noteMutations';

interface NoteCardViewModel {
  byline: string;
  menuActions: MenuAction[];
}

export function useNoteCard(note: Note): NoteCardViewModel {
  const { t } = useTranslation(['notes', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const member = useCurrentMember();
  const authorName = useMemberName(note.authorId);
  const isAuthor = note.authorId === member.id;
  const canEdit = isAuthor || member.role === 'admin';
  // Both platforms' maps apps take "latitude,longitude" as a search.
  const mapActions = useContactActions({ address: note.lat === null ? null : `${note.lat},${note.lng}` }).map(
    action => ({ ...action, label: t('card.openLocation') }),
  );

  const sharing = useAction((isShared: boolean) => mutate(setNoteSharing, { id: note.id, isShared }));

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('card.deleteTitle'),
      message: t('card.deleteMessage', { count: note.photoPaths.length }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate(deleteNote, { id: note.id });
    }
  });

  const sharingAction: MenuAction = note.sharedWithCustomer
    ? { label: t('card.unshare'), icon: EyeOff, onPress: () => sharing.run(false) }
    : { label: t('fields.sharedWithCustomer'), icon: Eye, onPress: () => sharing.run(true) };
  const authorActions: MenuAction[] = [
    {
      label: t('card.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditNote', { noteId: note.id }),
    },
    { label: t('card.delete'), icon: Trash, onPress: deletion.run, isDestructive: true },
  ];

  return {
    byline: joinDetails(isAuthor ? t('common:states.you') : authorName, formatRelativeTime(note.createdAt)),
    menuActions: [sharingAction, ...mapActions, ...(canEdit ? authorActions : [])],
  };
}
