import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { isZero } from '../../../shared/domain/money';
import { sortByOrder } from '../../../shared/domain/ordering';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { buildPatch, toPatchBody, useRecordsBy, useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import {
  type JobAccount,
  listScheduleRows,
  type OpeningPreview,
  previewOpeningBalance,
  type ScheduleRow,
  toScheduleFields,
} from '../../claims';
import { createOpeningSchema, type OpeningFields } from '../domain/runningJobSchemas';

interface OpeningBalanceViewModel {
  form: AppForm<OpeningFields>;
  rows: ScheduleRow[];
  stageIds: string[];
  /** Undefined while an amount is invalid, and once a later claim, payment or variation affects the figures. */
  preview: OpeningPreview | undefined;
  setStageIds(stageIds: string[]): void;
}

export function useOpeningBalanceForm(account: JobAccount, stored: OpeningFields): OpeningBalanceViewModel {
  const { t } = useTranslation('runningJobs');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const { jobId, instalments } = account.schedule;
  const stages = useRecordsBy('jobStage', 'jobId', jobId);
  const rows = listScheduleRows(toScheduleFields(instalments), sortByOrder(stages));
  const [original] = useState(stored);

  async function saveCorrection(fields: OpeningFields): Promise<void> {
    const patch = buildPatch(original, fields);
    if (patch) {
      await workspace.sendOnline(
        buildRequest('patch', '/jobs/{job_id}/opening-balance', {
          path: { job_id: jobId },
          body: toPatchBody(patch),
        }),
      );
      showToast(t('correction.saved'));
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createOpeningSchema(),
    defaultValues: original,
    onSubmit: saveCorrection,
  });
  useUnsavedChangesGuard(form);
  const values = useWatch({ control: form.control });
  const opening = createOpeningSchema().safeParse(values).data;
  const hasLaterRecords =
    account.isScheduleLocked || account.payments.length > 0 || !isZero(account.totals.variationTotal);

  return {
    form,
    rows,
    stageIds: values.stageIds ?? [],
    preview: opening && !hasLaterRecords ? previewOpeningBalance(rows, opening) : undefined,
    setStageIds: stageIds => form.setValue('stageIds', stageIds, { shouldDirty: true }),
  };
}
