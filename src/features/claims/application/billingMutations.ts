import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { joinDetails } from '../../../shared/domain/text';
import { type MutationDefinition, type Patch, toPatchBody } from '../../../shared/sync';
import type { BillingFields } from '../domain/claimSchemas';
import {
  buildInstalments,
  describeRows,
  type ScheduleFields,
  type ScheduleRow,
  toScheduleFields,
} from '../domain/schedules';

export interface SchedulePayload {
  /** The id of the company or job, which is also that of its schedule. */
  id: string;
  rows: ScheduleRow[];
  expectedValues: ScheduleFields;
}

export const updateCompanySchedule: MutationDefinition<SchedulePayload> = {
  type: 'billingSettings.updateSchedule',
  getTargetId: ({ id }) => id,
  buildRequest: ({ rows, expectedValues }) =>
    buildRequest('put', '/billing-settings/schedule', {
      body: { ...toScheduleFields(rows), expectedValues },
    }),
  applyLocally(records, { id, rows }) {
    records.updateRecord('billingSettings', id, toScheduleFields(rows));
  },
  describeChange: (_records, { rows }) => ({
    title: t('claims:changes.companySchedule'),
    text: describeRows(rows),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'CompanyClaimSchedule', params: { rejectionId } }),
};

export const updateJobSchedule: MutationDefinition<SchedulePayload> = {
  type: 'claimSchedule.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, rows, expectedValues }) =>
    buildRequest('put', '/claim-schedules/{job_id}', {
      path: { job_id: id },
      body: { ...toScheduleFields(rows), expectedValues },
    }),
  applyLocally(records, { id, rows }) {
    const schedule = records.getRecord('claimSchedule', id);
    if (schedule) {
      records.updateRecord('claimSchedule', id, {
        instalments: buildInstalments(schedule.contractPrice, rows),
      });
    }
  },
  describeChange: (records, { id, rows }) => ({
    title: t('claims:changes.jobSchedule', { address: records.getRecord('job', id)?.address ?? '' }),
    text: describeRows(rows),
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'JobClaimSchedule', params: { jobId: id, rejectionId } }),
};

export const updateBillingSettings: MutationDefinition<{ id: string; patch: Patch<BillingFields> }> = {
  type: 'billingSettings.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ patch }) => buildRequest('patch', '/billing-settings', { body: toPatchBody(patch) }),
  applyLocally(records, { id, patch }) {
    records.updateRecord('billingSettings', id, patch.changes);
  },
  describeChange: (_records, { patch }) => ({
    title: t('claims:changes.billingSettings'),
    text: joinDetails(...Object.values(patch.changes).map(String)),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'BillingSettings', params: { rejectionId } }),
};

export const billingMutations = [updateCompanySchedule, updateJobSchedule, updateBillingSettings];
