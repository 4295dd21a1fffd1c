import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, Suspense, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { UnreadBadge } from '../features/updates';
import type { TabParams } from '../shared/navigation';
import { Icon, Text } from '../shared/ui';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Leads: Users,
  Quotes: FileText,
  Jobs: HardHat,
  Maintenance: Wrench,
  More: Ellipsis,
  Home: House,
  Colours: Palette,
  Progress: ListChecks,
  Requests: Wrench,
};

/** Tabs grow with their labels, so "Maintenance" is not truncated on a 320-point screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      // iOS has no trait for a tab. VoiceOver reads the children of a tab bar as tabs.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const color = index === state.index ? 'link' : 'muted-foreground';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
            className="grow items-center gap-1 pb-2 pt-2.5 active:opacity-60"
          >
            <View>
              <Icon icon={TAB_ICONS[name]} color={color} size={24} />
              <Suspense>{name === 'More' && <UnreadBadge className="-right-3 -top-1.5" />}</Suspense>
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="min-w-14 text-center"
            >
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
