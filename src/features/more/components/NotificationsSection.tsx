import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, Section } from '../../../shared/ui';
import { EmailUpdatesRow, PhoneAlertsRow } from '../../updates';

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation('more');
  return (
    <Section title={t('notifications')}>
      <ListGroup>
        <EmailUpdatesRow />
        <PhoneAlertsRow />
      </ListGroup>
    </Section>
  );
}
