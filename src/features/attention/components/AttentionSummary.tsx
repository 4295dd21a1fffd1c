import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode, Suspense, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useOpenRoute } from '../../../shared/navigation';
import { useIsFirstSyncRunning } from '../../../shared/sync';
import { Button, Card, Icon, Section, Text } from '../../../shared/ui';
import type { AttentionGroup } from '../domain/attentionKinds';
import { useAttentionGroups } from '../hooks/useAttentionGroups';
import { AttentionTile } from './AttentionTile';

interface AttentionSummaryProps {
  isOwnOnly: boolean;
}

// The placeholder, the tiles and the empty state have the same height, so the jobs below never move.

function SummaryPlaceholder(): ReactNode {
  const { t } = useTranslation('attention');
  return (
    <Section title={t('title')} action={<View className="min-h-11" />}>
      <View aria-hidden className="min-h-[68px] rounded-2xl bg-muted" />
    </Section>
  );
}

function SummaryTiles({ isOwnOnly }: AttentionSummaryProps): ReactNode {
  const { t } = useTranslation('attention');
  const openRoute = useOpenRoute();
  const groups = useAttentionGroups(isOwnOnly);

  function openGroup({ kind, items }: AttentionGroup): void {
    const onlyItem = items.length === 1 ? items[0] : undefined;
    openRoute(onlyItem?.route ?? { name: 'NeedsAttention', params: { isOwnOnly, kind } });
  }

  if (groups.length === 0) {
    return (
      <Section title={t('title')} action={<View className="min-h-11" />}>
        <Card className="min-h-[68px] flex-row items-center gap-3">
          <Icon icon={CircleCheck} color="on-success" size={22} />
          <Text variant="label" className="flex-1">
            {t('allClearHint')}
          </Text>
        </Card>
      </Section>
    );
  }
  const openAll = (): void => openRoute({ name: 'NeedsAttention', params: { isOwnOnly } });
  return (
    <Section title={t('title')} action={<Button label={t('seeAll')} variant="link" onPress={openAll} />}>
      <View className="-mx-5">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="grow gap-2 px-5"
        >
          {groups.map(group => (
            <AttentionTile key={group.kind} group={group} onPress={() => openGroup(group)} />
          ))}
        </ScrollView>
      </View>
    </Section>
  );
}

/** Reads its records in a background render, so that the jobs are painted first. */
export const AttentionSummary = memo(function AttentionSummary(props: AttentionSummaryProps): ReactNode {
  const isPainted = useDeferredValue(true, false);
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const placeholder = <SummaryPlaceholder />;
  return (
    <Suspense fallback={placeholder}>
      {isPainted && !isFirstSyncRunning ? <SummaryTiles {...props} /> : placeholder}
    </Suspense>
  );
});
