import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { InfoTile, InfoTileRow, Notice } from '../../../shared/ui';
import { SignatureImage } from '../../../shared/ui/signature';
import type { HandoverViewModel } from '../hooks/useHandover';

/** Renders nothing until the handover is signed. */
export function SignedSummary({ viewModel }: { viewModel: HandoverViewModel }): ReactNode {
  const { t } = useTranslation('handover');
  const { job, jobStatus, handover, maintenanceEndsOn } = viewModel;
  const { signerName, signaturePath } = handover;
  if (!signerName || !signaturePath || !job.handoverDate) {
    return null;
  }
  const isClosed = jobStatus === 'closed';
  return (
    <>
      <Notice
        tone={isClosed ? 'neutral' : 'success'}
        title={t('signed.title')}
        message={t(isClosed ? 'coverEnded' : 'coverRunsTo', { date: formatFullDate(maintenanceEndsOn) })}
      />
      <SignatureImage
        path={signaturePath}
        label={t('signed.imageLabel', { name: signerName })}
        unavailableMessage={t('signed.imageUnavailable')}
      />
      <InfoTileRow>
        <InfoTile label={t('signed.signer')} value={signerName} />
        <InfoTile label={t('signed.date')} value={formatFullDate(job.handoverDate)} />
      </InfoTileRow>
    </>
  );
}
