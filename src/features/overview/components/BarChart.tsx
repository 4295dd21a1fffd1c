import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, Text } from '../../../shared/ui';

export interface Bar {
  key: string;
  label: string;
  count: number;
  fillClass?: string;
  onPress(): void;
}

export function sumCounts(bars: readonly Bar[]): number {
  return bars.reduce((sum, bar) => sum + bar.count, 0);
}

/** Each bar's length is its share of the total. A bar with a count opens the records that it counts. */
export function BarRows({ bars }: { bars: readonly Bar[] }): ReactNode {
  const { t } = useTranslation('overview');
  const total = sumCounts(bars);
  return bars.map(({ key, label, count, fillClass = 'bg-link', onPress }) => {
    const share = total > 0 ? (100 * count) / total : 0;
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={t('barLabel', { label, value: count, total })}
        disabled={count === 0}
        onPress={() => onPress()}
        className="min-h-11 gap-1.5 px-4 py-2 active:bg-muted"
      >
        <View className="flex-row items-center gap-2">
          <Text variant="label" className="flex-1">
            {label}
          </Text>
          <Text variant="secondaryStrong" isAmount>
            {t('number', { value: count })}
          </Text>
          <View className="w-4">
            {count > 0 && <Icon icon={ChevronRight} color="muted-foreground" size={16} />}
          </View>
        </View>
        <View className="h-2 overflow-hidden rounded-full bg-muted">
          {count > 0 && (
            <View className={clsx('h-2 min-w-2 rounded-full', fillClass)} style={{ width: `${share}%` }} />
          )}
        </View>
      </Pressable>
    );
  });
}

export function BarChart({ bars, caption }: { bars: readonly Bar[]; caption: string }): ReactNode {
  return (
    <Card isFlush className="pb-2.5">
      <Text variant="secondary" className="px-4 pb-1.5 pt-3.5">
        {caption}
      </Text>
      <BarRows bars={bars} />
    </Card>
  );
}
