import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, type Tone, TONES } from '../../../shared/ui';
import type { PortalAccess } from '../../quotes';

const APPEARANCES: Record<PortalAccess, { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Clock, tone: 'neutral' },
  invited: { icon: Mail, tone: 'warning' },
  expired: { icon: CircleAlert, tone: 'danger' },
  joined: { icon: Check, tone: 'success' },
  deactivated: { icon: Lock, tone: 'neutral' },
  deleted: { icon: Lock, tone: 'neutral' },
};

export function AccessLine({ access }: { access: PortalAccess }): ReactNode {
  const { t } = useTranslation('quotes');
  const { icon, tone } = APPEARANCES[access];
  const color = TONES[tone].contentColor;
  return (
    <View className="min-h-11 shrink flex-row items-center gap-2">
      <Icon icon={icon} color={color} size={16} />
      <Text variant="secondaryStrong" color={color} className="shrink">
        {t(`recipient.access.${access}`)}
      </Text>
    </View>
  );
}
