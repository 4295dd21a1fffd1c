import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, IconTile, ListGroup, ListRow, Section } from '../../../shared/ui';
import { useSignOut } from '../../syncStatus';
import { useQueueSummary } from '../hooks/useQueueSummary';
import { AppearanceRow } from './AppearanceRow';

export function DeviceSection(): ReactNode {
  const { t } = useTranslation(['more', 'syncStatus']);
  const navigation = useAppNavigation();
  const queueSummary = useQueueSummary();
  const signOut = useSignOut();
  return (
    <Section title={t('device')}>
      <ListGroup>
        <ListRow
          title={t('syncStatus:changes.title')}
          subtitle={queueSummary.message}
          leading={<IconTile icon={queueSummary.icon} tone={queueSummary.tone} />}
          onPress={() => navigation.navigate('PendingChanges')}
        />
        <AppearanceRow />
      </ListGroup>
      <Button
        label={t('syncStatus:signOut.action')}
        icon={LogOut}
        variant="secondary"
        onPress={signOut.run}
      />
    </Section>
  );
}
