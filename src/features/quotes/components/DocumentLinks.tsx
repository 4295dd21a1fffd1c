import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Button } from '../../../shared/ui';

interface DocumentLinksProps {
  quoteId: string;
  onOpenConditions(): void;
}

/** Replaces `PdfRow` and `ConditionsRow` with one line, for a compact window. */
export function DocumentLinks({ quoteId, onOpenConditions }: DocumentLinksProps): ReactNode {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 px-4">
      <Button
        label={t('pdf.view')}
        variant="link"
        onPress={() => navigation.navigate('QuotePdf', { quoteId })}
      />
      <Button label={t('conditions.title')} variant="link" onPress={onOpenConditions} className="shrink" />
    </View>
  );
}
