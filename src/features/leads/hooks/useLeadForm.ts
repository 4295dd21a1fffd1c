import { useState } from 'react';
import { formatPhone } from '../../../shared/domain/phones';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import {
  buildPatch,
  useCompany,
  useCurrentMember,
  useMutate,
  useRecord,
  useRejectedPayload,
  useToday,
} from '../../../shared/sync';
import type { SelectOption } from '../../../shared/ui';
import { createLead, updateLead } from '../application/leadMutations';
import { createLeadSchema, type LeadFields, type LeadFormValues } from '../domain/leadSchema';
import { useConsultantOptions } from './useConsultantOptions';

interface LeadFormViewModel {
  form: AppForm<LeadFormValues>;
  /** The id that the lead has, or will have once it is saved. */
  id: string;
  consultantOptions: SelectOption<string>[];
}

const BLANK_LEAD: Omit<LeadFields, 'assigneeId' | 'followUpOn'> = {
  name: '',
  phone: null,
  email: null,
  siteAddress: null,
  source: 'display_home',
  notes: '',
};

function toFormValues({
  name,
  phone,
  email,
  siteAddress,
  source,
  notes,
  assigneeId,
  followUpOn,
}: LeadFields): LeadFormValues {
  return {
    name,
    phone: phone ? formatPhone(phone) : '',
    email: email ?? '',
    siteAddress: siteAddress ?? '',
    source,
    notes,
    assigneeId,
    followUpOn,
  };
}

export function useLeadForm({ leadId, rejectionId }: RouteParams['LeadForm']): LeadFormViewModel {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const { country } = useCompany();
  const newLead = { ...BLANK_LEAD, assigneeId: useCurrentMember().id, followUpOn: useToday() };
  // Conflicts are judged against the values that the form opened with.
  const [originalFields] = useState<LeadFields>(useRecord('lead', leadId) ?? newLead);
  const rejectedCreate = useRejectedPayload(createLead, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateLead, rejectionId);
  const [id] = useState(() => leadId ?? rejectedCreate?.id ?? generateId());

  async function saveLead(fields: LeadFields): Promise<void> {
    if (!leadId) {
      await mutate(createLead, { id, fields }, { rejectionId });
      navigation.replace('LeadDetail', { leadId: id });
      return;
    }
    const patch = buildPatch(originalFields, fields);
    if (patch) {
      await mutate(updateLead, { id: leadId, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createLeadSchema(country),
    defaultValues: toFormValues({
      ...originalFields,
      ...rejectedCreate?.fields,
      ...rejectedUpdate?.patch.changes,
    }),
    onSubmit: saveLead,
  });
  useUnsavedChangesGuard(form, leadId || rejectionId ? undefined : 'newLead');
  return { form, id, consultantOptions: useConsultantOptions() };
}
