import Banknote from 'lucide-react-native/icons/banknote';
import Pencil from 'lucide-react-native/icons/pencil';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission } from '../../../shared/sync';
import type { Action } from '../../../shared/ui';
import type { ClaimView } from '../domain/claimViews';
import type { JobAccount } from '../domain/jobAccount';
import { useJobParties } from './useJobParties';
import { useOpenClaim } from './useOpenClaim';

interface JobMoneyViewModel {
  street: string;
  customerName: string | undefined;
  claims: ClaimView[];
  /** Why the job has no claims, if it has no schedule. */
  noScheduleMessage: string | undefined;
  mainAction: Action | undefined;
  menuActions: Action[];
  openVariations(): void;
}

export function useJobMoneyScreen(account: JobAccount): JobMoneyViewModel {
  const { t } = useTranslation('claims');
  const { navigate } = useAppNavigation();
  const openClaim = useOpenClaim();
  const isStaff = usePermission('actAsStaff');
  const canEdit = usePermission('manageClaims');
  const { schedule, drafts, invoicedClaims, oldestUnpaidClaim, isScheduleLocked, refundClaimId } = account;
  const { jobId } = schedule;
  const hasSchedule = schedule.instalments.length > 0;
  const scheduleAction = {
    label: t(hasSchedule ? 'schedule.edit' : 'schedule.create'),
    icon: Percent,
    onPress: () => navigate('JobClaimSchedule', { jobId }),
  };

  function getCustomerAction(): Action | undefined {
    return (
      oldestUnpaidClaim && {
        label: t('bank.howToPay'),
        icon: Banknote,
        onPress: () => openClaim(oldestUnpaidClaim),
      }
    );
  }

  function getAdminAction(): Action | undefined {
    const [draft] = drafts;
    if (draft) {
      return { label: t('money.reviewDraft'), icon: ReceiptText, onPress: () => openClaim(draft) };
    }
    if (oldestUnpaidClaim) {
      return {
        label: t('payment.record'),
        icon: Banknote,
        onPress: () => navigate('PaymentForm', { jobId, claimId: oldestUnpaidClaim.id }),
      };
    }
    return hasSchedule ? undefined : scheduleAction;
  }

  const menuActions: Action[] = isScheduleLocked ? [] : [scheduleAction];
  if (invoicedClaims.some(claim => claim.opening)) {
    menuActions.push({
      label: t('opening.correct'),
      icon: Pencil,
      onPress: () => navigate('OpeningBalance', { jobId }),
    });
  }
  if (refundClaimId) {
    menuActions.push({
      label: t('refund.record'),
      icon: Undo2,
      onPress: () => navigate('PaymentForm', { jobId, claimId: refundClaimId, isRefund: true }),
    });
  }
  const staffAction = canEdit ? getAdminAction() : undefined;

  return {
    ...useJobParties(jobId),
    claims: isStaff ? [...drafts, ...invoicedClaims] : invoicedClaims,
    noScheduleMessage: hasSchedule ? undefined : t(isStaff ? 'money.noSchedule' : 'money.noScheduleCustomer'),
    mainAction: isStaff ? staffAction : getCustomerAction(),
    menuActions: canEdit ? menuActions : [],
    openVariations: () => navigate('JobVariations', { jobId }),
  };
}
