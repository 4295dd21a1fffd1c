import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PortalQuote, Quote } from '../../../shared/domain/records';
import { BottomSheet, Card, Icon, Section, Text } from '../../../shared/ui';
import { isAllowance } from '../../lineItems';
import { CONDITION_TEXT_NAMES } from '../domain/quoteFields';

const MARKERS = {
  inclusions: <Icon icon={Check} color="on-success" size={18} />,
  exclusions: <Icon icon={X} color="muted-foreground" size={18} />,
  terms: null,
};

interface TextSectionProps {
  title: string;
  text: string;
  /** Precedes each paragraph. */
  marker?: ReactNode;
}

function TextSection({ title, text, marker }: TextSectionProps): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-2.5">
        {text.split(/\s*\n\s*/).map((paragraph, index) => (
          <View key={index} className="flex-row gap-2.5">
            {marker ? <View className="pt-0.5">{marker}</View> : null}
            <Text selectable className="flex-1">
              {paragraph}
            </Text>
          </View>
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
