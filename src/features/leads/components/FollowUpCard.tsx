import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { Avatar, BottomSheet, IconTile, ListGroup, ListRow, OptionSheet } from '../../../shared/ui';
import { useFollowUpCard } from '../hooks/useFollowUpCard';
import { FollowUpChips } from './FollowUpChips';

/** When the lead is next followed up, and by whom. */
export function FollowUpCard({ lead, canEdit }: { lead: Lead; canEdit: boolean }): ReactNode {
  const { t } = useTranslation('leads');
  const { followUp, consultantName, consultantOptions, dateSheet, consultantSheet, saveFields } =
    useFollowUpCard(lead);
  return (
    <>
      <ListGroup>
        <ListRow
          title={followUp.title}
          subtitle={followUp.subtitle}
          leading={<IconTile icon={CalendarClock} tone={followUp.tone} />}
          onPress={canEdit ? dateSheet.open : undefined}
        />
        <ListRow
          title={consultantName}
          subtitle={t('fields.assigneeId')}
          leading={<Avatar name={consultantName} />}
          onPress={canEdit ? consultantSheet.open : undefined}
        />
      </ListGroup>
      {dateSheet.isOpen && (
        <BottomSheet title={t('fields.followUpOn')} onClose={dateSheet.close}>
          <FollowUpChips
            label={t('fields.followUpOn')}
            date={lead.followUpOn}
            onChange={followUpOn => saveFields({ followUpOn })}
          />
        </BottomSheet>
      )}
      {consultantSheet.isOpen && (
        <OptionSheet
          title={t('fields.assigneeId')}
          options={consultantOptions}
          value={lead.assigneeId}
          onSelect={assigneeId => saveFields({ assigneeId })}
          onClose={consultantSheet.close}
        />
      )}
    </>
  );
}
