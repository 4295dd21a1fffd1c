import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDisclosure } from '../../lib/useDisclosure';
import { useAppNavigation } from '../../navigation';
import { IconButton } from '../buttons/IconButton';
import { ActionSheet, type MenuAction } from '../overlays/ActionSheet';
import { Text } from '../Text';

interface TitleProps {
  title: string;
  subtitle?: string | null;
  action?: ReactNode;
}

function TitleRow({
  title,
  subtitle,
  action,
  variant,
}: TitleProps & { variant: 'title' | 'heading' }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant={variant} numberOfLines={3} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      {action}
    </View>
  );
}

export function TabHeader(props: TitleProps): ReactNode {
  return (
    <View className="px-5 pb-2 pt-3">
      <TitleRow {...props} variant="title" />
    </View>
  );
}

/** Names the record at the top of a detail screen's content. */
export function RecordHeading(props: TitleProps): ReactNode {
  return <TitleRow {...props} variant="heading" />;
}

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown in a sheet behind the "More options" button. */
  menuActions?: MenuAction[];
  action?: ReactNode;
}

export function DetailHeader({ title, subtitle, menuActions = [], action }: DetailHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 border-b border-border px-2.5">
      <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={navigation.goBack} />
      <View className="flex-1 py-1">
        <Text
          role="heading"
          variant="cardTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4} className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row">
        {action}
        {menuActions.length > 0 && (
          <IconButton icon={Ellipsis} label={t('actions.more')} onPress={menu.open} />
        )}
      </View>
      {menu.isOpen && <ActionSheet title={title} actions={menuActions} onClose={menu.close} />}
    </View>
  );
}
