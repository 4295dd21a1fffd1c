import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Voicemail from 'lucide-react-native/icons/voicemail';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { AddPill, Button, ListGroup, Section } from '../../../shared/ui';
import { HistoryRow } from './HistoryRow';

const INITIAL_ENTRY_COUNT = 4;
const PAGE_ENTRY_COUNT = 20;

// By call outcome or by new status.
const ENTRY_STYLES = {
  spoke: { icon: Phone, tone: 'info' },
  left_message: { icon: Voicemail, tone: 'neutral' },
  no_answer: { icon: PhoneMissed, tone: 'neutral' },
  new: { icon: RotateCcw, tone: 'neutral' },
  contacted: { icon: UserCheck, tone: 'neutral' },
  quoted: { icon: Send, tone: 'warning' },
  won: { icon: CircleCheck, tone: 'success' },
  lost: { icon: CircleX, tone: 'danger' },
} as const;

export function HistorySection({ lead, onLogCall }: { lead: Lead; onLogCall?(): void }): ReactNode {
  const { t } = useTranslation('leads');
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  const visibleEntries = lead.history.slice(-visibleCount).reverse();
  return (
    <Section
      title={t('history.title')}
      action={onLogCall && <AddPill label={t('call.log')} onPress={onLogCall} />}
    >
      <ListGroup>
        {visibleEntries.map(({ id, callOutcome, status, ...details }) => {
          const kind = callOutcome ?? status;
          return (
            kind && <HistoryRow key={id} title={t(`history.${kind}`)} {...ENTRY_STYLES[kind]} {...details} />
          );
        })}
        {lead.history.length > visibleCount ? (
          <Button
            label={t('history.showEarlier')}
            variant="link"
            onPress={() => setVisibleCount(visibleCount + PAGE_ENTRY_COUNT)}
          />
        ) : (
          <HistoryRow
            title={t('history.added')}
            icon={UserPlus}
            tone="neutral"
            actorId={lead.createdBy}
            occurredAt={lead.createdAt}
          />
        )}
      </ListGroup>
    </Section>
  );
}
