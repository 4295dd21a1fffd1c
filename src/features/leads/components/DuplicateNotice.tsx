import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { Button, Notice } from '../../../shared/ui';

interface DuplicateNoticeProps {
  leadId: string;
  phone: string | null;
  email: string | null;
}

/** A warning and not an error, because a couple can share one phone. */
export function DuplicateNotice({ leadId, phone, email }: DuplicateNoticeProps): ReactNode {
  const { t } = useTranslation('leads');
  const navigation = useAppNavigation();
  const phoneMatch = useRecordsBy('lead', 'phone', phone ?? undefined).find(lead => lead.id !== leadId);
  const emailMatch = useRecordsBy('lead', 'email', email ?? undefined).find(lead => lead.id !== leadId);
  const duplicate = phoneMatch ?? emailMatch;
  if (!duplicate) {
    return null;
  }
  return (
    <Notice tone="warning" icon={Users} message={t(phoneMatch ? 'duplicate.phone' : 'duplicate.email')}>
      <Button
        label={t('duplicate.open', { name: duplicate.name })}
        variant="link"
        trailingIcon={ChevronRight}
        className="-mb-2 self-start"
        onPress={() => navigation.push('LeadDetail', { leadId: duplicate.id })}
      />
    </Notice>
  );
}
