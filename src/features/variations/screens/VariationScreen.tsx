import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { MissingRecordScreen } from '../../../shared/ui';
import { VariationDetail } from '../components/VariationDetail';

export function VariationScreen({ route }: ScreenProps<'Variation'>): ReactNode {
  const { t } = useTranslation('variations');
  const variation = useRecord('variation', route.params.variationId);
  return variation ? (
    <VariationDetail key={variation.id} variation={variation} />
  ) : (
    <MissingRecordScreen title={t('title')} />
  );
}
