import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { generateId } from '../../../shared/lib/generateId';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, usePermission, useRecordsBy } from '../../../shared/sync';
import {
  type Action,
  type MenuAction,
  type SelectOption,
  useAction,
  useConfirm,
  useContactActions,
  useToast,
} from '../../../shared/ui';
import { deleteLead, logCall, setLeadStatus } from '../application/leadMutations';
import type { CallFields } from '../domain/leadHistory';
import { type LeadStatus, MANUAL_STATUS_TRANSITIONS } from '../domain/leadStatus';

interface LeadDetailViewModel {
  jobId: string | undefined;
  canEdit: boolean;
  contactActions: Action[];
  menuActions: MenuAction[];
  hasSentQuote: boolean;
  statusSheet: Disclosure;
  lostSheet: Disclosure;
  callSheet: Disclosure;
  statusOptions: SelectOption<LeadStatus>[];
  changeStatus(status: LeadStatus): void;
  markLost(lostReason: string): Promise<void>;
  saveCall(fields: CallFields): Promise<void>;
  editLead(): void;
}

export function useLeadDetail(lead: Lead): LeadDetailViewModel {
  const { t } = useTranslation(['leads', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();
  const statusSheet = useDisclosure();
  const lostSheet = useDisclosure();
  const callSheet = useDisclosure();
  const canEdit = usePermission('manageSales');
  const quotes = useRecordsBy('quote', 'leadId', lead.id);
  const [job] = useRecordsBy('job', 'leadId', lead.id);
  const contactActions = useContactActions({
    phone: lead.phone,
    email: lead.email,
    address: lead.siteAddress,
  });
  const statusOptions = MANUAL_STATUS_TRANSITIONS[lead.status].map(status => ({
    value: status,
    label: t(`status.${status}`),
  }));

  const statusChange = useAction(async (status: LeadStatus) => {
    if (status === 'lost') {
      lostSheet.open();
    } else {
      await mutate(setLeadStatus, { id: lead.id, status, expectedStatus: lead.status });
    }
  });

  async function markLost(lostReason: string): Promise<void> {
    await mutate(setLeadStatus, { id: lead.id, status: 'lost', expectedStatus: lead.status, lostReason });
    lostSheet.close();
  }

  async function saveCall(fields: CallFields): Promise<void> {
    await mutate(logCall, { id: generateId(), leadId: lead.id, fields });
    callSheet.close();
  }

  /** The sheet opens behind the dialler, so that it is ready when the call ends. */
  function addCallLogging(action: Action): Action {
    function dialAndOpenSheet(): void {
      action.onPress();
      callSheet.open();
    }
    return canEdit && action.label === t('common:contact.call')
      ? { ...action, onPress: dialAndOpenSheet }
      : action;
  }

  const deletion = useAction(async () => {
    if (quotes.some(quote => quote.status === 'accepted')) {
      showToast(t('errors.lead_has_accepted_quote'), 'error');
      return;
    }
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle', { name: lead.name }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      await mutate(deleteLead, { id: lead.id });
    }
  });

  function editLead(): void {
    navigation.navigate('LeadForm', { leadId: lead.id });
  }

  const menuActions: MenuAction[] = [
    { label: t('detail.edit'), icon: Pencil, onPress: editLead },
    ...(statusOptions.length > 0
      ? [{ label: t('detail.changeStatus'), icon: ArrowRightLeft, onPress: statusSheet.open }]
      : []),
    { label: t('detail.delete'), icon: Trash, onPress: deletion.run, isDestructive: true },
  ];

  return {
    jobId: job?.id,
    canEdit,
    contactActions: contactActions.map(addCallLogging),
    menuActions: canEdit ? menuActions : [],
    hasSentQuote: quotes.some(quote => quote.status === 'sent'),
    statusSheet,
    lostSheet,
    callSheet,
    statusOptions,
    changeStatus: statusChange.run,
    markLost,
    saveCall,
    editLead,
  };
}
