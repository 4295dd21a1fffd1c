import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobStage } from '../../../shared/domain/records';
import { DateField, FormSheet } from '../../../shared/forms';
import { usePlannedDatesForm } from '../hooks/usePlannedDatesForm';

interface PlannedDatesSheetProps {
  stage: JobStage;
  rejectionId: string | undefined;
  onClose(): void;
}

export function PlannedDatesSheet({ stage, rejectionId, onClose }: PlannedDatesSheetProps): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const form = usePlannedDatesForm(stage, rejectionId, onClose);
  return (
    <FormSheet
      title={t('stage.plannedDates')}
      form={form}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    >
      <DateField form={form} name="plannedStart" label={t('fields.plannedStart')} isOptional />
      <DateField
        form={form}
        name="plannedEnd"
        label={t('fields.plannedEnd')}
        hint={t('stage.datesHint')}
        isOptional
      />
    </FormSheet>
  );
}
