import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatWeekdayDate } from '../../../shared/i18n/formatDates';
import { Icon, ListGroup, OptionSheet, Text } from '../../../shared/ui';
import { getVisitDate, isUnassigned, isUrgent } from '../domain/requestStatus';
import { useRequestTriage } from '../hooks/useRequestTriage';
import { StatusSheet } from './StatusSheet';

interface TriageRowProps {
  label: string;
  value: string;
  isFlagged?: boolean;
  onPress(): void;
}

function TriageRow({ label, value, isFlagged, onPress }: TriageRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      className="min-h-[50px] flex-row items-center gap-2 py-3 pl-4 pr-3 active:bg-muted"
    >
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text color="muted-foreground">{label}</Text>
        <Text variant="bodyStrong" color={isFlagged ? 'error' : 'foreground'} className="shrink">
          {value}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" />
    </Pressable>
  );
}

interface RequestTriageProps {
  request: MaintenanceRequest;
  rejectionId: string | undefined;
}

/** The status, priority and assignee, for staff to change. */
export function RequestTriage({ request, rejectionId }: RequestTriageProps): ReactNode {
  const { t } = useTranslation('maintenance');
  const {
    assigneeName,
    activeSheet,
    priorityOptions,
    assigneeOptions,
    openSheet,
    closeSheet,
    changePriority,
    changeAssignee,
  } = useRequestTriage(request, rejectionId);
  const visitDate = getVisitDate(request);
  return (
    <>
      <ListGroup>
        <TriageRow
          label={t('fields.status')}
          value={joinDetails(t(`status.${request.status}`), visitDate && formatWeekdayDate(visitDate))}
          onPress={() => openSheet('status')}
        />
        <TriageRow
          label={t('fields.priority')}
          value={t(`priority.${request.priority}`)}
          isFlagged={isUrgent(request)}
          onPress={() => openSheet('priority')}
        />
        <TriageRow
          label={t('fields.assignee')}
          value={assigneeName}
          isFlagged={isUnassigned(request)}
          onPress={() => openSheet('assignee')}
        />
      </ListGroup>
      {activeSheet === 'status' && (
        <StatusSheet request={request} rejectionId={rejectionId} onClose={closeSheet} />
      )}
      {activeSheet === 'priority' && (
        <OptionSheet
          title={t('fields.priority')}
          options={priorityOptions}
          value={request.priority}
          onSelect={changePriority}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'assignee' && (
        <OptionSheet
          title={t('detail.assignTo')}
          options={assigneeOptions}
          value={request.assigneeId}
          onSelect={changeAssignee}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
