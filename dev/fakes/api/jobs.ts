import { randomUUID } from 'node:crypto';
import { deriveJobStatus } from '../../../src/shared/domain/jobs';
import type { Job } from '../../../src/shared/domain/records';
import { replanJobLocally } from '../../../src/shared/sync/replanLocally';
import { buildChecklist } from './checklists';
import { defineRoute } from './defineRoute';
import { checkRule } from './errors';
import type { RequestContext } from './RequestContext';

export function refreshJobStatuses({ records, today }: RequestContext): void {
  for (const job of records.listRecords('job')) {
    const stageStates = records.listRecordsBy('jobStage', 'jobId', job.id).map(stage => stage.state);
    const status = deriveJobStatus(stageStates, job.maintenanceEndsOn, today);
    if (status !== job.status) {
      records.updateRecord('job', job.id, { status });
    }
  }
}

function createStages({ records }: RequestContext, { id: jobId, companyId }: Job): void {
  for (const template of records.listRecords('stageTemplate')) {
    records.insertRecord('jobStage', {
      id: randomUUID(),
      companyId,
      jobId,
      templateId: template.id,
      name: template.name,
      order: template.order,
      state: 'not_started',
      durationDays: template.durationDays,
      pinnedStart: null,
      pinnedEnd: null,
      pinnedPreviousEnd: null,
      pinnedDelayDays: 0,
      plannedStart: null,
      plannedEnd: null,
      actualStart: null,
      actualEnd: null,
      checklist: buildChecklist(template.checklist),
    });
  }
}

function createSelections({ records }: RequestContext, { id: jobId, companyId }: Job): void {
  for (const category of records.listRecords('colourCategory')) {
    records.insertRecord('selection', {
      id: randomUUID(),
      companyId,
      jobId,
      categoryId: category.id,
      optionId: null,
      status: 'open',
      lockedOption: null,
      lockedAt: null,
      chosenBy: null,
      submittedBy: null,
      unlockReason: null,
    });
  }
}

function createHandover({ company, records }: RequestContext, { id: jobId, companyId }: Job): void {
  records.insertRecord('handover', {
    id: randomUUID(),
    companyId,
    jobId,
    checklist: buildChecklist(company.handoverChecklist),
    signerName: null,
    signaturePath: null,
    signedAt: null,
    signedBy: null,
  });
}

export const jobRoutes = [
  defineRoute('post', '/leads/{lead_id}/convert', (context, { path: { lead_id: leadId }, body }) => {
    context.checkPermission('manageSales');
    const { records } = context;
    const jobs = records.listRecords('job');
    const quote = records
      .listRecordsBy('quote', 'leadId', leadId)
      .find(({ status }) => status === 'accepted');
    checkRule(!jobs.some(job => job.leadId === leadId), 'job_already_exists', `lead ${leadId} has a job`);
    checkRule(quote?.customerMemberId, 'lead_not_won', `lead ${leadId} has no accepted quote`);
    checkRule(
      records.listRecords('stageTemplate').length > 0,
      'no_stage_template',
      'no stage template exists',
    );
    const job: Job = {
      id: randomUUID(),
      supervisorId: null,
      startDate: null,
      ...body,
      companyId: quote.companyId,
      number: jobs.length + 1,
      leadId,
      quoteId: quote.id,
      customerMemberId: quote.customerMemberId,
      jointOwnerId: quote.jointOwnerId,
      isBackfilled: false,
      soldBy: quote.createdBy,
      isEmailHeld: false,
      status: 'pre_construction',
      originalFinish: null,
      originalDayCount: null,
      dueFinish: null,
      handoverDate: null,
      maintenanceEndsOn: null,
      createdAt: context.now,
    };
    records.insertRecord('job', job);
    createStages(context, job);
    replanJobLocally(records, job.id);
    createSelections(context, job);
    createHandover(context, job);
    return job;
  }),
];
