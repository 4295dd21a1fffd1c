import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Section } from '../lists/Section';
import { Text } from '../Text';
import { Card } from './Card';

const MARKERS = {
  check: <Icon icon={Check} color="on-success" size={18} />,
  cross: <Icon icon={X} color="muted-foreground" size={18} />,
};

interface TextSectionProps {
  title: string;
  text: string;
  /** Precedes each paragraph. */
  marker?: keyof typeof MARKERS;
}

/** A titled card in which each line of `text` is a paragraph. */
export function TextSection({ title, text, marker }: TextSectionProps): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-2.5">
        {text.split(/\s*\n\s*/).map((paragraph, index) => (
          <View key={index} className="flex-row gap-2.5">
            {marker ? <View className="pt-0.5">{MARKERS[marker]}</View> : null}
            <Text selectable className="flex-1">
              {paragraph}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
