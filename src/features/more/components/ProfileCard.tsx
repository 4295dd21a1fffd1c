import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getInitials } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentMember } from '../../../shared/sync';
import { Card, Icon, PendingPill, StatusPill, Text, useIsCompactWindow } from '../../../shared/ui';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactWindow();
  const { id, name, email, role } = useCurrentMember();
  return (
    <Card className="flex-row items-center gap-4" onPress={() => navigation.navigate('Profile')}>
      {!isCompact && (
        <View aria-hidden className="size-16 items-center justify-center rounded-full bg-primary">
          <Text variant="heading" color="on-primary" maxFontSizeMultiplier={1.2}>
            {getInitials(name)}
          </Text>
        </View>
      )}
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {email}
        </Text>
        <View className="flex-row flex-wrap gap-1.5 pt-1.5">
          <StatusPill label={t(`roles.${role}`)} tone="info" />
          <PendingPill recordId={id} />
        </View>
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" />
    </Card>
  );
}
