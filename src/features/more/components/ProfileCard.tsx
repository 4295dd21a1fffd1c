import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getInitials } from '../../../shared/domain/text';
import { useCurrentMember } from '../../../shared/sync';
import { Card, StatusPill, Text } from '../../../shared/ui';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { name, email, role } = useCurrentMember();
  return (
    <Card className="flex-row items-center gap-4">
      <View aria-hidden className="size-16 items-center justify-center rounded-full bg-primary">
        <Text variant="heading" color="on-primary" maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {email}
        </Text>
        {role !== 'customer' && (
          <View className="items-start pt-1.5">
            <StatusPill label={t(`roles.${role}`)} tone="info" />
          </View>
        )}
      </View>
    </Card>
  );
}
