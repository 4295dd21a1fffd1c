import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type PropsWithChildren, type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useQueueEntries, useWorkspace } from '../../../shared/sync';
import { Icon, IconTile, Text, type Tone, useTheme } from '../../../shared/ui';

interface FileAttributeProps {
  icon: LucideIcon;
  label: string;
  color?: 'muted-foreground' | 'on-success' | 'on-warning' | 'link';
}

export function FileAttribute({ icon, label, color = 'muted-foreground' }: FileAttributeProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon icon={icon} color={color} size={14} />
      <Text variant="caption" color={color} className="shrink" isAmount>
        {label}
      </Text>
    </View>
  );
}

function Availability({ fileName }: { fileName: string }): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { localNames, progressByName } = useWorkspace().documents;
  const isLocal = useSyncExternalStore(localNames.subscribe, () => localNames.getValue().has(fileName));
  const fraction = useSyncExternalStore(progressByName.subscribe, () =>
    progressByName.getValue().get(fileName),
  );
  const isQueued = useQueueEntries().some(
    entry => entry.status === 'pending' && entry.documentUpload?.name === fileName,
  );
  if (fraction !== undefined) {
    const label = t(isLocal ? 'availability.uploading' : 'availability.downloading', {
      percent: Math.floor(fraction * 100),
    });
    return <FileAttribute icon={isLocal ? CloudUpload : CloudDownload} color="link" label={label} />;
  }
  if (isQueued) {
    return <FileAttribute icon={Clock} color="on-warning" label={t('common:states.waitingToSend')} />;
  }
  return isLocal ? (
    <FileAttribute icon={CircleCheck} color="on-success" label={t('availability.local')} />
  ) : (
    <FileAttribute icon={CloudDownload} label={t('availability.remote')} />
  );
}

/** `children` are further attributes. */
interface FileRowProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  tone?: Tone;
  fileName: string;
  /** A control beside the row's own touch target. */
  action?: ReactNode;
  onPress(): void;
}

/** A list row that says whether its file is on the phone. */
export function FileRow({
  title,
  subtitle,
  icon,
  tone,
  fileName,
  action,
  onPress,
  children,
}: FileRowProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        onPress={() => onPress()}
        className={clsx('flex-1 flex-row items-center gap-3 py-3 pl-4 active:bg-muted', !action && 'pr-4')}
      >
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <View className="flex-1">
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="secondary">{subtitle}</Text>
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-0.5 pt-1">
            <Availability fileName={fileName} />
            {children}
          </View>
        </View>
        {!action && <Icon icon={ChevronRight} color="muted-foreground" />}
      </Pressable>
      {action ? <View className="pr-1">{action}</View> : null}
    </View>
  );
}
