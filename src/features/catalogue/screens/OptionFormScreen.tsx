import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MoneyField,
  PhotoField,
  SubmitButton,
  SwitchField,
  TextField,
  useLastKnownRecord,
} from '../../../shared/forms';
import type { RouteParams, ScreenProps } from '../../../shared/navigation';
import { DetailHeader, ListGroup, MissingRecordScreen, Screen } from '../../../shared/ui';
import { PaletteField } from '../components/PaletteField';
import { Swatch } from '../components/Swatch';
import { parseHex } from '../domain/hexColours';
import { useOptionForm } from '../hooks/useOptionForm';

interface OptionFormProps {
  title: string;
  params: RouteParams['ColourOptionForm'];
}

function OptionForm({ title, params }: OptionFormProps): ReactNode {
  const { t } = useTranslation(['catalogue', 'common']);
  const form = useOptionForm(params);
  const hex = parseHex(useWatch({ control: form.control, name: 'hex' }));
  return (
    <Screen
      header={<DetailHeader title={title} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <TextField
        form={form}
        name="name"
        label={t('option.name')}
        placeholder={t('option.namePlaceholder')}
        autoFocus={!params.optionId}
      />
      <PaletteField
        selectedHex={hex}
        onSelect={newHex => form.setValue('hex', newHex, { shouldDirty: true, shouldValidate: true })}
      />
      <TextField
        form={form}
        name="hex"
        nextName="upgradePrice"
        label={t('option.hex')}
        placeholder={t('option.hexPlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        leading={<Swatch hex={hex} className="size-7 rounded-lg border border-border" />}
      />
      <MoneyField
        form={form}
        name="upgradePrice"
        label={t('option.price')}
        hint={t('option.priceHint')}
        isOptional
      />
      <PhotoField
        form={form}
        name="imagePaths"
        label={t('option.photo')}
        hint={t('option.photoHint')}
        maxCount={1}
        isOptional
      />
      <ListGroup>
        <SwitchField form={form} name="active" label={t('option.active')} hint={t('option.activeHint')} />
      </ListGroup>
    </Screen>
  );
}

export function OptionFormScreen({ route: { params } }: ScreenProps<'ColourOptionForm'>): ReactNode {
  const { t } = useTranslation('catalogue');
  const category = useLastKnownRecord('colourCategory', params.categoryId);
  const option = useLastKnownRecord('colourOption', params.optionId);
  const title = t(params.optionId ? 'option.edit' : 'option.newTitle');
  const isMissing = params.optionId ? !option : !category;
  return isMissing ? <MissingRecordScreen title={title} /> : <OptionForm title={title} params={params} />;
}
