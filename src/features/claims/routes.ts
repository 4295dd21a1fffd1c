import { t } from 'i18next';
import type { ScreenMap } from '../../shared/navigation';
import { withCompleteReplica } from '../../shared/ui';
import { BillingSettingsScreen } from './screens/BillingSettingsScreen';
import { ClaimPdfScreen } from './screens/ClaimPdfScreen';
import { ClaimScreen } from './screens/ClaimScreen';
import { CompanyScheduleScreen } from './screens/CompanyScheduleScreen';
import { JobMoneyScreen } from './screens/JobMoneyScreen';
import { JobScheduleScreen } from './screens/JobScheduleScreen';
import { PaymentFormScreen } from './screens/PaymentFormScreen';
import { ReceivablesScreen } from './screens/ReceivablesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      JobMoney: { jobId: string };
      /** With `isNewAdjustment`, `claimId` is the id that the job's adjustment gets when it is issued. */
      Claim: { jobId: string; claimId: string; isNewAdjustment?: boolean };
      ClaimPdf: { claimId: string };
      PaymentForm: {
        jobId: string;
        claimId: string;
        paymentId?: string;
        isRefund?: boolean;
        rejectionId?: string;
      };
      JobClaimSchedule: { jobId: string; rejectionId?: string };
      CompanyClaimSchedule: { rejectionId?: string };
      BillingSettings: { rejectionId?: string } | undefined;
      Receivables: undefined;
    }
  }
}

export const claimScreens: ScreenMap = {
  JobMoney: JobMoneyScreen,
  Claim: ClaimScreen,
  ClaimPdf: ClaimPdfScreen,
  PaymentForm: PaymentFormScreen,
  JobClaimSchedule: JobScheduleScreen,
  CompanyClaimSchedule: CompanyScheduleScreen,
  BillingSettings: BillingSettingsScreen,
  Receivables: withCompleteReplica(ReceivablesScreen, () => t('claims:receivables.title')),
};
