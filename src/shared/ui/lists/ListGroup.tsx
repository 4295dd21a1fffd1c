import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../display/Card';

/** A card of divided rows. A list that can grow long belongs in `ListScreen`. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-border' : 'border-border'}>
          {row}
        </View>
      ))}
    </Card>
  );
}
