import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../shared/ui';

/** For a figure's list whose last record changed while it was open. */
export function EmptyFigureState(): ReactNode {
  const { t } = useTranslation('overview');
  return <EmptyState icon={ChartColumn} title={t('emptyFigureTitle')} message={t('emptyFigureMessage')} />;
}
