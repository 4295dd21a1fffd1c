import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBy } from '../../../shared/lib/collections';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecords } from '../../../shared/sync';
import { BottomSheet, Button, OptionSheet, Text } from '../../../shared/ui';
import { findCurrentVersion } from '../domain/quoteVersions';

/** Opens the editor for the chosen lead: on its draft if it has one, or else on a new version. */
export function LeadPickerSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['quotes', 'leads']);
  const navigation = useAppNavigation();
  const leads = useRecords('lead');
  const quotes = useRecords('quote');
  const options = useMemo(() => {
    const quotableLeads = leads.filter(lead => lead.status !== 'won');
    return sortBy(quotableLeads, lead => lead.updatedAt, 'descending').map(lead => ({
      value: lead.id,
      label: lead.name,
      description: lead.siteAddress || t('leads:noAddress'),
    }));
  }, [leads, t]);

  function openEditor(leadId: string): void {
    const quote = findCurrentVersion(quotes.filter(version => version.leadId === leadId));
    navigation.navigate('QuoteEditor', { leadId, quoteId: quote?.status === 'draft' ? quote.id : undefined });
  }

  function addLead(): void {
    onClose();
    navigation.navigate('LeadForm', {});
  }

  if (options.length === 0) {
    return (
      <BottomSheet
        title={t('picker.title')}
        onClose={onClose}
        footer={<Button label={t('picker.addLead')} icon={Plus} onPress={addLead} />}
      >
        <Text color="muted-foreground">{t('picker.noLeads')}</Text>
      </BottomSheet>
    );
  }
  return (
    <OptionSheet
      title={t('picker.title')}
      options={options}
      footer={<Button label={t('picker.addLead')} icon={Plus} variant="secondary" onPress={addLead} />}
      onSelect={openEditor}
      onClose={onClose}
    />
  );
}
