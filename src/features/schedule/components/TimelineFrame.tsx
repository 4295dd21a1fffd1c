import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useWorkingDays } from '../../../shared/sync';
import { calculateSpan, getAxisUnits, listNonWorkingPeriods, listPeriods } from '../domain/timeScale';
import type { Timeline, Viewport } from '../hooks/useTimeline';
import { MARK_CLASSES } from './chartMarks';
import { TimeAxis } from './TimeAxis';
import { TimelineBlock, TimelineLayer } from './TimelineLayer';

// Zoomed out, weekends would be noise, and only the long breaks are shaded.
const MIN_SHADED_WIDTH = 13;

const TimelineGrid = memo(function TimelineGrid({ viewport }: { viewport: Viewport }): ReactNode {
  const { scale } = viewport;
  const shadedPeriods = listNonWorkingPeriods(scale, useWorkingDays()).filter(
    range => calculateSpan(scale, range).width >= MIN_SHADED_WIDTH,
  );
  return (
    <TimelineLayer viewport={viewport}>
      {shadedPeriods.map(range => (
        <TimelineBlock
          key={range.firstDate}
          viewport={viewport}
          range={range}
          className={`inset-y-0 ${MARK_CLASSES.dayOff}`}
        />
      ))}
      {listPeriods(scale, getAxisUnits(scale).minor).map(range => (
        <TimelineBlock
          key={range.firstDate}
          viewport={viewport}
          range={range}
          className="inset-y-0 border-l border-border"
        />
      ))}
    </TimelineLayer>
  );
});

/** An axis and a grid around rows of `StageBars`. Dragging pans it, and pinching zooms it. */
export function TimelineFrame({ timeline, children }: PropsWithChildren<{ timeline: Timeline }>): ReactNode {
  return (
    <GestureDetector gesture={timeline.gesture} touchAction="pan-y">
      <View
        collapsable={false}
        className="shrink grow bg-card"
        // A covered screen can be laid out with no width.
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && timeline.setViewportWidth(layout.width)
        }
      >
        <TimelineGrid viewport={timeline.viewport} />
        <TimeAxis viewport={timeline.viewport} />
        {children}
      </View>
    </GestureDetector>
  );
}
