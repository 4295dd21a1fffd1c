import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StageTemplate } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useIsPending } from '../../../shared/sync';
import { Card, Icon, IconTile, ListRow, type MenuAction, PendingPill, Text } from '../../../shared/ui';
import { useTemplateActions } from '../hooks/useTemplateActions';

const BULLET = '•';

export interface TemplateMenu {
  title: string;
  actions: MenuAction[];
}

interface TemplateCardProps {
  template: StageTemplate;
  /** From 1, among the stages that are not archived. */
  position: number;
  canEdit: boolean;
  /** The screen shows the menu, since the list may unmount a card whose menu is open. */
  onOpenMenu(menu: TemplateMenu): void;
}

function PositionTile({ position }: { position: number }): ReactNode {
  return (
    <View className="size-11 items-center justify-center rounded-xl bg-info">
      <Text variant="cardTitle" color="on-info" maxFontSizeMultiplier={1.2}>
        {position}
      </Text>
    </View>
  );
}

export function TemplateCard({ template, position, canEdit, onOpenMenu }: TemplateCardProps): ReactNode {
  const { t } = useTranslation(['stageTemplates', 'common']);
  const actions = useTemplateActions(template);
  const { id, name, checklist, archived } = template;
  const isPending = useIsPending(id);
  return (
    <Card isFlush onPress={canEdit ? () => onOpenMenu({ title: name, actions }) : undefined}>
      <ListRow
        title={name}
        subtitle={joinDetails(
          t('common:dates.workingDays', { count: template.durationDays }),
          t('list.itemCount', { count: checklist.length }),
        )}
        leading={archived ? <IconTile icon={Archive} tone="neutral" /> : <PositionTile position={position} />}
        summary={isPending && <PendingPill recordId={id} />}
        trailing={canEdit && !isPending && <Icon icon={Ellipsis} color="muted-foreground" />}
      />
      {!archived && checklist.length > 0 && (
        <View className="gap-1.5 border-t border-border px-4 py-3">
          {checklist.map((text, index) => (
            <View key={index} className="flex-row gap-2.5">
              <Text aria-hidden variant="secondary">
                {BULLET}
              </Text>
              <Text variant="secondary" color="foreground" className="flex-1">
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
