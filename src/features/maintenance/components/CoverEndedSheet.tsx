import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phones';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useCompany, usePermission } from '../../../shared/sync';
import { ActionTiles, BottomSheet, Card, Notice, Text, useContactActions } from '../../../shared/ui';
import type { MaintenanceCover } from '../domain/maintenanceCover';

function BuilderContact(): ReactNode {
  const { name, phone, email } = useCompany();
  const contactActions = useContactActions({ phone, email });
  return (
    <>
      <Card className="gap-0.5">
        <Text variant="bodyStrong">{name}</Text>
        {phone ? (
          <Text selectable color="muted-foreground">
            {formatPhone(phone)}
          </Text>
        ) : null}
        {email ? (
          <Text selectable color="muted-foreground">
            {email}
          </Text>
        ) : null}
      </Card>
      {contactActions.length > 0 && <ActionTiles actions={contactActions} />}
    </>
  );
}

/** Refuses a new request. A customer is shown how else to reach the builder. */
export function CoverEndedSheet({ cover, onClose }: { cover: MaintenanceCover; onClose(): void }): ReactNode {
  const { t } = useTranslation('maintenance');
  const isStaff = usePermission('actAsStaff');
  return (
    <BottomSheet title={t('errors.maintenance_ended')} onClose={onClose}>
      <Text color="muted-foreground">{t('cover.refusal', { date: formatFullDate(cover.endsOn) })}</Text>
      {!isStaff && <BuilderContact />}
      <Notice tone="info" message={t(isStaff ? 'cover.staffWarranties' : 'cover.customerWarranties')} />
    </BottomSheet>
  );
}
