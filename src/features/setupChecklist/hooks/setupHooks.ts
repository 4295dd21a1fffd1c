import { useDismissal } from '../../../shared/storage/useDismissal';
import {
  useCompany,
  useCurrentMember,
  useIsFirstSyncRunning,
  usePermission,
  useRecord,
  useRecords,
} from '../../../shared/sync';
import { hasSentQuote, listSetupSteps, type SetupStep } from '../domain/setupSteps';

/** An admin sees the checklist until the company sends its first quote, or they dismiss it on this phone. */
export function useSetupChecklist(): { isVisible: boolean; dismiss(): void } {
  const isAdmin = usePermission('manageCompany');
  const quotes = useRecords('quote');
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const { isDismissed, dismiss } = useDismissal(`isSetupChecklistDismissed/${useCurrentMember().id}`);
  return { isVisible: isAdmin && !isDismissed && !isFirstSyncRunning && !hasSentQuote(quotes), dismiss };
}

export function useSetupSteps(): SetupStep[] {
  const company = useRecord('company', useCompany().id);
  const priceListItems = useRecords('priceListItem');
  const houseTemplates = useRecords('houseTemplate');
  const leads = useRecords('lead');
  const quotes = useRecords('quote');
  const hasPrices = priceListItems.length > 0 || houseTemplates.length > 0;
  return listSetupSteps({ company, hasPrices, leads, quotes });
}
