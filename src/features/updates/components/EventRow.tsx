import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Hammer from 'lucide-react-native/icons/hammer';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Palette from 'lucide-react-native/icons/palette';
import Receipt from 'lucide-react-native/icons/receipt';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import type { EventRecord } from '../../../shared/domain/records';
import { IconTile, ListRow, type Tone } from '../../../shared/ui';
import { useEventSubtitle } from '../hooks/useEventSubtitle';
import { useEventTitle } from '../hooks/useEventTitle';
import { useOpenEvent } from '../hooks/useOpenEvent';

const EVENT_ICONS: Record<EventRecord['kind'], { icon: LucideIcon; tone: Tone }> = {
  quote_sent: { icon: FileText, tone: 'info' },
  quote_accepted: { icon: FileCheck, tone: 'success' },
  quote_declined: { icon: FileX, tone: 'danger' },
  job_created: { icon: HardHat, tone: 'info' },
  owner_added: { icon: UserPlus, tone: 'info' },
  owner_removed: { icon: UserMinus, tone: 'neutral' },
  stage_started: { icon: Hammer, tone: 'info' },
  stage_completed: { icon: Check, tone: 'success' },
  stage_reopened: { icon: RotateCcw, tone: 'warning' },
  delay_shared: { icon: CalendarClock, tone: 'warning' },
  note_shared: { icon: Camera, tone: 'info' },
  document_shared: { icon: FileText, tone: 'info' },
  document_revised: { icon: FileText, tone: 'warning' },
  colours_due: { icon: Palette, tone: 'warning' },
  colours_overdue: { icon: Palette, tone: 'danger' },
  colours_submitted: { icon: Palette, tone: 'success' },
  colours_unlocked: { icon: Palette, tone: 'warning' },
  variation_sent: { icon: FilePenLine, tone: 'warning' },
  variation_approved: { icon: FileCheck, tone: 'success' },
  variation_declined: { icon: FileX, tone: 'danger' },
  variation_withdrawn: { icon: FileX, tone: 'neutral' },
  claim_issued: { icon: Receipt, tone: 'warning' },
  claim_voided: { icon: Receipt, tone: 'neutral' },
  payment_recorded: { icon: Banknote, tone: 'success' },
  opening_balance_corrected: { icon: Banknote, tone: 'info' },
  payment_corrected: { icon: Banknote, tone: 'info' },
  payment_deleted: { icon: Banknote, tone: 'warning' },
  handover_ready: { icon: KeyRound, tone: 'warning' },
  handover_signed: { icon: KeyRound, tone: 'success' },
  request_raised: { icon: Wrench, tone: 'warning' },
  request_assigned: { icon: Wrench, tone: 'info' },
  request_status_changed: { icon: Wrench, tone: 'info' },
  request_commented: { icon: MessageSquare, tone: 'info' },
};

export function EventRow({
  event,
  isInJobHistory = false,
}: {
  event: EventRecord;
  isInJobHistory?: boolean;
}): ReactNode {
  const title = useEventTitle(event);
  const subtitle = useEventSubtitle(event, isInJobHistory);
  const openEvent = useOpenEvent();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      // A reopened stage's reason is shown nowhere else.
      maxLineCount={isInJobHistory ? 0 : 3}
      leading={<IconTile {...EVENT_ICONS[event.kind]} />}
      onPress={() => openEvent(event)}
    />
  );
}
