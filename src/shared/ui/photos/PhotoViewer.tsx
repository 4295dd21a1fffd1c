import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoUri } from '../../files/usePhotoUri';
import { useServices } from '../../ports';
import { useWorkspace } from '../../sync';
import { IconButton } from '../buttons/IconButton';
import { useAction } from '../hooks/useAction';
import { Overlay } from '../overlays/Overlay';
import { Text } from '../Text';
import { ZoomableImage, type ZoomableImageProps } from './ZoomableImage';
import type { Size } from './zoomTransform';

interface PhotoViewerProps {
  paths: readonly string[];
  initialIndex: number;
  /** Drawn over the bottom of the photo at `index`, unless it is zoomed. */
  renderCaption?(index: number): ReactNode;
  onClose(): void;
}

function PhotoPage({ path, ...zoomProps }: { path: string } & Omit<ZoomableImageProps, 'uri'>): ReactNode {
  const { t } = useTranslation();
  const thumbnail = usePhotoUri(path, 'thumbnail');
  const fullPhoto = usePhotoUri(path, 'full');
  const uri = fullPhoto.data ?? thumbnail.data;
  if (uri) {
    return <ZoomableImage uri={uri} {...zoomProps} />;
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

export function PhotoViewer({ paths, initialIndex, renderCaption, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { shareFile } = useServices();
  const { files } = useWorkspace();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [pageLayout, setPageLayout] = useState<Size | null>(null);
  const position = { number: index + 1, total: paths.length };
  const currentPath = paths[index];

  const sharePhoto = useAction(async (path: string) => {
    const uri = await files.getPhotoUri(path, 'full');
    await shareFile({ uri, fileName: `photo-${position.number}.jpg`, mimeType: 'image/jpeg' });
  });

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
        <View className="flex-row items-center gap-3 px-5 py-3">
          <Text variant="bodyStrong" color="on-primary" className="flex-1">
            {t('photos.position', position)}
          </Text>
          {currentPath ? (
            <IconButton
              icon={Share}
              variant="inverse"
              label={t('photos.share')}
              isDisabled={sharePhoto.isRunning}
              onPress={() => sharePhoto.run(currentPath)}
            />
          ) : null}
          <IconButton icon={X} variant="inverse" label={t('actions.close')} onPress={onClose} />
        </View>
        <View className="flex-1" onLayout={event => setPageLayout(event.nativeEvent.layout)}>
          {pageLayout && (
            <FlatList
              horizontal
              pagingEnabled
              scrollEnabled={!isZoomed}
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
                  <PhotoPage
                    path={item}
                    viewport={pageLayout}
                    isZoomed={isZoomed}
                    onZoomChange={setIsZoomed}
                  />
                </View>
              )}
            />
          )}
          {renderCaption && !isZoomed && (
            <View className="pointer-events-none absolute inset-x-0 bottom-0 gap-1 px-5 py-4">
              <View className="absolute inset-0 bg-scrim opacity-70" />
              {renderCaption(index)}
            </View>
          )}
        </View>
      </View>
    </Overlay>
  );
}
