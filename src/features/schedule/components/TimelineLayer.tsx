import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { calculateSpan, type DateRange, type Span } from '../domain/timeScale';
import type { Viewport } from '../hooks/useTimeline';

interface LayerProps extends PropsWithChildren {
  viewport: Viewport;
}

export const MIN_LABELLED_WIDTH = 44;

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, bottom: 0, left: 0 } });

/** Fills its parent, and pans with the chart. It is decorative: the rows state their dates in text. */
export function TimelineLayer({ viewport: { scale, offset }, children }: LayerProps): ReactNode {
  const panStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.value }] }));
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <Animated.View style={[styles.layer, { width: scale.width }, panStyle]}>{children}</Animated.View>
    </View>
  );
}

/** Covers the days of `range` in a `TimelineLayer`. */
export function TimelineBlock({
  viewport,
  range,
  className,
  children,
}: LayerProps & { range: DateRange; className: string }): ReactNode {
  const span = calculateSpan(viewport.scale, range);
  return span.width > 0 ? (
    <View className={`absolute ${className}`} style={span}>
      {children}
    </View>
  ) : null;
}

/** Centres `children` on the day `date` in a `TimelineLayer`. */
export function TimelineMarker({ viewport, date, children }: LayerProps & { date: string }): ReactNode {
  return (
    <TimelineBlock
      viewport={viewport}
      range={{ firstDate: date, lastDate: date }}
      className="inset-y-0 items-center"
    >
      {children}
    </TimelineBlock>
  );
}

/** Keeps a block's label in view while the start of the block is left of the viewport. */
export function StickyLabel({
  viewport: { offset },
  span: { left, width },
  children,
}: LayerProps & { span: Span }): ReactNode {
  const style = useAnimatedStyle(() => {
    const hiddenWidth = clamp(offset.value - left, 0, width);
    const hasRoom = hiddenWidth === 0 || width - hiddenWidth >= MIN_LABELLED_WIDTH;
    return { opacity: hasRoom ? 1 : 0, transform: [{ translateX: hiddenWidth }] };
  });
  return <Animated.View style={style}>{children}</Animated.View>;
}
