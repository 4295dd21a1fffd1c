import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { addDays } from '../../../shared/domain/dates';
import { Text } from '../../../shared/ui';
import { calculateSpan, type TimeScale } from '../domain/timeScale';

export function MonthAxis({ scale }: { scale: TimeScale }): ReactNode {
  return (
    <View aria-hidden className="flex-row">
      {scale.tickDates.map((date, index) => {
        const lastDate = addDays(scale.tickDates[index + 1] ?? scale.endDate, -1);
        const { width } = calculateSpan(scale, date, lastDate);
        return (
          <View key={date} className="border-l border-border pl-1" style={{ width: `${width}%` }}>
            <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {dayjs(date).format('MMM')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
