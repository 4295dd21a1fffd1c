import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useOpenRoute } from '../../../shared/navigation';
import { Icon, Text, TONES } from '../../../shared/ui';
import type { SetupStep } from '../domain/setupSteps';

interface SetupStepRowProps {
  step: SetupStep;
  number: number;
  isNext: boolean;
}

export function SetupStepRow({ step: { key, isDone, route }, number, isNext }: SetupStepRowProps): ReactNode {
  const { t } = useTranslation('setupChecklist');
  const openRoute = useOpenRoute();
  const title = t(`steps.${key}.title`);
  const hint = t(`steps.${key}.hint`);
  const pendingClass = isNext ? 'bg-primary' : 'bg-muted';
  return (
    <Pressable
      role="button"
      aria-label={t(isDone ? 'doneStep' : 'pendingStep', { title })}
      accessibilityHint={hint}
      onPress={() => openRoute(route)}
      className="min-h-12 flex-row items-center gap-3 border-t border-border px-4 py-2.5 active:bg-muted"
    >
      <View
        className={clsx(
          'min-h-7 min-w-7 items-center justify-center rounded-full',
          isDone ? TONES.success.fillClass : pendingClass,
        )}
      >
        {isDone ? (
          <Icon icon={Check} color={TONES.success.contentColor} size={16} strokeWidth={2.5} />
        ) : (
          <Text
            variant="captionStrong"
            color={isNext ? 'on-primary' : 'foreground'}
            maxFontSizeMultiplier={1.4}
          >
            {number}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text variant={isNext ? 'bodyStrong' : 'body'} color={isDone ? 'muted-foreground' : 'foreground'}>
          {title}
        </Text>
        {isNext && <Text variant="secondary">{hint}</Text>}
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" />
    </Pressable>
  );
}
