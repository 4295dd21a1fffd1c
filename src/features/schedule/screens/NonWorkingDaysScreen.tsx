import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../../shared/domain/dates';
import { formatDateRange, formatWeekdayDate } from '../../../shared/i18n/formatDates';
import { sortBy } from '../../../shared/lib/collections';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission, useRecords, useToday } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  PendingPill,
  Screen,
  Section,
  Text,
} from '../../../shared/ui';

function ShutdownList({ canEdit }: { canEdit: boolean }): ReactNode {
  const { t } = useTranslation('schedule');
  const { navigate } = useAppNavigation();
  const today = useToday();
  const shutdowns = sortBy(useRecords('shutdown'), shutdown => shutdown.startDate, 'descending');
  return (
    <Section title={t('calendar.shutdowns')}>
      <ListGroup>
        {shutdowns.length === 0 && (
          <ListRow
            title={t('calendar.noShutdownsTitle')}
            subtitle={t('calendar.noShutdownsMessage')}
            maxLineCount={0}
          />
        )}
        {shutdowns.map(({ id, name, startDate, endDate }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatDateRange(startDate, endDate)}
            leading={<IconTile icon={CalendarOff} tone={endDate < today ? 'neutral' : 'info'} />}
            trailing={
              <PendingPill recordId={id}>
                {canEdit && <Icon icon={ChevronRight} color="muted-foreground" />}
              </PendingPill>
            }
            onPress={canEdit ? () => navigate('ShutdownForm', { shutdownId: id }) : undefined}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** The public holidays of the next 12 months. */
function HolidayList(): ReactNode {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const [calendar] = useRecords('holidayCalendar');
  const endDate = addDays(today, 365);
  const holidays = calendar?.holidays.filter(({ date }) => date >= today && date < endDate) ?? [];
  const region = calendar?.subdivision;
  return (
    <Section title={region ? t('calendar.regionalHolidays', { region }) : t('calendar.holidays')}>
      {!region && (
        <Notice
          tone="info"
          message={t(holidays.length > 0 ? 'calendar.nationalOnly' : 'calendar.noHolidays')}
        />
      )}
      {holidays.length > 0 && (
        <ListGroup>
          {holidays.map(({ date, name }) => (
            <ListRow key={date} title={name} subtitle={formatWeekdayDate(date)} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

export function NonWorkingDaysScreen(): ReactNode {
  const { t } = useTranslation('schedule');
  const { navigate } = useAppNavigation();
  const canEdit = usePermission('manageCompany');
  return (
    <Screen
      header={<DetailHeader title={t('calendar.title')} />}
      footer={
        canEdit && (
          <Button label={t('calendar.add')} icon={Plus} onPress={() => navigate('ShutdownForm', {})} />
        )
      }
      isRefreshable
    >
      <Text variant="secondary">{t('calendar.explanation')}</Text>
      <ShutdownList canEdit={canEdit} />
      <HolidayList />
    </Screen>
  );
}
