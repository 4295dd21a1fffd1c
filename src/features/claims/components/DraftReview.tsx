import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPositive, isZero } from '../../../shared/domain/money';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany, usePermission, useRecord } from '../../../shared/sync';
import { Button, DetailRow, ListGroup, Notice } from '../../../shared/ui';
import { useOwners } from '../../owners';
import { hasPaymentMethod } from '../domain/bankDetails';
import type { ClaimView } from '../domain/claimViews';
import { BankDetailsSection } from './BankDetailsSection';

/** What an admin should check before issuing. None of it blocks the issue. */
export function DraftReview({ claim }: { claim: ClaimView }): ReactNode {
  const { t } = useTranslation('claims');
  const { navigate } = useAppNavigation();
  const companyId = useCompany().id;
  const company = useRecord('company', companyId);
  const settings = useRecord('billingSettings', companyId);
  const stage = useRecord('jobStage', claim.stageId);
  const job = useRecord('job', claim.jobId);
  const owners = useOwners(job);
  const recipientEmails = owners.map(owner => owner.email).filter(Boolean);
  const hasBankDetails = settings !== undefined && hasPaymentMethod(settings);
  const canEdit = usePermission('manageClaims');
  if (!canEdit) {
    return <Notice tone="neutral" message={t('issue.readOnly')} />;
  }
  return (
    <>
      {stage && stage.state !== 'complete' && (
        <Notice tone="warning" message={t('issue.stageReopened', { name: stage.name })} />
      )}
      {company && !company.taxNumber && !isZero(company.taxRate) && (
        <Notice tone="warning" message={t(company.country === 'AU' ? 'issue.noAbn' : 'issue.noTaxNumber')}>
          <Button
            label={t('issue.openCompanySettings')}
            variant="secondary"
            className="mt-2"
            onPress={() => navigate('CompanySettingsSection', { sections: ['regional'] })}
          />
        </Notice>
      )}
      {!hasBankDetails && isPositive(claim.amount) && (
        <Notice tone="warning" message={t('issue.noBankDetails')}>
          <Button
            label={t('issue.addBankDetails')}
            variant="secondary"
            className="mt-2"
            onPress={() => navigate('BillingSettings')}
          />
        </Notice>
      )}
      {owners.length > 0 && recipientEmails.length === 0 && (
        <Notice tone="warning" message={t('issue.noRecipient')} />
      )}
      {recipientEmails.length > 0 && !job?.isEmailHeld ? (
        <ListGroup>
          <DetailRow label={t('issue.recipient')} value={recipientEmails.join('\n')} />
        </ListGroup>
      ) : null}
      {hasBankDetails && isPositive(claim.amount) && <BankDetailsSection details={settings} />}
    </>
  );
}
