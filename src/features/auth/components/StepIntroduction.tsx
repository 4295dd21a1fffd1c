import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, Text, useIsCompactWindow } from '../../../shared/ui';

interface StepIntroductionProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, title, message }: StepIntroductionProps): ReactNode {
  const isCompact = useIsCompactWindow();
  return (
    <View className="gap-3 py-2">
      {!isCompact && <IconTile icon={icon} />}
      <View className="gap-1">
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text color="muted-foreground">{message}</Text>
      </View>
    </View>
  );
}
