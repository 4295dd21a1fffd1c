import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import type { Lead } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { sortBy } from '../../../shared/lib/collections';
import { generateId } from '../../../shared/lib/generateId';
import { useMoneyFormatter, useRecordsBy, useToday, useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { createJobSchema, type JobFields } from '../domain/jobSchema';
import { formatJobNumber } from '../domain/jobText';

interface ConvertLeadViewModel {
  form: AppForm<JobFields>;
  subtitle: string | undefined;
  /** The stages that the job will get, in order. */
  stageNames: string[];
}

export function useConvertLeadForm(lead: Lead): ConvertLeadViewModel {
  const { t } = useTranslation('jobs');
  const workspace = useWorkspace();
  const showToast = useToast();
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  const templates = useRecordsBy('stageTemplate', 'archived', false);
  const quote = useRecordsBy('quote', 'leadId', lead.id).find(({ status }) => status === 'accepted');
  // One id for every attempt, so that a retry after a lost response returns the same job.
  const [jobId] = useState(generateId);
  const draftKey = `newJob/${lead.id}`;

  async function convertLead(fields: JobFields): Promise<void> {
    const job = await workspace.sendOnline(
      buildRequest('post', '/leads/{lead_id}/convert', {
        path: { lead_id: lead.id },
        body: { id: jobId, ...fields },
      }),
    );
    workspace.drafts.deleteDraft(draftKey);
    showToast(t('convert.created', { number: formatJobNumber(job.number) }));
  }

  const form = useAppForm({
    schema: createJobSchema(),
    defaultValues: {
      address: lead.siteAddress ?? '',
      contractDate: today,
      startDate: null,
      supervisorId: null,
    },
    onSubmit: convertLead,
  });
  useUnsavedChangesGuard(form, draftKey);

  return {
    form,
    subtitle: quote && t('convert.acceptedQuote', { total: formatMoney(quote.total) }),
    stageNames: sortBy(templates, template => template.order).map(template => template.name),
  };
}
