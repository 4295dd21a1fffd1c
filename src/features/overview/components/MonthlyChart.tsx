import clsx from 'clsx';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isZero } from '../../../shared/domain/money';
import { useMoneyFormatter } from '../../../shared/sync';
import { Card, FigureRow, Text } from '../../../shared/ui';
import type { MonthlyValue } from '../domain/sales';

const SERIES = [
  { name: 'quoted', fillClass: 'bg-link' },
  { name: 'won', fillClass: 'bg-positive' },
] as const;

function formatMonth(month: string, format: string): string {
  return dayjs(`${month}-01`).format(format);
}

/** Paired columns for `values`, which are oldest first. Pressing a month shows its exact amounts. */
export function MonthlyChart({ values }: { values: readonly MonthlyValue[] }): ReactNode {
  const { t } = useTranslation('overview');
  const formatMoney = useMoneyFormatter();
  const [selectedIndex, setSelectedIndex] = useState(values.length - 1);
  const selectedValue = values[selectedIndex];
  // Floats only scale the columns.
  const maxAmount = Math.max(1, ...values.flatMap(({ quoted, won }) => [Number(quoted), Number(won)]));
  return (
    <Card isFlush>
      <View role="radiogroup" aria-label={t('trend.title')} className="flex-row p-1.5">
        {values.map((value, index) => (
          <Pressable
            key={value.month}
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={t('trend.monthLabel', {
              month: formatMonth(value.month, 'MMMM YYYY'),
              quoted: formatMoney(value.quoted),
              won: formatMoney(value.won),
            })}
            onPress={() => setSelectedIndex(index)}
            className={clsx(
              'flex-1 gap-1.5 rounded-xl pb-2 pt-3 active:opacity-70',
              index === selectedIndex && 'bg-muted',
            )}
          >
            <View className="h-32 flex-row items-end justify-center gap-1 border-b border-border">
              {SERIES.map(({ name, fillClass }) => (
                <View
                  key={name}
                  className={clsx('w-3.5 rounded-t', fillClass, !isZero(value[name]) && 'min-h-0.5')}
                  style={{ height: `${(100 * Number(value[name])) / maxAmount}%` }}
                />
              ))}
            </View>
            <Text
              variant={index === selectedIndex ? 'captionStrong' : 'caption'}
              maxFontSizeMultiplier={1.4}
              className="text-center"
            >
              {formatMonth(value.month, 'MMM')}
            </Text>
          </Pressable>
        ))}
      </View>
      {selectedValue && (
        <View className="gap-0.5 px-4 pb-3 pt-2">
          <Text variant="secondaryStrong">{formatMonth(selectedValue.month, 'MMMM YYYY')}</Text>
          {SERIES.map(({ name, fillClass }) => (
            <FigureRow
              key={name}
              label={t(`trend.${name}`)}
              value={formatMoney(selectedValue[name])}
              fillClass={fillClass}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
