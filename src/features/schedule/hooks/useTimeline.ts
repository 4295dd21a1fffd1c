import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import {
  clamp,
  type DerivedValue,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { JobStage } from '../../../shared/domain/records';
import { toDayNumber } from '../../../shared/domain/workingDays';
import { useAppNavigation } from '../../../shared/navigation';
import {
  calculateDateRange,
  createTimeScale,
  type TimeScale,
  ZOOM_LEVELS,
  type ZoomLevel,
} from '../domain/timeScale';

export const PINCH_GESTURE_ID = 'timelinePinch';

// The focused day is left of centre, because the work to come matters more than the work done.
const FOCUS_POSITION = 1 / 3;
const PAN_SLOP = 10;
const MIN_PINCH_RATIO = 1.25;

/** What a chart's layers need. It keeps its identity while the chart pans. */
export interface Viewport {
  scale: TimeScale;
  /** The position on the scale of the viewport's left edge. */
  offset: DerivedValue<number>;
}

export interface Timeline {
  viewport: Viewport;
  zoomLevel: ZoomLevel;
  canPan: boolean;
  gesture: ReturnType<typeof useSimultaneousGestures>;
  setZoomLevel(zoomLevel: ZoomLevel): void;
  setViewportWidth(width: number): void;
  panToInitialDate(): void;
}

/** Pans and zooms over the dates of `stages`. Panning runs on the UI thread and renders nothing. */
export function useTimeline(
  stages: readonly JobStage[],
  initialDate: string,
  initialZoomLevel: ZoomLevel,
): Timeline {
  const [zoomLevel, setZoomLevel] = useState(initialZoomLevel);
  const [viewportWidth, setViewportWidth] = useState(useWindowDimensions().width);
  const { firstDate, lastDate } = useMemo(
    () => calculateDateRange(stages, initialDate),
    [stages, initialDate],
  );
  const scale = useMemo(
    () => createTimeScale({ firstDate, lastDate }, zoomLevel, viewportWidth),
    [firstDate, lastDate, zoomLevel, viewportWidth],
  );
  const { dayWidth } = scale;
  const canPan = scale.width > viewportWidth;

  // The state is a day, not an offset, so that zooming keeps that day in place.
  const focusDay = useSharedValue(toDayNumber(initialDate));
  const minDay = toDayNumber(firstDate) + (FOCUS_POSITION * viewportWidth) / dayWidth;
  const maxDay = minDay + (scale.width - viewportWidth) / dayWidth;
  const offset = useDerivedValue(() => (clamp(focusDay.value, minDay, maxDay) - minDay) * dayWidth);

  // From iOS 26, a drag to the right anywhere on the screen would go back instead of panning.
  const navigation = useAppNavigation();
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  function applyPinch(ratio: number): void {
    if (Math.max(ratio, 1 / ratio) >= MIN_PINCH_RATIO) {
      setZoomLevel(level => ZOOM_LEVELS[ZOOM_LEVELS.indexOf(level) + (ratio > 1 ? -1 : 1)] ?? level);
    }
  }

  const pan = usePanGesture({
    enabled: canPan,
    maxPointers: 1,
    activeOffsetX: [-PAN_SLOP, PAN_SLOP],
    failOffsetY: [-PAN_SLOP, PAN_SLOP],
    onUpdate: ({ changeX }) => {
      'worklet';
      focusDay.value = clamp(focusDay.value, minDay, maxDay) - changeX / dayWidth;
    },
    onDeactivate: ({ velocityX }) => {
      'worklet';
      focusDay.value = withDecay({ velocity: -velocityX / dayWidth, clamp: [minDay, maxDay] });
    },
  });
  const pinch = usePinchGesture({
    testID: PINCH_GESTURE_ID,
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(applyPinch, event.scale);
    },
  });

  return {
    viewport: useMemo(() => ({ scale, offset }), [scale, offset]),
    zoomLevel,
    canPan,
    gesture: useSimultaneousGestures(pan, pinch),
    setZoomLevel,
    setViewportWidth,
    panToInitialDate: () => focusDay.set(withTiming(toDayNumber(initialDate))),
  };
}
