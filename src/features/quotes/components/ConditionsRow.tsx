import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../shared/ui';

interface ConditionsRowProps {
  subtitle: string | null;
  onPress(): void;
}

export function ConditionsRow({ subtitle, onPress }: ConditionsRowProps): ReactNode {
  const { t } = useTranslation('quotes');
  return (
    <ListRow
      title={t('conditions.title')}
      subtitle={subtitle}
      leading={<IconTile icon={ScrollText} />}
      onPress={onPress}
    />
  );
}
