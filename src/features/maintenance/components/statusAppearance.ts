import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Hammer from 'lucide-react-native/icons/hammer';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../../shared/ui';
import type { RequestStatus } from '../domain/requestStatus';

export const STATUS_APPEARANCES: Record<RequestStatus, { icon: LucideIcon; tone: Tone }> = {
  open: { icon: Wrench, tone: 'warning' },
  scheduled: { icon: CalendarClock, tone: 'info' },
  in_progress: { icon: Hammer, tone: 'info' },
  resolved: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
};
