import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { getFirstName, joinDetails, splitAddress } from '../../../shared/domain/text';
import { formatShortDate, formatWeekdayDate } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { useMemberName, usePermission, useRecord } from '../../../shared/sync';
import { IconTile, Photo, StatusPill, Text, useTheme } from '../../../shared/ui';
import { getVisitDate, isUnassigned, isUrgent } from '../domain/requestStatus';
import { RequestStatusPill } from './RequestStatusPill';

interface RequestRowProps {
  request: MaintenanceRequest;
  shouldShowAddress?: boolean;
}

export const RequestRow = memo(function RequestRow({
  request,
  shouldShowAddress,
}: RequestRowProps): ReactNode {
  const { t } = useTranslation('maintenance');
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const isStaff = usePermission('actAsStaff');
  const job = useRecord('job', shouldShowAddress ? request.jobId : null);
  const assigneeName = useMemberName(request.assigneeId);
  const [photoPath] = request.photoPaths;
  const location = joinDetails(job && splitAddress(job.address).street, request.area);
  const visitDate = getVisitDate(request);
  const details = joinDetails(
    assigneeName && getFirstName(assigneeName),
    isStaff && isUnassigned(request) && t('unassigned'),
    visitDate ? t('list.visit', { date: formatWeekdayDate(visitDate) }) : formatShortDate(request.createdAt),
  );
  const thumbnail = photoPath ? (
    <Photo path={photoPath} className="size-11 rounded-xl" />
  ) : (
    <IconTile icon={Wrench} tone={isUrgent(request) ? 'danger' : 'neutral'} />
  );
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      className="flex-row gap-3 px-4 py-3 active:bg-muted"
    >
      {!isLargeText && thumbnail}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={3}>
          {request.title}
        </Text>
        {location ? <Text variant="secondary">{location}</Text> : null}
        <View className="flex-row flex-wrap items-center gap-1.5 pt-2">
          <RequestStatusPill request={request} />
          {isUrgent(request) && <StatusPill label={t('priority.urgent')} tone="danger" />}

          <Text variant="caption" className="shrink pl-0.5">
            {details}
          </Text>
        </View>
      </View>
    </Pressable>
  );
});
