import { useState } from 'react';
import { formatPhone } from '../../../shared/domain/phones';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useCompany, useMutate, useRecord, useRejectedPayload } from '../../../shared/sync';
import { createLead, updateLead } from '../application/leadMutations';
import { createLeadSchema, type LeadFields, type LeadFormValues } from '../domain/leadSchema';

const BLANK_LEAD: LeadFields = {
  name: '',
  phone: null,
  email: null,
  siteAddress: null,
  source: 'display_home',
  notes: '',
};

function toFormValues({ name, phone, email, siteAddress, source, notes }: LeadFields): LeadFormValues {
  return {
    name,
    phone: phone ? formatPhone(phone) : '',
    email: email ?? '',
    siteAddress: siteAddress ?? '',
    source,
    notes,
  };
}

export function useLeadForm({ leadId, rejectionId }: RouteParams['LeadForm']): AppForm<LeadFormValues> {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const { country } = useCompany();
  // Conflicts are judged against the values that the form opened with.
  const [originalFields] = useState<LeadFields>(useRecord('lead', leadId) ?? BLANK_LEAD);
  const rejectedCreate = useRejectedPayload(createLead, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateLead, rejectionId);

  async function saveLead(fields: LeadFields): Promise<void> {
    if (!leadId) {
      const id = rejectedCreate?.id ?? generateId();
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
  return form;
}
