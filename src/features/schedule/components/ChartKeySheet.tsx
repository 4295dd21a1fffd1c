import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomSheet, Text } from '../../../shared/ui';
import { BAR_STYLES, MARK_CLASSES } from './chartMarks';

const BAR_CLASSES = 'h-5 w-full rounded-md border';
const SAMPLES = [
  ['notStarted', `${BAR_CLASSES} ${BAR_STYLES.not_started.boxClass}`],
  ['inProgress', `${BAR_CLASSES} ${BAR_STYLES.in_progress.boxClass}`],
  ['overdue', `${BAR_CLASSES} ${BAR_STYLES.overdue.boxClass}`],
  ['complete', `${BAR_CLASSES} ${BAR_STYLES.complete.boxClass}`],
  ['actual', `w-full ${MARK_CLASSES.actual}`],
  ['dueFinish', MARK_CLASSES.dueFinish],
  ['late', `w-full ${MARK_CLASSES.late}`],
  ['today', MARK_CLASSES.today],
  ['dayOff', `h-full w-4 border-x border-border ${MARK_CLASSES.dayOff}`],
] as const;

export function ChartKeySheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation('schedule');
  return (
    <BottomSheet title={t('key.title')} onClose={onClose}>
      <Text variant="secondary">{t('key.explanation')}</Text>
      {SAMPLES.map(([name, className]) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="h-5 w-10 items-center justify-center">
            <View className={className} />
          </View>
          <Text variant="secondary" color="foreground" className="flex-1">
            {t(`key.${name}`)}
          </Text>
        </View>
      ))}
    </BottomSheet>
  );
}
