import clsx from 'clsx';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { IconButton, Text } from '../../../shared/ui';
import { ZOOM_LEVELS } from '../domain/timeScale';
import type { Timeline } from '../hooks/useTimeline';
import { ChartKeySheet } from './ChartKeySheet';

const MAX_FONT_SCALE = 1.2;

function ZoomControl({ timeline: { zoomLevel, setZoomLevel } }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation('schedule');
  return (
    <View role="radiogroup" aria-label={t('zoom.label')} className="flex-1 flex-row rounded-xl bg-muted">
      {ZOOM_LEVELS.map(level => {
        const isSelected = level === zoomLevel;
        return (
          <Pressable
            key={level}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setZoomLevel(level)}
            className="h-11 min-w-11 grow p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'flex-1 items-center justify-center rounded-[9px] border',
                isSelected ? 'border-outline bg-card' : 'border-transparent',
              )}
            >
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'foreground' : 'muted-foreground'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t(`zoom.${level}`)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

function TodayButton({ timeline: { canPan, panToInitialDate } }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation('schedule');
  return (
    <Pressable
      role="button"
      disabled={!canPan}
      onPress={() => panToInitialDate()}
      className={clsx('h-11 justify-center pl-2.5 pr-1 active:opacity-60', !canPan && 'opacity-40')}
    >
      <Text variant="secondaryStrong" color="link" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('zoom.today')}
      </Text>
    </Pressable>
  );
}

export function TimelineToolbar({
  timeline,
  hasToday = true,
}: {
  timeline: Timeline;
  hasToday?: boolean;
}): ReactNode {
  const { t } = useTranslation('schedule');
  const keySheet = useDisclosure();
  return (
    <View className="-mr-2.5 flex-row items-center">
      <ZoomControl timeline={timeline} />
      {hasToday && <TodayButton timeline={timeline} />}
      <IconButton icon={Info} label={t('key.title')} onPress={keySheet.open} />
      {keySheet.isOpen && <ChartKeySheet onClose={keySheet.close} />}
    </View>
  );
}
