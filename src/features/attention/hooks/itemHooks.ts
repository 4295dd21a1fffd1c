// Each hook returns the items of `jobsById`, in time linear in the records that it reads.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../../shared/domain/dates';
import { calculateJobTiming } from '../../../shared/domain/jobTiming';
import type { Job, MaintenanceRequest } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { groupByJob } from '../../../shared/lib/collections';
import {
  useCurrentMember,
  useMoneyFormatter,
  useRecords,
  useRecordsBy,
  useToday,
  useWorkingDays,
} from '../../../shared/sync';
import { type ClaimView, describeClaimState, useReceivables } from '../../claims';
import { useOverdueSelections } from '../../colours';
import { isUnassigned, isUrgent } from '../../maintenance';
import type { AttentionItem } from '../domain/attentionKinds';

type JobsById = ReadonlyMap<string, Job>;

/** One item for each job: the stage that holds it up. */
export function useLateStageItems(jobsById: JobsById): AttentionItem[] {
  const { t } = useTranslation('attention');
  const stages = useRecords('jobStage');
  const workingDays = useWorkingDays();
  const today = useToday();
  return useMemo(() => {
    const stagesByJob = groupByJob(stages);
    return [...jobsById.values()].flatMap<AttentionItem>(job => {
      const timing = calculateJobTiming(job, stagesByJob.get(job.id) ?? [], today, workingDays);
      const stage = timing.overdueStage;
      const dueDate = stage?.plannedEnd;
      if (!dueDate) {
        return [];
      }
      return {
        id: stage.id,
        job,
        formatText: () => ({
          description: t('items.stageDue', { name: stage.name, date: formatShortDate(dueDate) }),
          status: t('items.daysLate', { count: timing.overdueDayCount }),
        }),
        waitingSince: dueDate,
        route: { name: 'StageDetail', params: { stageId: stage.id } },
      };
    });
  }, [jobsById, stages, workingDays, today, t]);
}

export function useColourItems(jobsById: JobsById): AttentionItem[] {
  const { t } = useTranslation('attention');
  const today = useToday();
  return useOverdueSelections(jobsById).map(({ job, dueDate }) => ({
    id: job.id,
    job,
    formatText: () => ({
      description: t('items.coloursDue', { date: formatShortDate(dueDate) }),
      status: t('items.daysOverdue', { count: countDaysBetween(dueDate, today) }),
    }),
    waitingSince: dueDate,
    route: { name: 'JobSelections', params: { jobId: job.id } },
  }));
}

/** Those that wait for the customer's answer, and the drafts that the server created for staff to send. */
export function useVariationItems(jobsById: JobsById): AttentionItem[] {
  const { t } = useTranslation('attention');
  const sentVariations = useRecordsBy('variation', 'status', 'sent');
  const generatedDrafts = useRecordsBy('variation', 'status', 'draft').filter(
    ({ source }) => source !== 'manual',
  );
  return [...sentVariations, ...generatedDrafts].flatMap<AttentionItem>(variation => {
    const { id, jobId, number, reason, status, sentAt, createdAt } = variation;
    const job = jobsById.get(jobId);
    if (!job) {
      return [];
    }
    const waitingSince = sentAt ?? createdAt;
    return {
      id,
      job,
      formatText: () => ({
        description: joinDetails(t('items.variation', { number }), reason),
        status:
          status === 'sent'
            ? t('items.variationSent', { date: formatShortDate(waitingSince) })
            : t('items.variationUnsent'),
      }),
      waitingSince,
      route: { name: 'Variation', params: { variationId: id } },
    };
  });
}

export function useClaimItems(
  jobsById: JobsById,
  isEnabled: boolean,
): { draftClaims: AttentionItem[]; overdueClaims: AttentionItem[] } {
  const formatMoney = useMoneyFormatter();
  const { drafts, ageGroups } = useReceivables(isEnabled);

  function buildItems(claim: ClaimView): AttentionItem[] {
    const { id, jobId, name, invoice } = claim;
    const job = jobsById.get(jobId);
    if (!job) {
      return [];
    }
    // A draft adjustment has no record yet. The job's money screen creates its id.
    const hasRecord = invoice !== null || claim.kind !== 'adjustment';
    return [
      {
        id,
        job,
        formatText: () => ({
          description: invoice ? joinDetails(name, formatMoney(claim.balance)) : name,
          status: invoice ? describeClaimState(claim) : formatMoney(claim.amount),
        }),
        waitingSince: invoice?.dueOn ?? job.contractDate,
        route: hasRecord
          ? { name: 'Claim', params: { jobId, claimId: id } }
          : { name: 'JobMoney', params: { jobId } },
      },
    ];
  }

  const overdueClaims = ageGroups.flatMap(group => group.claims).filter(claim => claim.state === 'overdue');
  return { draftClaims: drafts.flatMap(buildItems), overdueClaims: overdueClaims.flatMap(buildItems) };
}

/** Includes the requests assigned to the member on any of `allJobsById`. An urgent request is listed once. */
export function useRequestItems(
  jobsById: JobsById,
  allJobsById: JobsById,
): { urgentRequests: AttentionItem[]; unassignedRequests: AttentionItem[] } {
  const { t } = useTranslation('attention');
  const memberId = useCurrentMember().id;
  const requests = useRecords('maintenanceRequest');

  function buildItems({ id, jobId, assigneeId, title, createdAt }: MaintenanceRequest): AttentionItem[] {
    const job = (assigneeId === memberId ? allJobsById : jobsById).get(jobId);
    const route = { name: 'RequestDetail', params: { requestId: id } } as const;
    const formatText: AttentionItem['formatText'] = () => ({
      description: title,
      status: t('items.raised', { date: formatShortDate(createdAt) }),
    });
    return job ? [{ id, job, formatText, waitingSince: createdAt, route }] : [];
  }

  return {
    urgentRequests: requests.filter(isUrgent).flatMap(buildItems),
    unassignedRequests: requests
      .filter(request => isUnassigned(request) && !isUrgent(request))
      .flatMap(buildItems),
  };
}
