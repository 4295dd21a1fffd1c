import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../../shared/domain/dates';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useToday } from '../../../shared/sync';
import { Card, IconTile, ListRow } from '../../../shared/ui';
import type { MaintenanceCover } from '../domain/maintenanceCover';

export function CoverCard({ cover }: { cover: MaintenanceCover }): ReactNode {
  const { t } = useTranslation('maintenance');
  const today = useToday();
  const date = formatFullDate(cover.endsOn);
  return (
    <Card isFlush>
      {cover.hasEnded ? (
        <ListRow
          title={t('cover.endedOn', { date })}
          subtitle={t('cover.endedHint')}
          maxLineCount={0}
          leading={<IconTile icon={ShieldOff} tone="neutral" />}
        />
      ) : (
        <ListRow
          title={t('cover.runsTo', { date })}
          subtitle={t('cover.daysLeft', { count: countDaysBetween(today, cover.endsOn) })}
          maxLineCount={0}
          leading={<IconTile icon={ShieldCheck} tone="success" />}
        />
      )}
    </Card>
  );
}
