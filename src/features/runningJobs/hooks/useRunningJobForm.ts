import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError, buildRequest } from '../../../shared/api';
import { addDays } from '../../../shared/domain/dates';
import type { BillingSettings } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { generateId } from '../../../shared/lib/generateId';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany, useToday, useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { type OpeningPreview, previewOpeningBalance, type ScheduleRow } from '../../claims';
import { formatJobNumber } from '../../jobs';
import {
  createOpeningSchema,
  createRunningJobSchema,
  type RunningJobFields,
  type RunningJobFormValues,
} from '../domain/runningJobSchemas';

const DRAFT_KEY = 'newRunningJob';

interface RunningJobViewModel {
  form: AppForm<RunningJobFormValues>;
  supervisorId: string | null;
  stageIds: string[];
  coloursHint: string;
  /** Undefined until the price and amounts are valid. */
  preview: OpeningPreview | undefined;
  setStageIds(stageIds: string[]): void;
}

export function useRunningJobForm(
  settings: BillingSettings,
  rows: readonly ScheduleRow[],
): RunningJobViewModel {
  const { t } = useTranslation(['runningJobs', 'jobs']);
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const company = useCompany();
  const today = useToday();
  const [newJobId] = useState(generateId);

  /** An earlier attempt created a job with the form's id, so these values can only be a second job. */
  function replaceUsedId(error: unknown): never {
    if (error instanceof ApiError && error.code === 'running_job_differs') {
      form.setValue('id', generateId(), { shouldDirty: true });
    }
    throw error;
  }

  async function createJob({ stageIds, ...fields }: RunningJobFields): Promise<void> {
    // A restored draft can name a template that has since been archived.
    const completedTemplateIds = stageIds.filter(id => rows.some(row => row.stageId === id));
    const job = await workspace
      .sendOnline(buildRequest('post', '/running-jobs', { body: { ...fields, completedTemplateIds } }))
      .catch(replaceUsedId);
    workspace.drafts.deleteDraft(DRAFT_KEY);
    showToast(t('jobs:convert.created', { number: formatJobNumber(job.number) }));
    navigation.replace('JobDetail', { jobId: job.id });
  }

  const form = useAppForm({
    schema: createRunningJobSchema(company.country, today),
    defaultValues: {
      id: newJobId,
      name: '',
      email: '',
      phone: '',
      address: '',
      supervisorId: null,
      contractPrice: '',
      contractDate: null,
      stageIds: [],
      startDate: today,
      areColoursChosen: true,
      billedAmount: '',
      paidAmount: '',
      dueOn: addDays(today, settings.paymentTermsDays),
    },
    onSubmit: createJob,
  });
  useUnsavedChangesGuard(form, DRAFT_KEY);
  const values = useWatch({ control: form.control });
  const opening = createOpeningSchema().safeParse(values).data;

  function describeColours(): string {
    if (values.areColoursChosen) {
      return t('form.coloursChosenHint');
    }
    if (!values.contractDate) {
      return t('form.coloursOpenHint');
    }
    const dueDate = addDays(values.contractDate, company.selectionDeadlineDays);
    return t(dueDate < today ? 'form.coloursOverdueHint' : 'form.coloursDueHint', {
      date: formatFullDate(dueDate),
    });
  }

  return {
    form,
    supervisorId: values.supervisorId ?? null,
    stageIds: values.stageIds ?? [],
    coloursHint: describeColours(),
    preview: opening && previewOpeningBalance(rows, opening),
    setStageIds: stageIds => form.setValue('stageIds', stageIds, { shouldDirty: true }),
  };
}
