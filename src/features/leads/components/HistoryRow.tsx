import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { formatRelativeTime } from '../../../shared/i18n/formatDates';
import { useMemberName } from '../../../shared/sync';
import { IconTile, Text, type Tone } from '../../../shared/ui';

interface HistoryRowProps {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  actorId: string;
  occurredAt: string;
  note?: string;
}

export function HistoryRow({ title, icon, tone, actorId, occurredAt, note }: HistoryRowProps): ReactNode {
  const actorName = useMemberName(actorId);
  return (
    <View className="flex-row gap-3 px-4 py-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary">{joinDetails(formatRelativeTime(occurredAt), actorName)}</Text>
        {note ? (
          <Text selectable className="pt-1">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
