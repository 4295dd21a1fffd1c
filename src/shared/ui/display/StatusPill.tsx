import clsx from 'clsx';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsPending } from '../../sync';
import { Text } from '../Text';
import { type Tone, TONES } from '../theme/tones';

export function StatusPill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View className={clsx('max-w-40 rounded-full px-2.5 py-1', TONES[tone].fillClass)}>
      <Text
        variant="captionStrong"
        color={TONES[tone].contentColor}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}

/** Says "Waiting to send" while a change to the record is queued, and otherwise shows `children`. */
export function PendingPill({ recordId, children }: { recordId: string; children?: ReactNode }): ReactNode {
  return useIsPending(recordId) ? <StatusPill label={t('states.waitingToSend')} tone="warning" /> : children;
}
