import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { type Tone, TONES } from '../theme/tones';

const DEFAULT_ICONS = {
  neutral: Info,
  info: Info,
  warning: CircleAlert,
  success: CircleCheck,
  danger: CircleAlert,
};

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
}

export function Notice({ tone, title, message, icon, children }: NoticeProps): ReactNode {
  const { fillClass, contentColor } = TONES[tone];
  // On a phone, the alert role alone announces nothing.
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={clsx('flex-row gap-2.5 rounded-xl p-3', fillClass)}
    >
      <Icon icon={icon ?? DEFAULT_ICONS[tone]} color={contentColor} />
      <View className="flex-1">
        {title ? (
          <Text variant="secondaryStrong" color={contentColor}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={contentColor}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
