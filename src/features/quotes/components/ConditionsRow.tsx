import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PortalQuote, Quote } from '../../../shared/domain/records';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { BottomSheet, Card, IconTile, ListRow, Section, Text } from '../../../shared/ui';
import { isAllowance } from '../../lineItems';
import { CONDITION_TEXT_NAMES } from '../domain/quoteFields';

interface ConditionsRowProps {
  quote: Quote | PortalQuote;
  subtitle: string | null;
}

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

/** Opens the quote's inclusions, exclusions and terms for reading. */
export function ConditionsRow({ quote, subtitle }: ConditionsRowProps): ReactNode {
  const { t } = useTranslation('quotes');
  const sheet = useDisclosure();
  const sections = [
    ...CONDITION_TEXT_NAMES.map(name => ({ title: t(`conditions.${name}`), text: quote[name] })),
    {
      title: t('conditions.allowances'),
      text: quote.items?.some(isAllowance) ? t('conditions.allowancesText') : '',
    },
  ].filter(({ text }) => text !== '');
  return (
    <View>
      <ListRow
        title={t('conditions.title')}
        subtitle={subtitle}
        leading={<IconTile icon={ScrollText} />}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet title={t('conditions.title')} onClose={sheet.close}>
          {sections.map(section => (
            <TextSection key={section.title} {...section} />
          ))}
          {sections.length === 0 && (
            <Text color="muted-foreground" className="pb-4">
              {t('conditions.empty')}
            </Text>
          )}
        </BottomSheet>
      )}
    </View>
  );
}
