import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Composer, usePhotoField } from '../../../shared/forms';
import { usePermission } from '../../../shared/sync';
import { Icon, IconButton, Photo } from '../../../shared/ui';
import { MAX_MESSAGE_PHOTO_COUNT } from '../domain/messageSchema';
import { useMessageForm } from '../hooks/useMessageForm';

function AttachedPhotos({ paths, onRemove }: { paths: string[]; onRemove(path: string): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2"
    >
      {paths.map((path, index) => (
        <Pressable
          key={path}
          role="button"
          aria-label={t('photos.remove', { number: index + 1 })}
          onPress={() => onRemove(path)}
          className="active:opacity-70"
        >
          <Photo path={path} className="size-16 rounded-xl" />
          <View className="absolute right-1 top-1 size-5 items-center justify-center rounded-full bg-scrim">
            <Icon icon={X} color="on-primary" size={12} strokeWidth={2.5} />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
}

export function MessageComposer({ jobId, onSend }: { jobId: string; onSend(): void }): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const isStaff = usePermission('actAsStaff');
  const form = useMessageForm(jobId, onSend);
  const photos = usePhotoField(form, 'photoPaths', MAX_MESSAGE_PHOTO_COUNT);
  return (
    <>
      <Composer
        form={form}
        name="text"
        label={t('composer.label')}
        placeholder={t('composer.placeholder')}
        sendLabel={t('composer.send')}
        audienceHint={t(isStaff ? 'composer.staffHint' : 'composer.customerHint')}
        attachButton={
          <IconButton
            icon={Camera}
            variant="muted"
            label={t('common:photos.add')}
            isDisabled={photos.isAdding || photos.paths.length >= MAX_MESSAGE_PHOTO_COUNT}
            onPress={photos.openSourceSheet}
          />
        }
        attachments={
          photos.paths.length > 0 && <AttachedPhotos paths={photos.paths} onRemove={photos.removePhoto} />
        }
      />
      {photos.sourceSheet}
    </>
  );
}
