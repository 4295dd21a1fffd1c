import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { MissingRecordScreen, PdfScreen } from '../../../shared/ui';

export function VariationPdfScreen({ route }: ScreenProps<'VariationPdf'>): ReactNode {
  const { t } = useTranslation('variations');
  const variation = useRecord('variation', route.params.variationId);
  if (!variation) {
    return <MissingRecordScreen title={t('title')} />;
  }
  const { id, number } = variation;
  const source = {
    url: buildRequest('get', '/variations/{variation_id}/pdf', { path: { variation_id: id } }).url,
    // An approved variation is immutable, so it needs no `contentKey`.
    recordId: id,
    sharedFileName: `Variation-${number}.pdf`,
  };
  return <PdfScreen title={t('numberedTitle', { number })} source={source} />;
}
