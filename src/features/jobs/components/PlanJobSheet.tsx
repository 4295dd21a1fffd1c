import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildJobInput } from '../../../shared/domain/jobInput';
import { planJob } from '../../../shared/domain/planner';
import type { Job } from '../../../shared/domain/records';
import { DateField, FormSheet, useAppForm } from '../../../shared/forms';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { buildPatch, useMutate, useRecordsBy, useToday, useWorkingDays } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';
import { updateJob } from '../application/jobMutations';

/** Sets the job's start date, and shows the finish that follows from it. */
export function PlanJobSheet({ job, onClose }: { job: Job; onClose(): void }): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const mutate = useMutate();
  const today = useToday();
  const workingDays = useWorkingDays();
  const stages = useRecordsBy('jobStage', 'jobId', job.id);
  const delays = useRecordsBy('delay', 'jobId', job.id);
  const variations = useRecordsBy('variation', 'jobId', job.id);
  const [originalFields] = useState({ startDate: job.startDate });
  const [earliestStart] = stages.flatMap(stage => stage.actualStart ?? stage.plannedStart ?? []).sort();

  const form = useAppForm({
    schema: z.object({ startDate: z.string() }),
    defaultValues: { startDate: job.startDate ?? earliestStart ?? workingDays.addDays(today, 1) },
    async onSubmit(fields: { startDate: string | null }) {
      const patch = buildPatch(originalFields, fields);
      if (patch) {
        await mutate(updateJob, { id: job.id, patch });
      }
      onClose();
    },
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const jobInput = buildJobInput({ job: { ...job, startDate }, stages, delays, variations });
  const { expectedFinish } = planJob(jobInput, workingDays);

  return (
    <FormSheet
      title={t(originalFields.startDate ? 'plan.changeStart' : 'plan.title')}
      form={form}
      submitLabel={t(originalFields.startDate ? 'common:actions.save' : 'plan.submit')}
      onClose={onClose}
    >
      <DateField form={form} name="startDate" label={t('fields.startDate')} />
      {expectedFinish && (
        <Notice
          tone="info"
          title={t('summary.expectedFinish', { date: formatFullDate(expectedFinish) })}
          message={t(originalFields.startDate ? 'plan.correctionExplanation' : 'plan.explanation')}
        />
      )}
    </FormSheet>
  );
}
