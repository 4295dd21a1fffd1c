import type { LucideIcon } from 'lucide-react-native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsFirstSyncRunning } from '../../sync';
import { House, type HousePhase } from '../house/House';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** `children` are the buttons for the next step. */
interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  /** A whole tab is illustrated with the house, and anything smaller with an icon. */
  housePhase?: HousePhase;
  icon?: LucideIcon;
}

/** For a state that does not depend on which records the phone holds. */
export function StateMessage({ title, message, housePhase, icon, children }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-[400px] grow justify-center gap-5 self-center px-5 pb-12 pt-6">
      {housePhase && (
        <View className="overflow-hidden rounded-3xl">
          <House phase={housePhase} aspectRatio={2.05} />
        </View>
      )}
      {icon && (
        <View className="size-16 items-center justify-center self-center rounded-full bg-muted">
          <Icon icon={icon} color="muted-foreground" size={28} />
        </View>
      )}
      <View className="gap-2">
        <Text role="heading" variant={housePhase ? 'heading' : 'cardTitle'} className="text-center">
          {title}
        </Text>
        <Text color="muted-foreground" className="text-center">
          {message}
        </Text>
      </View>
      {children ? <View className="gap-3">{children}</View> : null}
    </View>
  );
}

/** Says that there is nothing to show, unless the first sync may still deliver it. */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  if (useIsFirstSyncRunning()) {
    return (
      <StateMessage
        icon={CloudDownload}
        title={t('states.syncingTitle')}
        message={t('states.syncingMessage')}
      />
    );
  }
  return <StateMessage {...props} />;
}

export function NoMatchesState(): ReactNode {
  const { t } = useTranslation();
  // The wrapper does not grow: centred in the list, the text would be behind the search keyboard.
  return (
    <View>
      <EmptyState icon={SearchX} title={t('states.noMatches')} message={t('states.noMatchesHint')} />
    </View>
  );
}
