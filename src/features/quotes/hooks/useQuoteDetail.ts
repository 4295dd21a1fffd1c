import type { UseQueryResult } from '@tanstack/react-query';
import AtSign from 'lucide-react-native/icons/at-sign';
import Copy from 'lucide-react-native/icons/copy';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { generateId } from '../../../shared/lib/generateId';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, usePermission, useRecordsBy } from '../../../shared/sync';
import { type Action, type ChipOption, type MenuAction, useAction, useToast } from '../../../shared/ui';
import { createQuote } from '../application/draftMutations';
import { toQuoteFields } from '../domain/quoteFields';
import {
  type DisplayStatus,
  findCurrentVersion,
  getDisplayStatus,
  sortNewestFirst,
} from '../domain/quoteVersions';
import { useQuoteItems } from './useQuoteItems';
import { useHasStoredEdit } from './useWorkingCopy';

interface QuoteDetailViewModel {
  status: DisplayStatus;
  itemsQuery: UseQueryResult<null>;
  versionOptions: ChipOption<string>[];
  mainAction: Action | null;
  menuActions: MenuAction[];
  isRecipientSheetOpen: boolean;
  closeRecipientSheet(): void;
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
  const [isRecipientSheetOpen, setIsRecipientSheetOpen] = useState(rejectionId !== undefined);
  const currentVersion = findCurrentVersion(versions) ?? quote;
  // The editor restores a stored edit, which would hide the duplicate.
  const canDuplicate =
    canEdit && quote.items !== null && currentVersion.status !== 'accepted' && !hasStoredEdit;

  const duplication = useAction(async () => {
    const id = generateId();
    await mutate(createQuote, { id, leadId, fields: toQuoteFields(quote) });
    navigation.replace('QuoteEditor', { leadId, quoteId: id });
    showToast(t('editor.duplicated'));
  });
  const duplicateAction = { label: t('editor.duplicate'), icon: Copy, onPress: duplication.run };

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
    return canDuplicate ? { ...duplicateAction, label: t('detail.revise') } : null;
  }

  const menuActions: MenuAction[] = canDuplicate ? [duplicateAction] : [];
  if (canEdit && quote.sentAt) {
    menuActions.push({
      label: t('recipient.change'),
      icon: AtSign,
      onPress: () => setIsRecipientSheetOpen(true),
    });
  }
  menuActions.push({
    label: t('detail.openLead'),
    icon: User,
    onPress: () => navigation.navigate('LeadDetail', { leadId }, { pop: true }),
  });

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
    menuActions,
    isRecipientSheetOpen,
    closeRecipientSheet: () => setIsRecipientSheetOpen(false),
    showVersion: quoteId => navigation.setParams({ quoteId }),
  };
}
