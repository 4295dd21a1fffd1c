import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, Text } from '../../../shared/ui';

interface StepIntroductionProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, title, message }: StepIntroductionProps): ReactNode {
  return (
    <View className="gap-3 py-2">
      <IconTile icon={icon} />
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="muted-foreground">{message}</Text>
      </View>
    </View>
  );
}
