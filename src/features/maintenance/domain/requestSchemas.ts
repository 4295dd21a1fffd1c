import { t } from 'i18next';
import { z } from 'zod';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import {
  createRequiredTextSchema,
  createTextSchema,
  LONG_TEXT_LIMIT,
} from '../../../shared/forms/fieldSchemas';
import { REQUEST_PRIORITIES, REQUEST_STATUSES } from './requestStatus';

export const MAX_REQUEST_PHOTO_COUNT = 6;

export type RequestFields = Pick<MaintenanceRequest, 'title' | 'description' | 'area' | 'priority'>;
export type RequestFormValues = RequestFields & Pick<MaintenanceRequest, 'photoPaths'>;
export type StatusFields = Pick<MaintenanceRequest, 'status' | 'scheduledDate'>;
export type StatusFormValues = StatusFields & { comment: string };
export type CommentFormValues = { text: string };

export function createRequestSchema(): z.ZodType<RequestFormValues, RequestFormValues> {
  return z.object({
    title: createRequiredTextSchema(t('maintenance:form.titleRequired')),
    description: createTextSchema(LONG_TEXT_LIMIT),
    area: createTextSchema(),
    priority: z.enum(REQUEST_PRIORITIES),
    photoPaths: z.array(z.string()),
  });
}

export function createStatusSchema(): z.ZodType<StatusFormValues, StatusFormValues> {
  return z
    .object({
      status: z.enum(REQUEST_STATUSES),
      scheduledDate: z.string().nullable(),
      comment: createTextSchema(LONG_TEXT_LIMIT),
    })
    .refine(({ status, scheduledDate }) => status !== 'scheduled' || scheduledDate, {
      path: ['scheduledDate'],
      error: t('maintenance:errors.scheduled_date_required'),
    })
    .refine(({ status, comment }) => status !== 'rejected' || comment, {
      path: ['comment'],
      error: t('maintenance:errors.comment_required'),
    });
}

export function createCommentSchema(): z.ZodType<CommentFormValues, CommentFormValues> {
  return z.object({
    text: createRequiredTextSchema(t('maintenance:composer.textRequired'), LONG_TEXT_LIMIT),
  });
}
