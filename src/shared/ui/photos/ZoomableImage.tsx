import { type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampTransform, IDENTITY_TRANSFORM, scaleTransform, type Size } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;
// Android downsamples a longer side than this unless told not to, and refuses to draw a larger bitmap.
const ANDROID_DOWNSAMPLED_SIDE = 2048;
const ANDROID_MAX_PIXEL_COUNT = 25_000_000;

function getResizeMethod({ width, height }: Size): 'none' | 'scale' {
  const shouldUseFullSize = Math.max(width, height) > ANDROID_DOWNSAMPLED_SIDE;
  return shouldUseFullSize && width * height <= ANDROID_MAX_PIXEL_COUNT ? 'none' : 'scale';
}

export interface ZoomableImageProps {
  uri: string;
  viewport: Size;
  /** Enables panning. Otherwise a drag is left to the enclosing pager. */
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

export function ZoomableImage({ uri, viewport, isZoomed, onZoomChange }: ZoomableImageProps): ReactNode {
  const [imageSize, setImageSize] = useState(viewport);
  const transform = useSharedValue({ ...IDENTITY_TRANSFORM });

  useEffect(() => {
    Image.getSize(uri, (width, height) => setImageSize({ width, height }));
  }, [uri]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const scaled = scaleTransform(transform.value, scaleChange, { x: focalX, y: focalY }, viewport);
      transform.value = clampTransform(scaled, imageSize, viewport);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, transform.value.scale > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.value;
      transform.value = clampTransform({ scale, x: x + changeX, y: y + changeY }, imageSize, viewport);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      'worklet';
      const target = isZoomed
        ? IDENTITY_TRANSFORM
        : scaleTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, event, viewport);
      transform.value = withTiming({ ...clampTransform(target, imageSize, viewport) });
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.value;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            source={{ uri }}
            resizeMode="contain"
            resizeMethod={getResizeMethod(imageSize)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
