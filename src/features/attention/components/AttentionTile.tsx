import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text, TONES } from '../../../shared/ui';
import type { AttentionGroup } from '../domain/attentionKinds';
import { KIND_STYLES } from './kindStyles';

export function AttentionTile({ group, onPress }: { group: AttentionGroup; onPress(): void }): ReactNode {
  const { t } = useTranslation('attention');
  const count = group.items.length;
  const name = t(`kinds.${group.kind}`, { count });
  const { icon, tone } = KIND_STYLES[group.kind];
  const { fillClass, contentColor } = TONES[tone];
  return (
    <Pressable
      role="button"
      aria-label={t('tileLabel', { count, name })}
      onPress={onPress}
      className="min-h-[68px] min-w-24 grow justify-center gap-0.5 rounded-2xl border border-border bg-card px-3 py-2 active:bg-muted"
    >
      <View className="flex-row items-center gap-2">
        <View className={clsx('size-7 items-center justify-center rounded-lg', fillClass)}>
          <Icon icon={icon} color={contentColor} size={16} />
        </View>
        <Text variant="heading" isAmount>
          {count}
        </Text>
      </View>
      <Text variant="captionStrong">{name}</Text>
    </Pressable>
  );
}
