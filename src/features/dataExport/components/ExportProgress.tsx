import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';

export function ExportProgress({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation('dataExport');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress.label')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2.5"
    >
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <View className="flex-row gap-3">
        <Text variant="secondary" color="foreground" className="flex-1">
          {t(percent > 0 ? 'progress.packing' : 'progress.waiting')}
        </Text>
        <Text variant="secondaryStrong" isAmount>
          {t('progress.percent', { percent })}
        </Text>
      </View>
    </View>
  );
}
