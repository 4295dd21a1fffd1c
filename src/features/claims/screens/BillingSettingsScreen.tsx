import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingSettings } from '../../../shared/domain/records';
import { SubmitButton, TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useCompany, usePermission, useRecord } from '../../../shared/sync';
import { DetailHeader, DetailRow, MissingRecordScreen, Notice, Screen } from '../../../shared/ui';
import { BankDetailsSection } from '../components/BankDetailsSection';
import { getBankCodeLabel } from '../domain/claimLabels';
import { useBillingSettingsForm } from '../hooks/useBillingSettingsForm';

function BillingSettingsForm({
  settings,
  rejectionId,
}: {
  settings: BillingSettings;
  rejectionId?: string;
}): ReactNode {
  const { t } = useTranslation(['claims', 'common']);
  const { country } = useCompany();
  const form = useBillingSettingsForm(settings, rejectionId);
  return (
    <Screen
      header={<DetailHeader title={t('settings.title')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <Notice tone="neutral" message={t('settings.explanation')} />
      <TextField
        form={form}
        name="paymentTermsDays"
        nextName="accountName"
        label={t('settings.terms')}
        hint={t('settings.termsHint')}
        inputMode="numeric"
      />
      <TextField
        form={form}
        name="accountName"
        nextName="bankCode"
        label={t('bank.accountName')}
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="bankCode"
        nextName="accountNumber"
        label={getBankCodeLabel(country)}
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="accountNumber"
        nextName="paymentInstructions"
        label={t('bank.accountNumber')}
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="paymentInstructions"
        label={t('bank.instructions')}
        placeholder={t('settings.instructionsPlaceholder')}
        multiline
        isOptional
      />
    </Screen>
  );
}

export function BillingSettingsScreen({ route }: ScreenProps<'BillingSettings'>): ReactNode {
  const { t } = useTranslation('claims');
  const settings = useRecord('billingSettings', useCompany().id);
  const canEdit = usePermission('manageClaims');
  if (!settings) {
    return <MissingRecordScreen title={t('settings.title')} />;
  }
  if (canEdit) {
    return <BillingSettingsForm settings={settings} rejectionId={route.params?.rejectionId} />;
  }
  return (
    <Screen header={<DetailHeader title={t('settings.title')} />} isRefreshable>
      <Notice tone="neutral" message={t('settings.readOnly')} />
      <BankDetailsSection details={settings}>
        <DetailRow label={t('settings.terms')} value={String(settings.paymentTermsDays)} />
      </BankDetailsSection>
    </Screen>
  );
}
