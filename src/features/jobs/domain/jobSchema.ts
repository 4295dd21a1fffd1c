import { t } from 'i18next';
import { z } from 'zod';
import type { Job } from '../../../shared/domain/records';
import { createRequiredTextSchema } from '../../../shared/forms/fieldSchemas';

export type JobFields = Pick<Job, 'address' | 'contractDate' | 'startDate' | 'supervisorId'>;

export function createJobSchema(): z.ZodType<JobFields, JobFields> {
  return z.object({
    address: createRequiredTextSchema(t('jobs:form.addressRequired')),
    contractDate: z.string(),
    startDate: z.string().nullable(),
    supervisorId: z.string().nullable(),
  });
}
