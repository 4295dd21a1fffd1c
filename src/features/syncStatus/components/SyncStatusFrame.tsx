import clsx from 'clsx';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../../shared/navigation';
import { Icon, Text, TONES, useTheme } from '../../../shared/ui';
import { useRejectionToast } from '../hooks/useRejectionToast';
import { useSyncBanner } from '../hooks/useSyncBanner';

function SyncBanner(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const banner = useSyncBanner();
  if (!banner) {
    return null;
  }
  const { fillClass, contentColor } = TONES[banner.tone];
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('PendingChanges')}
      className={clsx('min-h-11 flex-row items-center gap-2 px-4 py-1.5 active:opacity-80', fillClass)}
    >
      <Icon icon={banner.icon} color={contentColor} size={16} />
      <Text variant="caption" color={contentColor} maxFontSizeMultiplier={1.5} className="flex-1">
        {banner.message}
      </Text>
      {banner.pendingCount > 0 && (
        <View
          role="status"
          aria-label={t('banner.badge', { count: banner.pendingCount })}
          className="min-h-6 min-w-6 items-center justify-center rounded-full px-1.5"
          style={{ backgroundColor: colors[contentColor] }}
        >
          <Text variant="captionStrong" color="background" maxFontSizeMultiplier={1.5}>
            {banner.pendingCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** Puts the banner above every screen. It takes over the top inset, so screens see none. */
export function SyncStatusFrame({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  useRejectionToast();
  return (
    <View className="flex-1" style={{ paddingTop: insets.top }}>
      <SyncBanner />
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}
