import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { usePermission, useRecord } from '../../../shared/sync';
import { Button, Notice } from '../../../shared/ui';
import type { JobAccount } from '../domain/jobAccount';
import { useOpenClaim } from '../hooks/useOpenClaim';

/** Why a claim is void, and the claim that replaces it. */
export function VoidNotice({ account, claimId }: { account: JobAccount; claimId: string }): ReactNode {
  const { t } = useTranslation('claims');
  const openClaim = useOpenClaim();
  const claim = useRecord('claim', claimId);
  const drafts = usePermission('actAsStaff') ? account.drafts : [];
  if (!claim?.voidedOn) {
    return null;
  }
  const reissue =
    account.invoicedClaims.find(({ id }) => id === claim.reissueId) ??
    drafts.find(({ kind, stageId }) => kind === claim.kind && stageId === claim.stageId);
  return (
    <Notice
      tone="neutral"
      icon={Ban}
      title={t('void.voidedOn', { date: formatShortDate(claim.voidedOn) })}
      message={claim.voidReason ?? ''}
    >
      {reissue && (
        <Button
          label={
            reissue.invoice
              ? t('void.openReissue', { reference: reissue.invoice.reference })
              : t('void.openDraft')
          }
          variant="secondary"
          className="mt-2"
          onPress={() => openClaim(reissue)}
        />
      )}
    </Notice>
  );
}
