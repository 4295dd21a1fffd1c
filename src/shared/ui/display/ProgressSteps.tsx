import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const STEP_CLASSES = { complete: 'bg-primary', in_progress: 'bg-primary-soft', not_started: 'bg-border' };

/** Decorative: the text beside it states the progress. */
export function ProgressSteps({ steps }: { steps: readonly (keyof typeof STEP_CLASSES)[] }): ReactNode {
  return (
    <View aria-hidden className={clsx('flex-row', steps.length > 16 ? 'gap-px' : 'gap-1')}>
      {steps.map((step, index) => (
        <View key={index} className={clsx('h-2 flex-1 rounded-full', STEP_CLASSES[step])} />
      ))}
    </View>
  );
}
