import type { UseQueryResult } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import HardHat from 'lucide-react-native/icons/hard-hat';
import HousePlus from 'lucide-react-native/icons/house-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Signature from 'lucide-react-native/icons/signature';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { generateId } from '../../../shared/lib/generateId';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, usePermission, useRecordsBy, useRejectedPayload, useToday } from '../../../shared/sync';
import { type Action, type ChipOption, type MenuAction, useAction, useToast } from '../../../shared/ui';
import { createQuote } from '../application/draftMutations';
import { extendQuote } from '../application/sendMutations';
import { renewValidity, toQuoteFields } from '../domain/quoteFields';
import {
  type DisplayStatus,
  findCurrentVersion,
  findPreviousSentVersion,
  getDisplayStatus,
  sortNewestFirst,
} from '../domain/quoteVersions';
import { hasExpired } from '../domain/validity';
import { useBlankQuote } from './useBlankQuote';
import { useQuoteItems } from './useQuoteItems';
import { useHasStoredEdit } from './useWorkingCopy';

type SheetName = 'recipient' | 'extension' | 'paperAcceptance' | 'template';

interface QuoteDetailViewModel {
  status: DisplayStatus;
  itemsQuery: UseQueryResult<null>;
  versionOptions: ChipOption<string>[];
  mainAction: Action | null;
  menuActions: MenuAction[];
  previousVersion: Quote | undefined;
  openSheetName: SheetName | null;
  closeSheet(): void;
  showVersion(quoteId: string): void;
}

export function useQuoteDetail(quote: Quote, rejectionId: string | undefined): QuoteDetailViewModel {
  const { leadId } = quote;
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const showToast = useToast();
  const canEdit = usePermission('manageSales');
  const versions = useRecordsBy('quote', 'leadId', leadId);
  const [job] = useRecordsBy('job', 'leadId', leadId);
  const itemsQuery = useQuoteItems(quote);
  const hasStoredEdit = useHasStoredEdit(leadId);
  const today = useToday();
  const blankQuote = useBlankQuote();
  const retrySheetName = useRejectedPayload(extendQuote, rejectionId) ? 'extension' : 'recipient';
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(rejectionId ? retrySheetName : null);
  const currentVersion = findCurrentVersion(versions) ?? quote;
  // The editor restores a stored edit, which would hide the duplicate.
  const canDuplicate =
    canEdit && quote.items !== null && currentVersion.status !== 'accepted' && !hasStoredEdit;

  const duplication = useAction(async () => {
    const id = generateId();
    await mutate(createQuote, { id, leadId, fields: renewValidity(toQuoteFields(quote), blankQuote) });
    navigation.replace('QuoteEditor', { leadId, quoteId: id });
    showToast(t('editor.duplicated'));
  });
  const duplicateAction = { label: t('editor.duplicate'), icon: Copy, onPress: duplication.run };
  const extendAction = {
    label: t('validity.extend'),
    icon: CalendarPlus,
    onPress: () => setOpenSheetName('extension'),
  };

  function getMainAction(): Action | null {
    if (quote.status === 'accepted' && job) {
      const onPress = (): void => navigation.navigate('JobDetail', { jobId: job.id }, { pop: true });
      return { label: t('detail.openJob'), icon: HardHat, onPress };
    }
    if (!canEdit) {
      return null;
    }
    if (quote.status === 'accepted') {
      const onPress = (): void => navigation.navigate('ConvertLead', { leadId });
      return { label: t('detail.startJob'), icon: HardHat, onPress };
    }
    if (hasStoredEdit || currentVersion.status === 'draft') {
      const onPress = (): void => navigation.replace('QuoteEditor', { leadId, quoteId: currentVersion.id });
      return { label: t('lead.continue'), icon: Pencil, onPress };
    }
    if (hasExpired(quote, today)) {
      return extendAction;
    }
    return canDuplicate ? { ...duplicateAction, label: t('detail.revise') } : null;
  }

  function listEditActions(): MenuAction[] {
    const actions = canDuplicate ? [duplicateAction] : [];
    if (quote.status === 'sent') {
      actions.push({
        label: t('paper.record'),
        icon: Signature,
        onPress: () => setOpenSheetName('paperAcceptance'),
      });
    }
    if (quote.status === 'sent' && quote.validUntil) {
      actions.push(extendAction);
    }
    if (quote.sentAt) {
      actions.push({
        label: t('recipient.change'),
        icon: AtSign,
        onPress: () => setOpenSheetName('recipient'),
      });
    }
    if (quote.items?.length) {
      actions.push({
        label: t('template.save'),
        icon: HousePlus,
        onPress: () => setOpenSheetName('template'),
      });
    }
    return actions;
  }

  const openLeadAction = {
    label: t('detail.openLead'),
    icon: User,
    onPress: () => navigation.navigate('LeadDetail', { leadId }, { pop: true }),
  };

  return {
    status: getDisplayStatus(quote, versions),
    itemsQuery,
    versionOptions: sortNewestFirst(versions).map(option => ({
      value: option.id,
      label: joinDetails(
        t('version', { version: option.version }),
        t(`status.${getDisplayStatus(option, versions)}`),
      ),
    })),
    mainAction: getMainAction(),
    menuActions: [...(canEdit ? listEditActions() : []), openLeadAction],
    previousVersion: findPreviousSentVersion(versions, quote.version),
    openSheetName,
    closeSheet: () => setOpenSheetName(null),
    showVersion: quoteId => navigation.setParams({ quoteId }),
  };
}
