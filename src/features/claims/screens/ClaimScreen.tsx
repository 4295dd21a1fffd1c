import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  DetailHeader,
  IconTile,
  InfoTile,
  InfoTileRow,
  ListGroup,
  ListRow,
  MissingRecordScreen,
  RecordHeading,
  Screen,
  Section,
  StatusPill,
} from '../../../shared/ui';
import { EmailHoldNotice } from '../../emailHold';
import { BalanceBanner } from '../components/BalanceBanner';
import { CLAIM_TONES } from '../components/ClaimCard';
import { ClaimLines } from '../components/ClaimLines';
import { DraftReview } from '../components/DraftReview';
import { InvoicePaymentDetails } from '../components/InvoicePaymentDetails';
import { OpeningNotice } from '../components/OpeningNotice';
import { PaymentsSection } from '../components/PaymentsSection';
import { VoidNotice } from '../components/VoidNotice';
import { VoidSheet } from '../components/VoidSheet';
import { describeClaimState } from '../domain/claimLabels';
import { type ClaimView, isUnpaid } from '../domain/claimViews';
import type { JobAccount } from '../domain/jobAccount';
import { useClaimScreen } from '../hooks/useClaimScreen';
import { useJobAccount } from '../hooks/useJobAccount';

function ClaimDetail({ account, claim }: { account: JobAccount; claim: ClaimView }): ReactNode {
  const { t } = useTranslation('claims');
  const viewModel = useClaimScreen(account, claim);
  const { dueOn, payments, isStaff, canEdit, issueClaim, voidSheet } = viewModel;
  const { invoice, state, opening } = claim;
  // A customer opens a claim to pay it, so they see this before its lines.
  const bankDetails = invoice && !opening && isUnpaid(claim) && <InvoicePaymentDetails invoice={invoice} />;
  const footer = invoice ? (
    isUnpaid(claim) && (
      <Button label={t('payment.record')} icon={Banknote} onPress={viewModel.recordPayment} />
    )
  ) : (
    <Button label={viewModel.issueLabel} icon={Send} isBusy={issueClaim.isRunning} onPress={issueClaim.run} />
  );
  return (
    <Screen
      header={
        <DetailHeader title={invoice?.reference ?? t('claim.title')} menuActions={viewModel.menuActions} />
      }
      footer={canEdit && footer}
      isRefreshable
    >
      <RecordHeading
        title={claim.name}
        subtitle={viewModel.subtitle}
        action={<StatusPill label={t(`states.${state}`)} tone={CLAIM_TONES[state]} />}
      />
      {!opening && <EmailHoldNotice jobId={claim.jobId} subject="invoice" />}
      <VoidNotice account={account} claimId={claim.id} />
      {isUnpaid(claim) && (
        <BalanceBanner
          label={t('claim.balance')}
          amount={claim.balance}
          caption={describeClaimState(claim)}
        />
      )}
      <InfoTileRow>
        <InfoTile label={viewModel.issuedOnLabel} value={formatFullDate(viewModel.issuedOn)} />
        {dueOn ? <InfoTile label={t('claim.dueDate')} value={formatFullDate(dueOn)} /> : null}
      </InfoTileRow>
      {!isStaff && bankDetails}
      <Section title={t('claim.lines')}>
        <ClaimLines claim={claim} contractPrice={account.totals.contractPrice} payments={payments} />
      </Section>
      {opening && <OpeningNotice jobId={claim.jobId} />}
      {invoice && !opening && (
        <ListGroup>
          <ListRow
            title={t('claim.viewPdf')}
            subtitle={t('claim.billedTo', { name: invoice.buyerName })}
            leading={<IconTile icon={FileText} />}
            onPress={viewModel.openPdf}
          />
        </ListGroup>
      )}
      {!invoice && <DraftReview claim={claim} />}
      <PaymentsSection payments={payments} />
      {isStaff && bankDetails}
      {voidSheet.isOpen && <VoidSheet claim={claim} onClose={voidSheet.close} />}
    </Screen>
  );
}

export function ClaimScreen({ route }: ScreenProps<'Claim'>): ReactNode {
  const { t } = useTranslation('claims');
  const { jobId, claimId, isNewAdjustment } = route.params;
  const account = useJobAccount(jobId);
  const claim =
    account?.invoicedClaims.find(({ id }) => id === claimId) ??
    account?.drafts.find(({ id, kind }) => (isNewAdjustment ? kind === 'adjustment' : id === claimId));
  return account && claim ? (
    <ClaimDetail key={claimId} account={account} claim={{ ...claim, id: claimId }} />
  ) : (
    <MissingRecordScreen title={t('claim.title')} />
  );
}
