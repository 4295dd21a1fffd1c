import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalQuote, Quote } from '../../../shared/domain/records';
import { BottomSheet, Text, TextSection } from '../../../shared/ui';
import { isAllowance } from '../../lineItems';
import { CONDITION_TEXT_NAMES } from '../domain/quoteFields';

const MARKERS = { inclusions: 'check', exclusions: 'cross', terms: undefined } as const;

export function ConditionsSheet({
  quote,
  onClose,
}: {
  quote: Quote | PortalQuote;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('quotes');
  const sections = [
    ...CONDITION_TEXT_NAMES.map(name => ({
      title: t(`conditions.${name}`),
      text: quote[name],
      marker: MARKERS[name],
    })),
    {
      title: t('conditions.allowances'),
      text: quote.items?.some(isAllowance) ? t('conditions.allowancesText') : '',
    },
  ].filter(({ text }) => text !== '');
  return (
    <BottomSheet title={t('conditions.title')} onClose={onClose}>
      {sections.map(section => (
        <TextSection key={section.title} {...section} />
      ))}
      {sections.length === 0 && (
        <Text color="muted-foreground" className="pb-4">
          {t('conditions.empty')}
        </Text>
      )}
    </BottomSheet>
  );
}
