import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../shared/domain/records';
import { translateErrorCode } from '../../../shared/i18n/translateError';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { useMutate, useRecordsBy, useToday } from '../../../shared/sync';
import { type AsyncAction, type MenuAction, useAction, useConfirm, useToast } from '../../../shared/ui';
import { deleteQuote } from '../application/draftMutations';
import { addLeadEmail, sendQuote } from '../application/sendMutations';
import { toQuoteConditions } from '../domain/quoteFields';
import { findSaveError, findSendError, hasNewerVersion, type QuoteErrorCode } from '../domain/quoteRules';
import { calculateQuoteTotals, type QuoteTotals } from '../domain/quoteTotals';
import { findAcceptedVersion, findPreviousSentVersion, predictNextVersion } from '../domain/quoteVersions';
import { isValidOn } from '../domain/validity';
import { type TemplateActions, useTemplateActions } from './useTemplateActions';
import { useWorkingCopy, type WorkingCopy } from './useWorkingCopy';

type EditorNotice = 'accepted' | 'detached' | 'notLatest' | 'restored';

interface QuoteEditorViewModel extends Pick<WorkingCopy, 'fields' | 'isDirty' | 'editFields'> {
  number: number;
  version: number;
  totals: QuoteTotals;
  notice: EditorNotice | null;
  menuActions: MenuAction[];
  previousVersion: Quote | undefined;
  templates: TemplateActions;
  conditionsSheet: Disclosure;
  discountSheet: Disclosure;
  sendSheet: Disclosure;
  saveDraft: AsyncAction;
  requestSend(): void;
  /** `newEmail` is the address typed for a lead that had none. */
  confirmSend(newEmail: string | null): Promise<void>;
}

function findNotice(workingCopy: WorkingCopy, versions: readonly Quote[]): EditorNotice | null {
  if (findAcceptedVersion(versions)) {
    return 'accepted';
  }
  if (workingCopy.isDetached) {
    return 'detached';
  }
  if (workingCopy.draft && hasNewerVersion(workingCopy.draft, versions)) {
    return 'notLatest';
  }
  return workingCopy.isRestored ? 'restored' : null;
}

export function useQuoteEditor(params: RouteParams['QuoteEditor']): QuoteEditorViewModel {
  const { leadId } = params;
  const { t } = useTranslation(['quotes', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const conditionsSheet = useDisclosure();
  const discountSheet = useDisclosure();
  const sendSheet = useDisclosure();
  const versions = useRecordsBy('quote', 'leadId', leadId);
  const workingCopy = useWorkingCopy(params);
  const { fields, draft, isDirty, editFields } = workingCopy;
  const templates = useTemplateActions(workingCopy);
  const { number, version } = draft ?? predictNextVersion(versions);
  const totals = useMemo(() => calculateQuoteTotals(fields.items, fields.discount), [fields]);

  /** Returns whether there was an error to show. */
  function showRuleError(code: QuoteErrorCode | null): boolean {
    if (code) {
      showToast(translateErrorCode(code, t('common:errors.invalid_input')), 'error');
    }
    return code !== null;
  }

  function validateForSave(): boolean {
    return !showRuleError(findSaveError(fields, versions));
  }

  const saveDraft = useAction(async () => {
    if (validateForSave()) {
      await workingCopy.saveChanges();
      showToast(t('editor.saved'));
    }
  });

  const pdfPreview = useAction(async () => {
    if (validateForSave()) {
      navigation.navigate('QuotePdf', { quoteId: await workingCopy.saveChanges() });
    }
  });

  const lineImport = useAction(async () => {
    if (validateForSave()) {
      navigation.navigate('Import', { kind: 'quoteLines', quoteId: await workingCopy.saveChanges() });
    }
  });

  const duplication = useAction(async () => {
    if (validateForSave()) {
      await workingCopy.saveAsNewVersion();
      showToast(t('editor.duplicated'));
    }
  });

  const deletion = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage', { version }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate(deleteQuote, { id, leadId });
      workingCopy.clearChanges();
      navigation.goBack();
    }
  });

  function requestSend(): void {
    if (showRuleError(findSendError(fields, versions, draft))) {
      return;
    }
    if (isValidOn(fields, today)) {
      sendSheet.open();
    } else {
      showToast(t('errors.valid_until_past'), 'error');
      conditionsSheet.open();
    }
  }

  async function confirmSend(newEmail: string | null): Promise<void> {
    const id = await workingCopy.saveChanges();
    if (newEmail) {
      await mutate(addLeadEmail, { id, leadId, email: newEmail });
    }
    const { hideLinePrices, ...expectedTerms } = toQuoteConditions(fields);
    await mutate(sendQuote, {
      id,
      leadId,
      expectedTotal: totals.total,
      expectedHideLinePrices: hideLinePrices,
      expectedTerms,
    });
    navigation.replace('Quote', { quoteId: id });
  }

  const menuActions: MenuAction[] = [
    { label: t(draft && !isDirty ? 'pdf.view' : 'pdf.saveAndView'), icon: FileText, onPress: pdfPreview.run },
    ...templates.menuActions,
    { label: t('editor.import'), icon: FileSpreadsheet, onPress: lineImport.run },
  ];
  if (draft) {
    menuActions.push(
      { label: t('editor.duplicate'), icon: Copy, onPress: duplication.run },
      { label: t('editor.delete'), icon: Trash, onPress: () => deletion.run(draft.id), isDestructive: true },
    );
  }

  return {
    fields,
    isDirty,
    editFields,
    number,
    version,
    totals,
    notice: findNotice(workingCopy, versions),
    menuActions,
    previousVersion: findPreviousSentVersion(versions, version),
    templates,
    conditionsSheet,
    discountSheet,
    sendSheet,
    saveDraft,
    requestSend,
    confirmSend,
  };
}
