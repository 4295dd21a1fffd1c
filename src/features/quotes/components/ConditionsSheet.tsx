import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalQuote, Quote } from '../../../shared/domain/records';
import { BottomSheet, Card, Section, Text } from '../../../shared/ui';
import { isAllowance } from '../../lineItems';
import { CONDITION_TEXT_NAMES } from '../domain/quoteFields';

function TextSection({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-2.5">
        {text.split(/\s*\n\s*/).map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
      </Card>
    </Section>
  );
}

export function ConditionsSheet({
  quote,
  onClose,
}: {
  quote: Quote | PortalQuote;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('quotes');
  const sections = [
    ...CONDITION_TEXT_NAMES.map(name => ({ title: t(`conditions.${name}`), text: quote[name] })),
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
