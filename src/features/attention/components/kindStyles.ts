import type { LucideIcon } from 'lucide-react-native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Palette from 'lucide-react-native/icons/palette';
import Receipt from 'lucide-react-native/icons/receipt';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Tone } from '../../../shared/ui';
import type { AttentionKind } from '../domain/attentionKinds';

export const KIND_STYLES: Record<AttentionKind, { icon: LucideIcon; tone: Tone }> = {
  urgentRequests: { icon: TriangleAlert, tone: 'danger' },
  lateStages: { icon: ClockAlert, tone: 'danger' },
  overdueClaims: { icon: HandCoins, tone: 'danger' },
  overdueColours: { icon: Palette, tone: 'danger' },
  draftClaims: { icon: Receipt, tone: 'warning' },
  waitingVariations: { icon: FilePenLine, tone: 'warning' },
  unassignedRequests: { icon: Wrench, tone: 'warning' },
};
