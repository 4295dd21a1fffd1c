import clsx from 'clsx';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { formatRelativeTime, formatWeekdayDate } from '../../../shared/i18n/formatDates';
import { useCompany, useCurrentMember, useMemberName } from '../../../shared/sync';
import { Card, Icon, PendingPill, Text, type Tone, TONES } from '../../../shared/ui';
import type { HistoryEntry } from '../domain/requestHistory';
import { STATUS_APPEARANCES } from './statusAppearance';

function describeEntry(entry: HistoryEntry): { icon: LucideIcon; tone: Tone; text: string } {
  switch (entry.kind) {
    case 'raised':
      return { icon: Flag, tone: 'neutral', text: t('maintenance:history.raised') };
    case 'assigned':
      return {
        icon: UserRound,
        tone: 'neutral',
        text: t('maintenance:history.assigned', { name: entry.assigneeName }),
      };
    case 'statusChanged': {
      const date = entry.scheduledDate ? formatWeekdayDate(entry.scheduledDate) : '';
      return {
        ...STATUS_APPEARANCES[entry.status],
        text: t(`maintenance:history.status.${entry.status}`, { date }),
      };
    }
    case 'comment':
      return { icon: MessageSquare, tone: 'neutral', text: entry.text };
  }
}

export function HistoryRow({ entry, isLast }: { entry: HistoryEntry; isLast: boolean }): ReactNode {
  const company = useCompany();
  // A customer has the name of every staff member who acted, and of their current joint owner only.
  const actorName =
    useMemberName(entry.actorId) ?? (entry.actorId ? t('states.previousOwner') : company.name);
  const isOwnEntry = useCurrentMember().id === entry.actorId;
  const byline = joinDetails(isOwnEntry ? t('states.you') : actorName, formatRelativeTime(entry.occurredAt));
  const { icon, tone, text } = describeEntry(entry);
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className={clsx('size-7 items-center justify-center rounded-full', TONES[tone].fillClass)}>
          <Icon icon={icon} color={TONES[tone].contentColor} size={14} />
        </View>
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 pb-4">
        {entry.kind === 'comment' ? (
          <Card isFlush className="gap-1 px-3.5 py-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="secondaryStrong" className="shrink">
                {byline}
              </Text>
              <PendingPill recordId={entry.id} />
            </View>
            <Text selectable>{text}</Text>
          </Card>
        ) : (
          <View accessible className="pt-0.5">
            <Text variant="bodyStrong">{text}</Text>
            <Text variant="secondary">{byline}</Text>
          </View>
        )}
      </View>
    </View>
  );
}
