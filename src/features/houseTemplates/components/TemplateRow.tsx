import type { ReactNode } from 'react';
import { View } from 'react-native';
import { House, ListRow, PendingPill, useIsCompactWindow } from '../../../shared/ui';
import { useIsPending } from '../../../shared/sync';
import type { TemplateSummary } from '../hooks/useTemplateSummaries';

export function TemplateRow({
  template,
  onPress,
}: {
  template: TemplateSummary;
  onPress(): void;
}): ReactNode {
  const isCompact = useIsCompactWindow();
  const isPending = useIsPending(template.id);
  const thumbnail = (
    <View aria-hidden className="w-[72px] overflow-hidden rounded-lg">
      <House phase="complete" colors={template.thumbnailColors} aspectRatio={1.4} />
    </View>
  );
  return (
    <ListRow
      title={template.name}
      subtitle={template.description}
      leading={!isCompact && !isPending && thumbnail}
      summary={isPending ? <PendingPill recordId={template.id} /> : undefined}
      onPress={onPress}
    />
  );
}
