import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColourCategory } from '../../../shared/domain/records';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  EmptyState,
  MissingRecordScreen,
  PendingPill,
  RecordHeading,
  ScreenFrame,
} from '../../../shared/ui';
import { CatalogueOption } from '../components/CatalogueOption';
import { OptionGrid } from '../components/OptionGrid';
import { useCategoryDetail } from '../hooks/useCategoryDetail';

function CategoryDetail({ category }: { category: ColourCategory }): ReactNode {
  const { t } = useTranslation('catalogue');
  const { options, summary, canEdit, menuActions, addOption } = useCategoryDetail(category);
  return (
    <ScreenFrame
      header={<DetailHeader title={t('category.title')} menuActions={menuActions} />}
      footer={canEdit && <Button label={t('option.add')} icon={Plus} onPress={addOption} />}
    >
      <OptionGrid
        options={options}
        renderOption={option => <CatalogueOption option={option} canEdit={canEdit} />}
        emptyState={
          <EmptyState icon={Palette} title={t('category.emptyTitle')} message={t('category.emptyMessage')} />
        }
      >
        <View className="pt-2.5">
          <RecordHeading
            title={category.name}
            subtitle={summary}
            action={<PendingPill recordId={category.id} />}
          />
        </View>
      </OptionGrid>
    </ScreenFrame>
  );
}

export function CategoryScreen({ route }: ScreenProps<'ColourCategory'>): ReactNode {
  const { t } = useTranslation('catalogue');
  const category = useRecord('colourCategory', route.params.categoryId);
  return category ? (
    <CategoryDetail category={category} />
  ) : (
    <MissingRecordScreen title={t('category.title')} />
  );
}
