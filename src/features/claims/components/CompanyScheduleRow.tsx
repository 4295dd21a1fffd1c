import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission } from '../../../shared/sync';
import { IconTile, ListGroup, ListRow } from '../../../shared/ui';
import { describeRows } from '../domain/schedules';
import { useCompanySchedule } from '../hooks/useCompanySchedule';

export function CompanyScheduleRow(): ReactNode {
  const { t } = useTranslation('claims');
  const navigation = useAppNavigation();
  const canEdit = usePermission('manageClaims');
  const schedule = useCompanySchedule();
  if (!schedule) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        title={t('schedule.title')}
        subtitle={describeRows(schedule.rows) || t('schedule.notSet')}
        maxLineCount={0}
        leading={<IconTile icon={Percent} />}
        onPress={canEdit ? () => navigation.navigate('CompanyClaimSchedule', {}) : undefined}
      />
    </ListGroup>
  );
}
