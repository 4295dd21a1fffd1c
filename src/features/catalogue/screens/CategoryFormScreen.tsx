import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, SubmitButton, TextField, useLastKnownRecord } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { Card, DetailHeader, House, MissingRecordScreen, Screen, useTheme } from '../../../shared/ui';
import { HOUSE_PART_VALUES } from '../domain/categorySchema';
import { useCategoryForm } from '../hooks/useCategoryForm';

function CategoryForm({ route }: ScreenProps<'ColourCategoryForm'>): ReactNode {
  const { t } = useTranslation(['catalogue', 'common']);
  const { colors } = useTheme();
  const form = useCategoryForm(route.params);
  const housePart = useWatch({ control: form.control, name: 'housePart' });
  const isNew = !route.params.categoryId;
  return (
    <Screen
      header={<DetailHeader title={t(isNew ? 'category.newTitle' : 'category.edit')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('category.name')}
        placeholder={t('category.namePlaceholder')}
        autoFocus={isNew}
      />
      <ChipsField
        form={form}
        name="housePart"
        label={t('category.housePart')}
        hint={t('category.housePartHint')}
        options={HOUSE_PART_VALUES.map(part => ({ value: part, label: t(`houseParts.${part}`) }))}
      />
      <Card isFlush>
        <House phase="complete" colors={housePart === 'none' ? {} : { [housePart]: colors.primary }} />
      </Card>
    </Screen>
  );
}

export function CategoryFormScreen({ route }: ScreenProps<'ColourCategoryForm'>): ReactNode {
  const { t } = useTranslation('catalogue');
  const { categoryId } = route.params;
  const category = useLastKnownRecord('colourCategory', categoryId);
  return categoryId && !category ? (
    <MissingRecordScreen title={t('category.edit')} />
  ) : (
    <CategoryForm route={route} />
  );
}
