import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../shared/domain/records';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useOtherMemberName } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';
import type { DisplayStatus } from '../domain/quoteVersions';
import { STATUS_TONES } from './QuoteStatusPill';

interface OutcomeNoticeProps {
  quote: Pick<Quote, 'respondedAt' | 'respondedBy' | 'declineReason' | 'acceptedByName' | 'paperSignedOn'>;
  status: DisplayStatus;
  audience: 'staff' | 'customer';
}

/** Explains a final status. It renders nothing for a quote that is still open. */
export function OutcomeNotice({ quote, status, audience }: OutcomeNoticeProps): ReactNode {
  const { t } = useTranslation('quotes');
  const tone = STATUS_TONES[status];
  const date = quote.respondedAt ? formatFullDate(quote.respondedAt) : '';
  const name = useOtherMemberName(quote.respondedBy);
  if (quote.paperSignedOn) {
    return (
      <Notice
        tone={tone}
        title={t('outcome.acceptedOnPaper', { date: formatFullDate(quote.paperSignedOn) })}
        message={t('outcome.signedBy', {
          name: quote.acceptedByName,
          message: t(`outcome.accepted.${audience}`),
        })}
      />
    );
  }
  switch (status) {
    case 'accepted':
      return (
        <Notice
          tone={tone}
          title={t(name ? 'outcome.acceptedBy' : 'outcome.acceptedOn', { name, date })}
          message={t(`outcome.accepted.${audience}`)}
        />
      );
    case 'declined':
      return (
        <Notice
          tone={tone}
          title={t(name ? 'outcome.declinedBy' : 'outcome.declinedOn', { name, date })}
          message={quote.declineReason ?? t('outcome.reasonWithheld')}
        />
      );
    case 'withdrawn':
      return <Notice tone={tone} message={t(`outcome.withdrawn.${audience}`)} />;
    case 'superseded':
      return <Notice tone={tone} message={t('outcome.superseded')} />;
    default:
      return null;
  }
}
