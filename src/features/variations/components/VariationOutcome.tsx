import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Variation } from '../../../shared/domain/records';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useOtherMemberName } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';

/** Renders nothing for a variation that is still pending. */
export function VariationOutcome({ variation }: { variation: Variation }): ReactNode {
  const { t } = useTranslation('variations');
  const { status, respondedAt, signerName, declineReason } = variation;
  const name = useOtherMemberName(variation.respondedBy);
  if (status === 'withdrawn') {
    return <Notice tone="neutral" message={t('detail.withdrawn')} />;
  }
  if (!respondedAt) {
    return null;
  }
  const date = formatFullDate(respondedAt);
  return declineReason ? (
    <Notice
      tone="danger"
      title={t(name ? 'detail.declinedBy' : 'detail.declinedOn', { name, date })}
      message={declineReason}
    />
  ) : (
    <Notice
      tone="success"
      title={t(name && name !== signerName ? 'detail.approvedBy' : 'detail.approvedOn', { name, date })}
      message={t('detail.signedBy', { name: signerName })}
    />
  );
}
