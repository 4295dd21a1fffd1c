import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Variation } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { SubmitButton, TextField } from '../../../shared/forms';
import type { RouteParams, ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { Button, DetailHeader, Notice, useTheme } from '../../../shared/ui';
import { LineItemList, ReadOnlyLineList, TotalBanner } from '../../lineItems';
import { VariationDetail } from '../components/VariationDetail';
import { useContract } from '../hooks/contractHooks';
import { useVariationEditor } from '../hooks/useVariationEditor';
import { useWithdrawActions } from '../hooks/useWithdrawActions';

interface VariationEditorProps {
  params: RouteParams['VariationEditor'];
  variation: Variation | undefined;
  onWithdrawn(): void;
}

function VariationEditor({ params, variation, onWithdrawn }: VariationEditorProps): ReactNode {
  const { t } = useTranslation(['variations', 'common']);
  const { isLargeText } = useTheme();
  const contract = useContract(params.jobId);
  const menuActions = useWithdrawActions(variation, onWithdrawn);
  const { form, items, total, setItems, saveDraft } = useVariationEditor(params, variation);
  const title = variation ? t('numberedTitle', { number: variation.number }) : t('editor.newTitle');
  const listProps = {
    items,
    header: (
      <DetailHeader
        title={title}
        subtitle={contract && splitAddress(contract.job.address).street}
        menuActions={menuActions}
      />
    ),
    // Not in the footer, which rises with the keyboard and would then cover the fields.
    trailingContent: <TotalBanner total={total} snapshot={contract?.snapshot} />,
    footer: (
      <View className="flex-row items-end gap-2.5">
        <Button
          label={t(isLargeText ? 'common:actions.save' : 'editor.save')}
          variant="secondary"
          onPress={saveDraft}
          className="flex-1"
        />
        <View className="flex-1 gap-3">
          <SubmitButton form={form} label={t('editor.send')} icon={Send} />
        </View>
      </View>
    ),
  };
  const fields = (
    <>
      <TextField
        form={form}
        name="reason"
        label={t('editor.reason')}
        placeholder={t('editor.reasonPlaceholder')}
        className="max-h-32"
        multiline
      />
      <TextField
        form={form}
        name="extraWorkingDays"
        label={t('editor.extraDays')}
        placeholder="0"
        inputMode="numeric"
        isOptional
      />
    </>
  );

  if (variation && variation.source !== 'manual') {
    return (
      <ReadOnlyLineList {...listProps}>
        {fields}
        <Notice tone="info" message={t(`editor.calculated.${variation.source}`)} />
      </ReadOnlyLineList>
    );
  }
  return (
    <LineItemList {...listProps} onChange={setItems}>
      {variation && variation.status !== 'draft' && <Notice tone="warning" message={t('editor.detached')} />}
      {fields}
    </LineItemList>
  );
}

export function VariationEditorScreen({ route }: ScreenProps<'VariationEditor'>): ReactNode {
  const variation = useRecord('variation', route.params.variationId);
  const [isWithdrawn, setIsWithdrawn] = useState(false);
  // Saving calculated lines as a new manual variation would charge for their source twice.
  if (variation && (isWithdrawn || (variation.source !== 'manual' && variation.status !== 'draft'))) {
    return <VariationDetail variation={variation} />;
  }
  return (
    <VariationEditor params={route.params} variation={variation} onWithdrawn={() => setIsWithdrawn(true)} />
  );
}
