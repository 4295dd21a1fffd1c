import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFirstName } from '../../../shared/domain/text';
import { useCompany, useCurrentMember } from '../../../shared/sync';
import { Card, House, Text } from '../../../shared/ui';

export function WelcomeCard(): ReactNode {
  const { t } = useTranslation('staff');
  const member = useCurrentMember();
  const company = useCompany();
  return (
    <Card isFlush>
      <House phase="frame" aspectRatio={2.2} />
      <View className="gap-1 p-4">
        <Text role="heading" variant="heading">
          {t('welcome.title', { name: getFirstName(member.name) })}
        </Text>
        <Text color="muted-foreground">{t('welcome.message', { companyName: company.name })}</Text>
      </View>
    </Card>
  );
}
