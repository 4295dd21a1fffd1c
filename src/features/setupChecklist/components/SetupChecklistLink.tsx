import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRoute } from '../../../shared/navigation';
import { IconTile, ListGroup, ListRow } from '../../../shared/ui';
import { useSetupChecklist } from '../hooks/setupHooks';

/** Leads a new admin from their first tab to the checklist under More. */
export function SetupChecklistLink(): ReactNode {
  const { t } = useTranslation('setupChecklist');
  const openRoute = useOpenRoute();
  const { isVisible } = useSetupChecklist();
  return (
    isVisible && (
      <ListGroup>
        <ListRow
          title={t('link.title')}
          subtitle={t('link.subtitle')}
          leading={<IconTile icon={ListChecks} />}
          onPress={() => openRoute({ name: 'Tabs', params: { screen: 'More' } })}
        />
      </ListGroup>
    )
  );
}
