import type { ReactNode } from 'react';
import { Text } from '../../../shared/ui';

export function UnitSuffix({ unit }: { unit: string }): ReactNode {
  return (
    <Text color="muted-foreground" maxFontSizeMultiplier={1.2} className="pr-3.5">
      {unit}
    </Text>
  );
}
