import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '../../../shared/forms';
import { Text } from '../../../shared/ui';
import { useIsEmailHeld } from '../../emailHold';
import type { ClaimView } from '../domain/claimViews';
import { useAmountFormatter } from '../hooks/useAmountFormatter';
import { useVoidForm } from '../hooks/useVoidForm';

export function VoidSheet({ claim, onClose }: { claim: ClaimView; onClose(): void }): ReactNode {
  const { t } = useTranslation('claims');
  const formatAmount = useAmountFormatter();
  const isEmailHeld = useIsEmailHeld(claim.jobId);
  const form = useVoidForm(claim, onClose);
  return (
    <FormSheet
      title={t('void.title', { reference: claim.invoice?.reference })}
      form={form}
      submitLabel={t('void.confirm')}
      isDestructive
      onClose={onClose}
    >
      <Text color="muted-foreground">
        {t(isEmailHeld ? 'void.heldExplanation' : 'void.explanation', { amount: formatAmount(claim.amount) })}
      </Text>
      <TextField form={form} name="reason" label={t('void.reason')} hint={t('customerCanSee')} multiline />
    </FormSheet>
  );
}
