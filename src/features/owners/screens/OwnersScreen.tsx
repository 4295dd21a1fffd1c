import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead, Member } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord, useRecordsBy } from '../../../shared/sync';
import { Button, DetailHeader, MissingRecordScreen, Notice, RecordHeading, Screen } from '../../../shared/ui';
import { AddOwnerSheet } from '../components/AddOwnerSheet';
import { OwnerCard } from '../components/OwnerCard';
import { useOwnersScreen } from '../hooks/useOwnersScreen';

function Owners({ lead, isAdding }: { lead: Lead; isAdding: boolean }): ReactNode {
  const { t } = useTranslation('owners');
  const {
    firstOwner,
    firstOwnerEmail,
    jointOwner,
    canEdit,
    isOffline,
    isAddSheetOpen,
    setIsAddSheetOpen,
    addOwner,
    removeOwner,
  } = useOwnersScreen(lead, isAdding);
  const [job] = useRecordsBy('job', 'leadId', lead.id);
  const address = job?.address ?? lead.siteAddress;

  function describeInvite(): string {
    if (!firstOwner) {
      return t('add.laterMessage');
    }
    return job?.isEmailHeld ? t('add.heldMessage') : t('add.nowMessage', { name: firstOwner.name });
  }

  function getRemoveHandler(owner: Member | undefined): (() => void) | undefined {
    return canEdit && jointOwner && owner ? () => removeOwner.run(owner) : undefined;
  }

  return (
    <Screen
      isRefreshable
      header={<DetailHeader title={t('title')} />}
      footer={
        canEdit &&
        !jointOwner && <Button label={t('addLink')} icon={UserPlus} onPress={() => setIsAddSheetOpen(true)} />
      }
    >
      <RecordHeading
        title={address ? splitAddress(address).street : lead.name}
        subtitle={firstOwner ? null : t('beforeQuote')}
      />
      {canEdit && isOffline && <Notice tone="warning" message={t('offline')} />}
      <OwnerCard
        leadId={lead.id}
        name={firstOwner?.name ?? lead.name}
        email={firstOwnerEmail}
        member={firstOwner}
        onRemove={getRemoveHandler(firstOwner)}
      />
      {jointOwner && (
        <OwnerCard
          leadId={lead.id}
          name={jointOwner.name}
          email={jointOwner.email}
          member={firstOwner && jointOwner}
          onRemove={getRemoveHandler(jointOwner)}
        />
      )}
      {jointOwner ? (
        <Notice tone="neutral" icon={Users} message={t('joint')} />
      ) : (
        <Notice tone="info" icon={Users} title={t('single.title')} message={t('single.message')} />
      )}
      {!canEdit && <Notice tone="neutral" message={t('readOnly')} />}
      {isAddSheetOpen && (
        <AddOwnerSheet message={describeInvite()} onAdd={addOwner} onClose={() => setIsAddSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function OwnersScreen({ route }: ScreenProps<'Owners'>): ReactNode {
  const { t } = useTranslation('owners');
  const lead = useRecord('lead', route.params.leadId);
  return lead ? (
    <Owners lead={lead} isAdding={route.params.isAdding ?? false} />
  ) : (
    <MissingRecordScreen title={t('title')} />
  );
}
