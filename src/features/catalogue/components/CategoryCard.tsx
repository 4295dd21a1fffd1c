import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColourCategory } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useIsPending } from '../../../shared/sync';
import { Card, Icon, ListRow, PendingPill } from '../../../shared/ui';
import { useCategoryOptions } from '../hooks/useCategoryOptions';
import { Swatch } from './Swatch';

const MAX_SWATCH_COUNT = 10;

export function CategoryCard({ category }: { category: ColourCategory }): ReactNode {
  const navigation = useAppNavigation();
  const { options, summary } = useCategoryOptions(category);
  const isPending = useIsPending(category.id);
  const previewOptions = options.filter(option => option.active).slice(0, MAX_SWATCH_COUNT);
  return (
    <Card isFlush onPress={() => navigation.navigate('ColourCategory', { categoryId: category.id })}>
      <View className="flex-row gap-px">
        {previewOptions.map(({ id, hex, imagePath }) => (
          <Swatch key={id} hex={hex} imagePath={imagePath} className="h-12 flex-1" />
        ))}
      </View>
      <ListRow
        title={category.name}
        subtitle={summary}
        summary={isPending && <PendingPill recordId={category.id} />}
        trailing={!isPending && <Icon icon={ChevronRight} color="muted-foreground" />}
      />
    </Card>
  );
}
