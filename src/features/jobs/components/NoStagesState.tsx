import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission } from '../../../shared/sync';
import { Button, EmptyState } from '../../../shared/ui';

/** Replaces the conversion form while the company has no active stage template. */
export function NoStagesState(): ReactNode {
  const { t } = useTranslation('jobs');
  const navigation = useAppNavigation();
  const canAddStages = usePermission('manageCompany');
  return (
    <EmptyState
      icon={ListChecks}
      title={t('convert.noStagesTitle')}
      message={t(canAddStages ? 'convert.noStagesMessage' : 'convert.noStagesReadOnlyMessage')}
    >
      <Button
        label={t('convert.openTemplate')}
        variant={canAddStages ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('StageTemplates')}
      />
    </EmptyState>
  );
}
