import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Variation } from '../../../shared/domain/records';
import { Text } from '../../../shared/ui';
import { VariationStatusPill } from './VariationStatusPill';

const MAX_HEADING_LENGTH = 80;

/** Unlike `RecordHeading`, it never truncates: the reason is part of what the customer signs. */
export function VariationHeading({
  variation,
  caption,
}: {
  variation: Variation;
  caption: string;
}): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" className="flex-1">
          {caption}
        </Text>
        <VariationStatusPill variation={variation} />
      </View>
      <Text role="heading" variant={variation.reason.length > MAX_HEADING_LENGTH ? 'body' : 'heading'}>
        {variation.reason}
      </Text>
    </View>
  );
}
