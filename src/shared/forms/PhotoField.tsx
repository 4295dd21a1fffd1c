import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';
import { useDisclosure } from '../lib/useDisclosure';
import {
  ActionSheet,
  Icon,
  PhotoGrid,
  type PhotoSource,
  Text,
  useAction,
  usePickPhotos,
  useTheme,
} from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PhotoFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  maxCount: number;
}

/** The value is a list of file paths, for a mutation's `getFilePaths`. */
export function PhotoField<Values extends FieldValues>({
  form,
  name,
  maxCount,
  ...labelProps
}: PhotoFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name });
  const pickPhotos = usePickPhotos();
  const sourceSheet = useDisclosure();
  const paths: string[] = field.value;

  const addPhotos = useAction(async (source: PhotoSource) => {
    // The native picker closes before it has resized the photos, which can take many seconds.
    form.setIsFieldLoading(true);
    try {
      const newPaths = await pickPhotos(source, maxCount - paths.length);
      field.onChange([...form.getValues(name), ...newPaths]);
    } finally {
      form.setIsFieldLoading(false);
    }
  });

  const addButton = (
    <Pressable
      role="button"
      aria-busy={addPhotos.isRunning}
      disabled={addPhotos.isRunning}
      onPress={sourceSheet.open}
      className="aspect-[6/5] w-full items-center justify-center gap-1 rounded-xl border border-dashed border-outline bg-card active:bg-muted"
    >
      {addPhotos.isRunning ? (
        <ActivityIndicator aria-hidden color={colors.link} />
      ) : (
        <Icon icon={Camera} color="link" size={22} />
      )}
      <Text variant="captionStrong" color="link" maxFontSizeMultiplier={1.3}>
        {t('photos.add')}
      </Text>
    </Pressable>
  );

  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <PhotoGrid
        paths={paths}
        onRemove={removedPath => field.onChange(paths.filter(path => path !== removedPath))}
        trailingCell={paths.length < maxCount && addButton}
      />
      {sourceSheet.isOpen && (
        <ActionSheet
          title={t('photos.add')}
          onClose={sourceSheet.close}
          actions={[
            { label: t('photos.take'), icon: Camera, onPress: () => addPhotos.run('camera') },
            { label: t('photos.choose'), icon: Images, onPress: () => addPhotos.run('library') },
          ]}
        />
      )}
    </FieldFrame>
  );
}
