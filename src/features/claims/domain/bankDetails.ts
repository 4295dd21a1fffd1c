import type { Invoice } from './claimViews';

export type BankDetails = Invoice['bankDetails'];

/** Whether `details` tell a customer where to pay. */
export function hasPaymentMethod({ accountNumber, paymentInstructions }: BankDetails): boolean {
  return accountNumber !== '' || paymentInstructions !== '';
}
