import clsx from 'clsx';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { PhotoSize } from '../../files/MemberFiles';
import { usePhotoUri } from '../../files/usePhotoUri';
import { Icon } from '../Icon';

interface PhotoProps {
  path: string;
  size?: PhotoSize;
  /** Must give the photo its dimensions. */
  className: string;
}

export function Photo({ path, size = 'thumbnail', className }: PhotoProps): ReactNode {
  const { data: uri, errorUpdateCount } = usePhotoUri(path, size);
  const hasFailed = errorUpdateCount > 0;
  return (
    <View
      aria-hidden
      aria-busy={!uri && !hasFailed}
      className={clsx('items-center justify-center overflow-hidden bg-muted', className)}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      ) : (
        hasFailed && <Icon icon={ImageOff} color="muted-foreground" />
      )}
    </View>
  );
}
