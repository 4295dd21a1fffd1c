import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Note } from '../../../shared/domain/records';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { ActionSheet, Card, IconButton, PendingPill, PhotoGrid, Text } from '../../../shared/ui';
import { useNoteCard } from '../hooks/useNoteCard';
import { NoteAttribute } from './NoteAttribute';

export const NoteCard = memo(function NoteCard({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation('notes');
  const { byline, menuActions } = useNoteCard(note);
  const menu = useDisclosure();
  return (
    <Card className="gap-2.5">
      <View className="-my-2.5 -mr-2.5 flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 py-2">
          <Text variant="secondaryStrong" className="shrink">
            {byline}
          </Text>
          <PendingPill recordId={note.id} />
        </View>
        <IconButton icon={Ellipsis} variant="subtle" label={t('card.options')} onPress={menu.open} />
      </View>
      {note.text ? <Text selectable>{note.text}</Text> : null}
      {note.photoPaths.length > 0 && <PhotoGrid paths={note.photoPaths} />}
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {note.sharedWithCustomer ? (
          <NoteAttribute icon={Eye} label={t('card.shared')} />
        ) : (
          <NoteAttribute icon={Lock} label={t('card.private')} />
        )}
        {note.lat !== null && <NoteAttribute icon={MapPin} label={t('card.locationSaved')} />}
      </View>
      {menu.isOpen && <ActionSheet title={t('title')} actions={menuActions} onClose={menu.close} />}
    </Card>
  );
});
