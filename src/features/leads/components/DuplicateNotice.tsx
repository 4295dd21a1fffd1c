import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { IconTile, ListGroup, ListRow } from '../../../shared/ui';

interface DuplicateNoticeProps {
  leadId: string;
  phone: string | null;
  email: string | null;
  /** Shown if no other lead matches. */
  fallback?: ReactNode;
}

/** A warning and not an error, because a couple can share one phone. */
export function DuplicateNotice({ leadId, phone, email, fallback }: DuplicateNoticeProps): ReactNode {
  const { t } = useTranslation('leads');
  const navigation = useAppNavigation();
  const phoneMatch = useRecordsBy('lead', 'phone', phone ?? undefined).find(lead => lead.id !== leadId);
  const emailMatch = useRecordsBy('lead', 'email', email ?? undefined).find(lead => lead.id !== leadId);
  const duplicate = phoneMatch ?? emailMatch;
  if (!duplicate) {
    return fallback;
  }
  return (
    <ListGroup>
      <ListRow
        title={t('duplicate.title')}
        titleColor="on-warning"
        subtitle={t(phoneMatch ? 'duplicate.phone' : 'duplicate.email', { name: duplicate.name })}
        leading={<IconTile icon={Users} tone="warning" />}
        onPress={() => navigation.push('LeadDetail', { leadId: duplicate.id })}
      />
    </ListGroup>
  );
}
