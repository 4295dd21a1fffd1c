import { randomUUID } from 'node:crypto';
import {
  buildJob,
  buildJobStage,
  buildLead,
  COMPANY_ID,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import type { BillingSettings, Claim, ClaimSchedule, Payment } from '../../../shared/domain/records';
import type { Invoice } from '../domain/claimViews';

export const LEAD = buildLead({ name: 'Priya Nair', status: 'won' });
export const JOB = buildJob({
  leadId: LEAD.id,
  address: '14 Wattlebird Rise',
  supervisorId: CURRENT_MEMBER_ID,
});
export const FRAME = buildJobStage({ jobId: JOB.id, name: 'Frame' });

const JOB_FIELDS = { companyId: COMPANY_ID, jobId: JOB.id };
const BANK_DETAILS = {
  accountName: 'Banksia Homes Pty Ltd',
  bankCode: '000-123',
  accountNumber: '00456789',
  paymentInstructions: '',
};

export const SETTINGS: BillingSettings = {
  ...BANK_DETAILS,
  id: COMPANY_ID,
  companyId: COMPANY_ID,
  depositPercent: '0.00',
  stageShares: [],
  paymentTermsDays: 14,
};

export const SCHEDULE: ClaimSchedule = {
  ...JOB_FIELDS,
  id: JOB.id,
  contractPrice: '1000.00',
  instalments: [
    { stageId: null, name: 'Deposit', percent: '10.00', amount: '100.00' },
    { stageId: FRAME.id, name: 'Frame', percent: '90.00', amount: '900.00' },
  ],
};

export const DRAFT_DEPOSIT: Claim = {
  ...JOB_FIELDS,
  id: randomUUID(),
  kind: 'deposit',
  stageId: null,
  name: 'Deposit',
  status: 'draft',
  number: null,
  invoice: null,
  variations: [],
  opening: null,
  voidedOn: null,
  voidReason: null,
  reissueId: null,
  createdAt: JOB.createdAt,
};

const DEPOSIT_INVOICE: Invoice = {
  reference: 'INV-0001',
  replacedReferences: [],
  issuedOn: '2025-03-01',
  dueOn: '2025-03-15',
  percent: '10.00',
  contractPrice: '1000.00',
  contractAmount: '100.00',
  broughtForward: '0.00',
  carriedForward: '0.00',
  amount: '100.00',
  tax: '9.09',
  taxRate: '10.00',
  currentPrice: '1000.00',
  previouslyBilled: '0.00',
  currency: 'AUD',
  country: 'AU',
  sellerName: 'Banksia Homes',
  sellerDetails: [],
  buyerName: LEAD.name,
  siteAddress: JOB.address,
  bankDetails: BANK_DETAILS,
};

export const DEPOSIT: Claim = { ...DRAFT_DEPOSIT, status: 'issued', number: 1, invoice: DEPOSIT_INVOICE };

export const FRAME_CLAIM: Claim = {
  ...DEPOSIT,
  id: randomUUID(),
  kind: 'stage',
  stageId: FRAME.id,
  name: 'Frame',
  number: 2,
  invoice: {
    ...DEPOSIT_INVOICE,
    reference: 'INV-0002',
    percent: '90.00',
    contractAmount: '900.00',
    amount: '900.00',
  },
};

export function buildDepositPayment(amount: string): Payment {
  return {
    ...JOB_FIELDS,
    id: randomUUID(),
    claimId: DEPOSIT.id,
    amount,
    isRefund: false,
    paidOn: '2025-03-10',
    reference: '',
    createdBy: CURRENT_MEMBER_ID,
    createdAt: JOB.createdAt,
  };
}
