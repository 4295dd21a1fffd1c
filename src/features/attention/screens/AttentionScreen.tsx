import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import { type ScreenProps, useOpenRoute } from '../../../shared/navigation';
import { DetailHeader, EmptyState, ListRow, ListScreen, StatusPill } from '../../../shared/ui';
import { KIND_STYLES } from '../components/kindStyles';
import { useAttentionGroups } from '../hooks/useAttentionGroups';

export function AttentionScreen({ route: { params } }: ScreenProps<'NeedsAttention'>): ReactNode {
  const { t } = useTranslation('attention');
  const openRoute = useOpenRoute();
  const sections = useAttentionGroups(params.isOwnOnly)
    .filter(({ kind }) => !params.kind || kind === params.kind)
    .map(({ kind, items }) => ({
      key: kind,
      title: t('sectionTitle', { name: t(`kinds.${kind}_other`), count: items.length }),
      data: items.map(item => ({ ...item, tone: KIND_STYLES[kind].tone })),
    }));
  return (
    <ListScreen
      header={<DetailHeader title={t('title')} subtitle={t(params.isOwnOnly ? 'ownJobs' : 'allJobs')} />}
      sections={sections}
      renderItem={({ job, formatText, tone, route }) => {
        const { description, status } = formatText();
        return (
          <ListRow
            title={splitAddress(job.address).street}
            subtitle={description}
            summary={<StatusPill label={status} tone={tone} />}
            onPress={() => openRoute(route)}
          />
        );
      }}
      emptyState={<EmptyState icon={CircleCheck} title={t('allClear')} message={t('allClearMessage')} />}
    />
  );
}
