import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SignatureSection, SubmitButton } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useCompany, useRecord } from '../../../shared/sync';
import { DetailHeader, MissingRecordScreen, Screen, Text } from '../../../shared/ui';
import { ContractEffectCard } from '../components/ContractEffectCard';
import { VariationHeading } from '../components/VariationHeading';
import { VariationOutcome } from '../components/VariationOutcome';
import { useApprovalForm } from '../hooks/useApprovalForm';

export function VariationApprovalScreen({ route }: ScreenProps<'VariationApproval'>): ReactNode {
  const { t } = useTranslation('variations');
  const company = useCompany();
  const variation = useRecord('variation', route.params.variationId);
  const { form, svgRef } = useApprovalForm(route.params.variationId);
  const { errors } = useFormState({ control: form.control });
  if (!variation) {
    return <MissingRecordScreen title={t('title')} />;
  }
  const isOpen = variation.status === 'sent';
  // On a small phone, the pad and its own error can be scrolled out of view.
  const footer = (
    <>
      {errors.strokes && (
        <Text variant="secondary" color="error" className="text-center">
          {t('response.signatureMissing')}
        </Text>
      )}
      <SubmitButton form={form} label={t('response.sign')} />
    </>
  );
  return (
    <Screen
      header={<DetailHeader title={t('response.approveTitle', { number: variation.number })} />}
      footer={isOpen && footer}
    >
      <VariationHeading variation={variation} caption={company.name} />
      <VariationOutcome variation={variation} />
      <ContractEffectCard variation={variation} />
      {isOpen && (
        <>
          <Text variant="secondary">{t('response.agreement', { company: company.name })}</Text>
          <SignatureSection form={form} svgRef={svgRef} />
        </>
      )}
    </Screen>
  );
}
