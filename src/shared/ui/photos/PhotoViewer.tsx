import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  Image,
  type LayoutRectangle,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoUri } from '../../files/usePhotoUri';
import { IconButton } from '../buttons/IconButton';
import { Overlay } from '../overlays/Overlay';
import { Text } from '../Text';

interface PhotoViewerProps {
  paths: readonly string[];
  initialIndex: number;
  onClose(): void;
}

function PhotoPage({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  const thumbnail = usePhotoUri(path, 'thumbnail');
  const fullPhoto = usePhotoUri(path, 'full');
  const uri = fullPhoto.data ?? thumbnail.data;
  if (uri) {
    return <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />;
  }
  if (fullPhoto.isError) {
    return (
      <Text color="on-primary" className="p-8 text-center">
        {t('photos.unavailable')}
      </Text>
    );
  }
  return <ActivityIndicator aria-label={t('states.loading')} />;
}

export function PhotoViewer({ paths, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [pageLayout, setPageLayout] = useState<LayoutRectangle | null>(null);
  const position = { number: index + 1, total: paths.length };
  return (
    <Overlay onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        role="dialog"
        aria-modal
        aria-label={t('photos.label', position)}
        className="flex-1 bg-scrim"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center justify-between px-5 py-3">
          <Text variant="bodyStrong" color="on-primary">
            {t('photos.position', position)}
          </Text>
          <IconButton icon={X} variant="inverse" label={t('actions.close')} onPress={onClose} />
        </View>
        <View className="flex-1" onLayout={event => setPageLayout(event.nativeEvent.layout)}>
          {pageLayout && (
            <FlatList
              horizontal
              pagingEnabled
              showsHorizontalScrollIndicator={false}
              data={paths}
              keyExtractor={path => path}
              initialScrollIndex={initialIndex}
              initialNumToRender={1}
              windowSize={3}
              getItemLayout={(_, pageIndex) => ({
                index: pageIndex,
                length: pageLayout.width,
                offset: pageLayout.width * pageIndex,
              })}
              onScroll={event => setIndex(Math.round(event.nativeEvent.contentOffset.x / pageLayout.width))}
              renderItem={({ item }) => (
                <View
                  className="justify-center"
                  style={{ width: pageLayout.width, height: pageLayout.height }}
                >
                  <PhotoPage path={item} />
                </View>
              )}
            />
          )}
        </View>
      </View>
    </Overlay>
  );
}
