import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Shutdown } from '../../../shared/domain/records';
import { DateField, SubmitButton, TextField, useLastKnownRecord } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, MissingRecordScreen, Notice, Screen } from '../../../shared/ui';
import { useShutdownForm } from '../hooks/useShutdownForm';

function ShutdownForm({ shutdown, rejectionId }: { shutdown?: Shutdown; rejectionId?: string }): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const { form, menuActions } = useShutdownForm(shutdown, rejectionId);
  return (
    <Screen
      header={
        <DetailHeader
          title={t(shutdown ? 'shutdown.editTitle' : 'shutdown.newTitle')}
          menuActions={menuActions}
        />
      }
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('shutdown.name')}
        placeholder={t('shutdown.namePlaceholder')}
        autoFocus={!shutdown}
      />
      <DateField form={form} name="startDate" label={t('shutdown.startDate')} />
      <DateField form={form} name="endDate" label={t('shutdown.endDate')} />
      <Notice tone="neutral" message={t('shutdown.explanation')} />
    </Screen>
  );
}

export function ShutdownFormScreen({ route }: ScreenProps<'ShutdownForm'>): ReactNode {
  const { t } = useTranslation('schedule');
  const { shutdownId, rejectionId } = route.params;
  const shutdown = useLastKnownRecord('shutdown', shutdownId);
  if (shutdownId && !shutdown) {
    return <MissingRecordScreen title={t('shutdown.editTitle')} />;
  }
  return <ShutdownForm shutdown={shutdown} rejectionId={rejectionId} />;
}
