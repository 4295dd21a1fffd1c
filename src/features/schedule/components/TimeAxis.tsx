import dayjs from 'dayjs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../shared/sync';
import { Text } from '../../../shared/ui';
import { calculateSpan, getAxisUnits, listPeriods, type TimeScale } from '../domain/timeScale';
import type { Viewport } from '../hooks/useTimeline';
import { StickyLabel, TimelineBlock, TimelineLayer, TimelineMarker } from './TimelineLayer';

const MAX_FONT_SCALE = 1.15;
const MIN_WIDTHS = { weekday: 64, monthName: 30, monthInitial: 12 };

function formatMinorLabel(scale: TimeScale, date: string): string {
  if (getAxisUnits(scale).minor === 'week') {
    return dayjs(date).format(7 * scale.dayWidth >= MIN_WIDTHS.weekday ? 'ddd D' : 'D');
  }
  const monthWidth = 30 * scale.dayWidth;
  const name = dayjs(date).format('MMM');
  if (monthWidth >= MIN_WIDTHS.monthName) {
    return name;
  }
  return monthWidth >= MIN_WIDTHS.monthInitial ? name.charAt(0) : '';
}

/** Months above weeks, or years above months. */
export const TimeAxis = memo(function TimeAxis({ viewport }: { viewport: Viewport }): ReactNode {
  const today = useToday();
  const { scale } = viewport;
  const { major, minor } = getAxisUnits(scale);
  return (
    <View className="h-12 border-b border-border bg-card">
      <TimelineLayer viewport={viewport}>
        {listPeriods(scale, major).map(range => (
          <TimelineBlock
            key={range.firstDate}
            viewport={viewport}
            range={range}
            className="top-1.5 overflow-hidden border-l border-border"
          >
            <StickyLabel viewport={viewport} span={calculateSpan(scale, range)}>
              <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} className="w-32 pl-1.5">
                {dayjs(range.firstDate).format(major === 'month' ? 'MMM YYYY' : 'YYYY')}
              </Text>
            </StickyLabel>
          </TimelineBlock>
        ))}
        {listPeriods(scale, minor).map(range => (
          <TimelineBlock
            key={range.firstDate}
            viewport={viewport}
            range={range}
            className="bottom-1.5 overflow-hidden"
          >
            {range.firstDate >= scale.firstDate && (
              <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} className="w-16 pl-1">
                {formatMinorLabel(scale, range.firstDate)}
              </Text>
            )}
          </TimelineBlock>
        ))}
        <TimelineMarker viewport={viewport} date={today}>
          <View className="mt-auto h-1 w-2.5 rounded-t-full bg-foreground" />
        </TimelineMarker>
      </TimelineLayer>
    </View>
  );
});
