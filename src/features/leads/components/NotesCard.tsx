import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../../shared/ui';

const MAX_COLLAPSED_LENGTH = 160;

/** Long notes start collapsed, so that the quotes and history below stay in reach. */
export function NotesCard({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation('leads');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && notes.length > MAX_COLLAPSED_LENGTH;
  return (
    <Card className="gap-0.5">
      <Text variant="caption">{t('fields.notes')}</Text>
      <Text selectable numberOfLines={isCollapsed ? 3 : undefined}>
        {notes}
      </Text>
      {isCollapsed && (
        <Button
          label={t('detail.showAllNotes')}
          variant="link"
          className="-mb-3 self-start"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
