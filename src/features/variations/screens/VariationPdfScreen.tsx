import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/navigation';
import { useJob, useRecord } from '../../../shared/sync';
import { MissingRecordScreen, PdfScreen } from '../../../shared/ui';

export function VariationPdfScreen({ route }: ScreenProps<'VariationPdf'>): ReactNode {
  const { t } = useTranslation('variations');
  const variation = useRecord('variation', route.params.variationId);
  const job = useJob(variation?.jobId);
  if (!variation) {
    return <MissingRecordScreen title={t('title')} />;
  }
  const { id, number } = variation;
  const source = {
    url: buildRequest('get', '/variations/{variation_id}/pdf', { path: { variation_id: id } }).url,
    recordId: id,
    // An approved variation is immutable, but its PDF has the job's current address.
    contentKey: job?.address,
    sharedFileName: `Variation-${number}.pdf`,
  };
  return <PdfScreen title={t('numberedTitle', { number })} source={source} />;
}
