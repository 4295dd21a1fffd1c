import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { StageState } from '../../../shared/domain/jobs';
import { Icon } from '../../../shared/ui';

const MARKER_CLASSES: Record<StageState, string> = {
  not_started: 'border-2 border-outline bg-background',
  in_progress: 'border-[7px] border-primary bg-on-primary',
  complete: 'bg-positive',
};

interface TimelineItemProps extends PropsWithChildren {
  state: StageState;
  isLast: boolean;
}

/** A state marker beside `children`, with a line down to the next item. */
export function TimelineItem({ state, isLast, children }: TimelineItemProps): ReactNode {
  return (
    <View className="flex-row gap-3.5">
      <View aria-hidden className="items-center">
        <View className={clsx('size-6 items-center justify-center rounded-full', MARKER_CLASSES[state])}>
          {state === 'complete' && <Icon icon={Check} color="on-primary" size={14} strokeWidth={2.5} />}
        </View>
        {!isLast && (
          <View className={clsx('w-0.5 flex-1', state === 'complete' ? 'bg-positive' : 'bg-border')} />
        )}
      </View>
      <View className={clsx('flex-1', !isLast && 'pb-4')}>{children}</View>
    </View>
  );
}
