import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lead } from '../../../shared/domain/records';
import { useLastKnownRecord } from '../../../shared/forms';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import type { RouteParams, ScreenProps } from '../../../shared/navigation';
import {
  Button,
  DetailHeader,
  ListGroup,
  MissingRecordScreen,
  Notice,
  RecordHeading,
  StatusPill,
  Text,
  useIsCompactWindow,
  useTheme,
} from '../../../shared/ui';
import { SaveAsTemplateSheet, TemplatePickerSheet, TemplateShortcuts } from '../../houseTemplates';
import { LineItemList, TotalBanner } from '../../lineItems';
import { ChangesRow } from '../components/ChangesRow';
import { ChangesSheet } from '../components/ChangesSheet';
import { ConditionsFormSheet } from '../components/ConditionsFormSheet';
import { ConditionsRow } from '../components/ConditionsRow';
import { DiscountSheet } from '../components/DiscountSheet';
import { formatQuoteTitle, formatSiteLabel, summarizeConditions } from '../components/quoteLabels';
import { SendQuoteSheet } from '../components/SendQuoteSheet';
import { SubtotalRows } from '../components/SubtotalRows';
import { useQuoteEditor } from '../hooks/useQuoteEditor';
import { useIsEditedQuoteLoading } from '../hooks/useWorkingCopy';

function QuoteEditor({ lead, params }: { lead: Lead; params: RouteParams['QuoteEditor'] }): ReactNode {
  const { t } = useTranslation(['quotes', 'common']);
  // In a compact window, `detailRows` and `subtotalRows` follow the items, which would otherwise be out of view.
  const isCompact = useIsCompactWindow();
  const { isLargeText } = useTheme();
  const editor = useQuoteEditor(params);
  const { fields, totals, notice, previousVersion, templates, saveDraft, editFields } = editor;
  const { conditionsSheet, discountSheet, sendSheet } = editor;
  const changesSheet = useDisclosure();
  const hasItems = fields.items.length > 0;
  const detailRows = hasItems && (
    <ListGroup>
      <ConditionsRow subtitle={summarizeConditions(fields)} onPress={conditionsSheet.open} />
      {previousVersion && (
        <ChangesRow previousVersion={previousVersion} total={totals.total} onPress={changesSheet.open} />
      )}
    </ListGroup>
  );
  const conditionsAction = { label: t('conditions.title'), icon: ScrollText, onPress: conditionsSheet.open };
  const menuActions = isCompact ? [conditionsAction, ...editor.menuActions] : editor.menuActions;
  const subtotalRows = (
    <SubtotalRows subtotal={totals.subtotal} discount={fields.discount} onEditDiscount={discountSheet.open} />
  );
  return (
    <>
      <LineItemList
        items={fields.items}
        onChange={items => editFields({ items })}
        header={<DetailHeader title={formatQuoteTitle(editor.number)} menuActions={menuActions} />}
        trailingContent={
          <>
            {!hasItems && <Text variant="secondary">{t('editor.emptyHint')}</Text>}
            {isCompact && subtotalRows}
            {isCompact && detailRows}
          </>
        }
        footer={
          <>
            {!isCompact && subtotalRows}
            <TotalBanner total={totals.total} />
            <View className="flex-row gap-2.5">
              <Button
                label={t(isCompact ? 'common:actions.save' : 'editor.save')}
                variant="secondary"
                onPress={saveDraft.run}
                className="grow"
              />
              <Button
                label={t(isLargeText ? 'editor.sendShort' : 'editor.send')}
                icon={Send}
                onPress={editor.requestSend}
                className="shrink grow-[2]"
              />
            </View>
          </>
        }
      >
        <RecordHeading
          title={lead.name}
          subtitle={formatSiteLabel(lead.siteAddress, editor.version)}
          action={
            editor.isDirty ? (
              <StatusPill label={t('editor.unsaved')} tone="warning" />
            ) : (
              <StatusPill label={t('status.draft')} tone="neutral" />
            )
          }
        />
        {notice && (
          <Notice
            tone={notice === 'restored' ? 'info' : 'warning'}
            message={t(`editor.notices.${notice}`, { version: editor.version })}
          />
        )}
        {!hasItems && (
          <TemplateShortcuts onSelect={templates.applyTemplate} onShowAll={templates.pickerSheet.open} />
        )}
        {!isCompact && detailRows}
      </LineItemList>
      {changesSheet.isOpen && previousVersion && (
        <ChangesSheet
          previousVersion={previousVersion}
          fields={fields}
          total={totals.total}
          onClose={changesSheet.close}
        />
      )}
      {conditionsSheet.isOpen && (
        <ConditionsFormSheet conditions={fields} onSave={editFields} onClose={conditionsSheet.close} />
      )}
      {templates.pickerSheet.isOpen && (
        <TemplatePickerSheet onSelect={templates.applyTemplate} onClose={templates.pickerSheet.close} />
      )}
      {templates.saveSheet.isOpen && (
        <SaveAsTemplateSheet source={fields} onClose={templates.saveSheet.close} />
      )}
      {discountSheet.isOpen && (
        <DiscountSheet
          subtotal={totals.subtotal}
          discount={fields.discount}
          onSave={discount => editFields({ discount })}
          onClose={discountSheet.close}
        />
      )}
      {sendSheet.isOpen && (
        <SendQuoteSheet
          lead={lead}
          fields={fields}
          total={totals.total}
          onSend={editor.confirmSend}
          onClose={sendSheet.close}
        />
      )}
    </>
  );
}

export function QuoteEditorScreen({ route }: ScreenProps<'QuoteEditor'>): ReactNode {
  const { t } = useTranslation('quotes');
  const lead = useLastKnownRecord('lead', route.params.leadId);
  const isQuoteLoading = useIsEditedQuoteLoading(route.params);
  return lead && !isQuoteLoading ? (
    <QuoteEditor lead={lead} params={route.params} />
  ) : (
    <MissingRecordScreen title={t('title')} />
  );
}
