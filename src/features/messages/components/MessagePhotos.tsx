import clsx from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Photo, PhotoViewer } from '../../../shared/ui';

/** Two photos to a row. With an odd count, the first has a row of its own. */
export function MessagePhotos({ paths }: { paths: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View className="flex-row flex-wrap p-0.5">
      {paths.map((path, index) => {
        const isWide = index === 0 && paths.length % 2 === 1;
        return (
          <Pressable
            key={path}
            role="button"
            aria-label={t('photos.label', { number: index + 1, total: paths.length })}
            onPress={() => setOpenIndex(index)}
            className={clsx('p-0.5 active:opacity-80', isWide ? 'w-full' : 'w-1/2')}
          >
            <Photo
              path={path}
              className={clsx('w-full rounded-[14px]', isWide ? 'aspect-[4/3]' : 'aspect-square')}
            />
          </Pressable>
        );
      })}
      {openIndex !== null && (
        <PhotoViewer paths={paths} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
