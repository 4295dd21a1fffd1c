import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { MissingRecordScreen, PdfScreen } from '../../../shared/ui';

export function ClaimPdfScreen({ route }: ScreenProps<'ClaimPdf'>): ReactNode {
  const { t } = useTranslation('claims');
  const claim = useRecord('claim', route.params.claimId);
  if (!claim?.invoice) {
    return <MissingRecordScreen title={t('claim.title')} />;
  }
  const source = {
    url: buildRequest('get', '/claims/{claim_id}/pdf', { path: { claim_id: claim.id } }).url,
    recordId: claim.id,
    contentKey: claim.status,
    sharedFileName: `${claim.invoice.reference}.pdf`,
  };
  return <PdfScreen title={claim.invoice.reference} source={source} />;
}
