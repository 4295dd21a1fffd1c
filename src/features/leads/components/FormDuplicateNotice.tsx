import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { parsePhone } from '../../../shared/domain/phones';
import type { AppForm } from '../../../shared/forms';
import { useCompany } from '../../../shared/sync';
import type { LeadFormValues } from '../domain/leadSchema';
import { DuplicateNotice } from './DuplicateNotice';

export function FormDuplicateNotice({
  form,
  leadId,
}: {
  form: AppForm<LeadFormValues>;
  leadId: string;
}): ReactNode {
  const { country } = useCompany();
  const [phone, email] = useWatch({ control: form.control, name: ['phone', 'email'] });
  return (
    <DuplicateNotice
      leadId={leadId}
      phone={parsePhone(phone, country)}
      email={email.trim().toLowerCase() || null}
    />
  );
}
