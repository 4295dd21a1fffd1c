import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../lists/ListGroup';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <View className="size-11 rounded-full bg-muted" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-2/5 rounded-full bg-muted" />
              <View className="h-3 w-3/5 rounded-full bg-muted" />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
