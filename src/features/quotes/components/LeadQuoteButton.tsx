import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { Button } from '../../../shared/ui';
import { findCurrentVersion } from '../domain/quoteVersions';
import { useHasStoredEdit } from '../hooks/useWorkingCopy';

export function LeadQuoteButton({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const hasStoredEdit = useHasStoredEdit(leadId);
  const quote = findCurrentVersion(useRecordsBy('quote', 'leadId', leadId));

  function openEditor(): void {
    navigation.navigate('QuoteEditor', { leadId, quoteId: quote?.id });
  }

  if (hasStoredEdit || quote?.status === 'draft') {
    return <Button label={t('lead.continue')} icon={Pencil} onPress={openEditor} />;
  }
  if (!quote) {
    return <Button label={t('lead.create')} icon={Plus} onPress={openEditor} />;
  }
  return (
    <Button
      label={t('lead.view')}
      icon={FileText}
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
    />
  );
}
