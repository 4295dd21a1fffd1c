import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parsePhone } from '../../../shared/domain/phones';
import type { AppForm } from '../../../shared/forms';
import { useCompany, useIsFirstSyncRunning } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';
import type { LeadFormValues } from '../domain/leadSchema';
import { DuplicateNotice } from './DuplicateNotice';

export function FormDuplicateNotice({
  form,
  leadId,
}: {
  form: AppForm<LeadFormValues>;
  leadId: string;
}): ReactNode {
  const { t } = useTranslation('leads');
  const { country } = useCompany();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const [phoneText, emailText] = useWatch({ control: form.control, name: ['phone', 'email'] });
  const phone = parsePhone(phoneText, country);
  const email = emailText.trim().toLowerCase() || null;
  const isCheckIncomplete = isFirstSyncRunning && (phone !== null || email !== null);
  return (
    <DuplicateNotice
      leadId={leadId}
      phone={phone}
      email={email}
      fallback={
        isCheckIncomplete && (
          <Notice tone="neutral" icon={CloudDownload} message={t('duplicate.stillLoading')} />
        )
      }
    />
  );
}
