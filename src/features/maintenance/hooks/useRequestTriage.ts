import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import {
  buildPatch,
  useCurrentMember,
  useMemberName,
  useMutate,
  useRecords,
  useRejectedPayload,
} from '../../../shared/sync';
import { type SelectOption, useAction } from '../../../shared/ui';
import { assignRequest, setRequestStatus, updateRequest } from '../application/maintenanceMutations';
import { REQUEST_PRIORITIES, type RequestPriority } from '../domain/requestStatus';

type TriageSheet = 'status' | 'priority' | 'assignee';

interface RequestTriageViewModel {
  assigneeName: string;
  activeSheet: TriageSheet | null;
  priorityOptions: SelectOption<RequestPriority>[];
  assigneeOptions: SelectOption<string | null>[];
  openSheet(sheet: TriageSheet): void;
  closeSheet(): void;
  changePriority(priority: RequestPriority): void;
  changeAssignee(assigneeId: string | null): void;
}

export function useRequestTriage(
  request: MaintenanceRequest,
  rejectionId: string | undefined,
): RequestTriageViewModel {
  const { t } = useTranslation(['maintenance', 'common']);
  const mutate = useMutate();
  const currentMember = useCurrentMember();
  const assigneeName = useMemberName(request.assigneeId);
  const staff = useRecords('member').filter(member => member.active && member.role !== 'customer');
  const rejectedChange = useRejectedPayload(setRequestStatus, rejectionId);
  const [activeSheet, setActiveSheet] = useState<TriageSheet | null>(rejectedChange ? 'status' : null);

  const priorityChange = useAction(async (priority: RequestPriority) => {
    const patch = buildPatch(request, { priority });
    if (patch) {
      await mutate(updateRequest, { id: request.id, jobId: request.jobId, patch });
    }
  });

  const assigneeChange = useAction(async (assigneeId: string | null) => {
    if (assigneeId !== request.assigneeId) {
      await mutate(assignRequest, { id: request.id, assigneeId, expectedAssigneeId: request.assigneeId });
    }
  });

  return {
    assigneeName: assigneeName ?? t('unassigned'),
    activeSheet,
    priorityOptions: REQUEST_PRIORITIES.map(value => ({ value, label: t(`priority.${value}`) })),
    assigneeOptions: [
      ...sortBy(staff, member => (member.id === currentMember.id ? '' : member.name)).map(
        ({ id, name, role }) => ({
          value: id,
          label: name,
          description: joinDetails(
            id === currentMember.id && t('common:states.you'),
            t(`common:roles.${role}`),
          ),
        }),
      ),
      { value: null, label: t('unassigned') },
    ],
    openSheet: setActiveSheet,
    closeSheet: () => setActiveSheet(null),
    changePriority: priorityChange.run,
    changeAssignee: assigneeChange.run,
  };
}
