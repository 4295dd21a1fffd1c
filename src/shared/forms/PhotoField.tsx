import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, PhotoGrid, Text, useTheme } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { usePhotoField } from './usePhotoField';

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
  const { paths, errorMessage, isAdding, sourceSheet, openSourceSheet, removePhoto } = usePhotoField(
    form,
    name,
    maxCount,
  );

  const addButton = (
    <Pressable
      role="button"
      aria-busy={isAdding}
      disabled={isAdding}
      onPress={openSourceSheet}
      className="aspect-[6/5] w-full items-center justify-center gap-1 rounded-xl border border-dashed border-outline bg-card active:bg-muted"
    >
      {isAdding ? (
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
    <FieldFrame {...labelProps} error={errorMessage}>
      <PhotoGrid paths={paths} onRemove={removePhoto} trailingCell={paths.length < maxCount && addButton} />
      {sourceSheet}
    </FieldFrame>
  );
}
