import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addDays } from '../../../shared/domain/dates';
import type { Quote } from '../../../shared/domain/records';
import { DateField, FormSheet, useAppForm } from '../../../shared/forms';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useMutate, useRejectedPayload, useToday } from '../../../shared/sync';
import { Text, useToast } from '../../../shared/ui';
import { extendQuote } from '../application/sendMutations';
import { hasExpired } from '../domain/validity';

const SUGGESTED_EXTENSION_DAYS = 14;

interface ExtendSheetProps {
  quote: Quote;
  rejectionId: string | undefined;
  onClose(): void;
}

export function ExtendSheet({ quote, rejectionId, onClose }: ExtendSheetProps): ReactNode {
  const { t } = useTranslation('quotes');
  const mutate = useMutate();
  const showToast = useToast();
  const today = useToday();
  const rejectedExtension = useRejectedPayload(extendQuote, rejectionId);
  const currentDate = quote.validUntil ?? today;
  const suggestedDate = addDays(hasExpired(quote, today) ? today : currentDate, SUGGESTED_EXTENSION_DAYS);
  const form = useAppForm({
    schema: z.object({
      validUntil: z
        .string()
        .refine(date => date >= today, t('validity.notPast'))
        .refine(date => date > currentDate, t('errors.valid_until_not_later')),
    }),
    defaultValues: { validUntil: rejectedExtension?.validUntil ?? suggestedDate },
    async onSubmit({ validUntil }) {
      await mutate(
        extendQuote,
        { id: quote.id, leadId: quote.leadId, validUntil },
        { rejectionId: rejectedExtension && rejectionId },
      );
      showToast(t('validity.until', { date: formatFullDate(validUntil) }));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('validity.extend')}
      form={form}
      submitLabel={t('validity.extendConfirm')}
      onClose={onClose}
    >
      <Text variant="secondary">{t('validity.extendMessage')}</Text>
      <DateField form={form} name="validUntil" label={t('validity.label')} hint={t('validity.hint')} />
    </FormSheet>
  );
}
