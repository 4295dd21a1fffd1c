import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { addDays } from '../../../shared/domain/dates';
import { isNegative, isPositive } from '../../../shared/domain/money';
import type { Payment } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany, usePermission, useRecord, useToday, useWorkspace } from '../../../shared/sync';
import { type AsyncAction, type MenuAction, useAction, useConfirm, useToast } from '../../../shared/ui';
import { useIsEmailHeld } from '../../emailHold';
import type { ClaimView } from '../domain/claimViews';
import type { JobAccount } from '../domain/jobAccount';
import { useAmountFormatter } from './useAmountFormatter';
import { useJobParties } from './useJobParties';

interface ClaimViewModel {
  subtitle: string;
  issuedOnLabel: string;
  issuedOn: string;
  /** For a draft, the due date if it is issued today. Undefined if nothing is payable. */
  dueOn: string | undefined;
  payments: Payment[];
  isStaff: boolean;
  canEdit: boolean;
  issueLabel: string;
  issueClaim: AsyncAction;
  menuActions: MenuAction[];
  voidSheet: Disclosure;
  openPdf(): void;
  recordPayment(): void;
}

export function useClaimScreen(account: JobAccount, claim: ClaimView): ClaimViewModel {
  const { t } = useTranslation('claims');
  const { navigate } = useAppNavigation();
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatAmount = useAmountFormatter();
  const today = useToday();
  const isStaff = usePermission('actAsStaff');
  const canEdit = usePermission('manageClaims');
  const settings = useRecord('billingSettings', useCompany().id);
  const { street, customerName } = useJobParties(claim.jobId);
  const wording = useIsEmailHeld(claim.jobId) ? 'heldIssue' : 'issue';
  const voidSheet = useDisclosure();
  const { id: claimId, jobId, amount: expectedAmount, invoice } = claim;
  const issueLabel = t(isNegative(claim.amount) ? 'issue.creditNote' : 'issue.claim');
  const isPayable = isPositive(claim.opening ? claim.balance : claim.amount) && claim.state !== 'void';
  const draftDueOn = settings && addDays(today, settings.paymentTermsDays);

  const issueClaim = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('issue.title', { amount: formatAmount(expectedAmount) }),
      message: t(`${wording}.message`, { name: customerName }),
      confirmLabel: t(`${wording}.confirm`),
    });
    if (!isConfirmed) {
      return;
    }
    const issuedClaim = await workspace.sendOnline(
      claim.kind === 'adjustment'
        ? buildRequest('post', '/jobs/{job_id}/adjustments', {
            path: { job_id: jobId },
            body: { id: claimId, expectedAmount },
          })
        : buildRequest('post', '/claims/{claim_id}/issue', {
            path: { claim_id: claimId },
            body: { expectedAmount },
          }),
    );
    showToast(t(`${wording}.done`, { reference: issuedClaim.invoice?.reference }));
  });

  const recordPayment = (): void => navigate('PaymentForm', { jobId, claimId });
  const menuActions: MenuAction[] = [
    isStaff
      ? {
          label: t('claim.openJob'),
          icon: HardHat,
          onPress: () => navigate('JobDetail', { jobId }, { pop: true }),
        }
      : {
          label: t('claim.askQuestion'),
          icon: MessageCircle,
          onPress: () => navigate('JobMessages', { jobId }),
        },
  ];
  if (canEdit && claim.state === 'paid') {
    menuActions.push({ label: t('payment.record'), icon: Banknote, onPress: recordPayment });
  }
  if (canEdit && invoice && !claim.opening && claim.state !== 'void') {
    menuActions.push({ label: t('void.action'), icon: Ban, isDestructive: true, onPress: voidSheet.open });
  }

  return {
    subtitle: joinDetails(street, customerName),
    issuedOnLabel: claim.opening ? t('opening.addedOn') : t(invoice ? 'claim.issued' : 'claim.ifIssued'),
    issuedOn: invoice?.issuedOn ?? today,
    dueOn: isPayable ? (invoice?.dueOn ?? draftDueOn) : undefined,
    payments: account.payments.filter(payment => payment.claimId === claimId),
    isStaff,
    canEdit,
    issueLabel,
    issueClaim,
    menuActions,
    voidSheet,
    openPdf: () => navigate('ClaimPdf', { claimId }),
    recordPayment,
  };
}
