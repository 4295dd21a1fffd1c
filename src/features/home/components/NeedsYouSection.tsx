import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRoute } from '../../../shared/navigation';
import { IconTile, ListGroup, ListRow, Section } from '../../../shared/ui';
import type { CustomerTask } from '../hooks/customerTaskHooks';

export function NeedsYouSection({ tasks }: { tasks: CustomerTask[] }): ReactNode {
  const { t } = useTranslation('home');
  const openRoute = useOpenRoute();
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Section title={t('needsYou.title')}>
      <ListGroup>
        {tasks.map(({ key, title, subtitle, icon, isOverdue, route }) => (
          <ListRow
            key={key}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone={isOverdue ? 'danger' : 'warning'} />}
            onPress={() => openRoute(route)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
