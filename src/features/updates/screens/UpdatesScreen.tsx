import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, EmptyState, ListScreen } from '../../../shared/ui';
import { AlertsPromptCard } from '../components/AlertsPromptCard';
import { EventRow } from '../components/EventRow';
import { useAlertsPrompt } from '../hooks/useAlertsPrompt';
import { useUpdatesScreen } from '../hooks/useUpdatesScreen';

export function UpdatesScreen(): ReactNode {
  const { t } = useTranslation('updates');
  const sections = useUpdatesScreen();
  const alertsPrompt = useAlertsPrompt();
  return (
    <ListScreen
      header={<DetailHeader title={t('title')} />}
      sections={sections}
      renderItem={event => <EventRow event={event} />}
      emptyState={<EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
    >
      {alertsPrompt && <AlertsPromptCard {...alertsPrompt} />}
    </ListScreen>
  );
}
