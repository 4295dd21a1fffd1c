import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../shared/domain/records';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useToday } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';
import { hasExpired } from '../domain/validity';

interface ExpiryNoticeProps {
  quote: Pick<Quote, 'status' | 'validUntil'>;
  audience: 'staff' | 'customer';
}

export function ExpiryNotice({ quote, audience }: ExpiryNoticeProps): ReactNode {
  const { t } = useTranslation('quotes');
  const today = useToday();
  if (!quote.validUntil || !hasExpired(quote, today)) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('validity.expiredTitle', { date: formatFullDate(quote.validUntil) })}
      message={t(`validity.expired.${audience}`)}
    />
  );
}
