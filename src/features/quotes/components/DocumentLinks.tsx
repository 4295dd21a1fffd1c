import FileText from 'lucide-react-native/icons/file-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, useIsCompactWindow, useTheme } from '../../../shared/ui';

interface DocumentLinksProps {
  quoteId: string;
  onOpenConditions(): void;
}

/** One line, so that the quote's first items are visible without scrolling. */
export function DocumentLinks({ quoteId, onOpenConditions }: DocumentLinksProps): ReactNode {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const isCompact = useIsCompactWindow();
  const { isLargeText } = useTheme();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 px-4">
      <Button
        label={t('pdf.view')}
        variant="link"
        icon={isCompact ? undefined : FileText}
        onPress={() => navigation.navigate('QuotePdf', { quoteId })}
      />
      <Button
        label={t(isLargeText ? 'conditions.shortTitle' : 'conditions.title')}
        variant="link"
        icon={isCompact ? undefined : ScrollText}
        onPress={onOpenConditions}
        className="shrink"
      />
    </View>
  );
}
