import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface PhotoGridProps {
  paths: readonly string[];
  onRemove?(path: string): void;
  /** Fills the cell after the last photo. */
  trailingCell?: ReactNode;
}

/** Thumbnails in three columns. Pressing one opens the viewer. */
export function PhotoGrid({ paths, onRemove, trailingCell }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <View className="-m-1 flex-row flex-wrap">
      {paths.map((path, index) => (
        <View key={path} className="w-1/3 p-1">
          <Pressable
            role="button"
            aria-label={t('photos.label', { number: index + 1, total: paths.length })}
            onPress={() => setOpenIndex(index)}
            className="active:opacity-80"
          >
            <Photo path={path} className="aspect-[6/5] w-full rounded-xl" />
          </Pressable>
          {onRemove && (
            <Pressable
              role="button"
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(path)}
              className="absolute right-0 top-0 size-11 items-center justify-center active:opacity-70"
            >
              <View className="size-6 items-center justify-center rounded-full bg-scrim">
                <Icon icon={X} color="on-primary" size={14} strokeWidth={2.5} />
              </View>
            </Pressable>
          )}
        </View>
      ))}
      {trailingCell ? <View className="w-1/3 p-1">{trailingCell}</View> : null}
      {openIndex !== null && (
        <PhotoViewer paths={paths} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}
