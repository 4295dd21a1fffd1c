import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card, Text, useTheme } from '../../../shared/ui';
import { type Bar, BarRows, sumCounts } from './BarChart';

const RING_SIZE = 56;
const RING_WIDTH = 8;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function Ring({ percent }: { percent: number }): ReactNode {
  const { colors } = useTheme();
  const circle = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH, fill: 'none' };
  return (
    <View aria-hidden className="-rotate-90">
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors.positive}
          strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

export function WinRateCard({ winRate, bars }: { winRate: number | null; bars: readonly Bar[] }): ReactNode {
  const { t } = useTranslation('overview');
  return (
    <Card isFlush className={winRate === null ? undefined : 'pb-2.5'}>
      <View accessible className="flex-row items-center gap-3 px-4 py-3.5">
        <View className="flex-1">
          <Text variant="secondary">{t('winRate.title')}</Text>
          {winRate !== null && (
            <Text variant="heading" isAmount>
              {t('winRate.percent', { percent: winRate })}
            </Text>
          )}
          <Text variant="secondary" color={winRate === null ? 'foreground' : undefined}>
            {t('winRate.caption', { count: sumCounts(bars) })}
          </Text>
        </View>
        <Ring percent={winRate ?? 0} />
      </View>
      {winRate !== null && <BarRows bars={bars} />}
    </Card>
  );
}
