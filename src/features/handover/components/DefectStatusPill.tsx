import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Defect } from '../../../shared/domain/records';
import { StatusPill } from '../../../shared/ui';

export function DefectStatusPill({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation('handover');
  return defect.fixed ? (
    <StatusPill label={t('defects.fixed')} tone="success" />
  ) : (
    <StatusPill label={t('defects.open')} tone="warning" />
  );
}
