import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildRequest } from '../../../shared/api';
import { type AppForm, useAppForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { useMemberName, useRecords, useWorkspace } from '../../../shared/sync';
import { type SelectOption, useToast } from '../../../shared/ui';
import { listEligibleAssignees, WORK_KINDS, type WorkKind } from '../domain/reassignment';
import { useWorkCounts } from './useWorkCounts';

interface ReassignWorkViewModel {
  /** The id of the colleague who takes each kind of work, or null to leave it. */
  form: AppForm<Record<WorkKind, string | null>>;
  name: string;
  groups: { kind: WorkKind; count: number; options: SelectOption<string | null>[] }[];
  close(): void;
}

export function useReassignWorkScreen(memberId: string): ReassignWorkViewModel {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const members = useRecords('member');
  const counts = useWorkCounts(memberId);
  const name = useMemberName(memberId) ?? '';
  const ownId = workspace.membership.memberId;

  const form = useAppForm({
    schema: z.record(z.enum(WORK_KINDS), z.string().nullable()),
    // Only an admin opens this screen, and an admin is eligible for every kind.
    defaultValues: { leads: ownId, jobs: ownId, requests: ownId },
    async onSubmit(assigneeIds) {
      if (WORK_KINDS.some(kind => counts[kind] > 0 && assigneeIds[kind])) {
        const body = {
          leadAssigneeId: assigneeIds.leads,
          jobSupervisorId: assigneeIds.jobs,
          requestAssigneeId: assigneeIds.requests,
        };
        const path = { member_id: memberId };
        await workspace.sendOnline(buildRequest('post', '/members/{member_id}/reassign', { path, body }));
        showToast(t('reassign.done'));
      }
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  function listOptions(kind: WorkKind): SelectOption<string | null>[] {
    const colleagueOptions = listEligibleAssignees(members, kind).map(colleague => ({
      value: colleague.id,
      label: colleague.id === ownId ? t('member.ownName', { name: colleague.name }) : colleague.name,
      description: t(`common:roles.${colleague.role}`),
    }));
    return [...colleagueOptions, { value: null, label: t('reassign.leave') }];
  }

  return {
    form,
    name,
    groups: WORK_KINDS.filter(kind => counts[kind] > 0).map(kind => ({
      kind,
      count: counts[kind],
      options: listOptions(kind),
    })),
    close: navigation.goBack,
  };
}
