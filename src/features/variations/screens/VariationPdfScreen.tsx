import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { MissingRecordScreen, PdfScreen } from '../../../shared/ui';
import { useContract } from '../hooks/contractHooks';

export function VariationPdfScreen({ route }: ScreenProps<'VariationPdf'>): ReactNode {
  const { t } = useTranslation('variations');
  const variation = useRecord('variation', route.params.variationId);
  const contract = useContract(variation?.jobId);
  if (!variation || !contract) {
    return <MissingRecordScreen title={t('title')} />;
  }
  const { id, number } = variation;
  const source = {
    url: buildRequest('get', '/variations/{variation_id}/pdf', { path: { variation_id: id } }).url,
    // An approved variation is immutable.
    cacheKey: `variation-${id}`,
    sharedFileName: `job-${contract.job.number}-variation-${number}.pdf`,
  };
  return <PdfScreen title={t('numberedTitle', { number })} source={source} />;
}
