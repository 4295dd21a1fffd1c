import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../shared/domain/records';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListRow } from '../../../shared/ui';

export function PdfRow({ quote }: { quote: Pick<Quote, 'id' | 'sentAt'> }): ReactNode {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={t('pdf.view')}
      subtitle={quote.sentAt ? t('pdf.issued', { date: formatFullDate(quote.sentAt) }) : t('pdf.notIssued')}
      leading={<IconTile icon={FileText} />}
      onPress={() => navigation.navigate('QuotePdf', { quoteId: quote.id })}
    />
  );
}
