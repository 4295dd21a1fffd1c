import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useMemberName, useMutate, usePermission, useRecordsBy } from '../../../shared/sync';
import {
  type Action,
  type MenuAction,
  type SelectOption,
  useAction,
  useConfirm,
  useContactActions,
  useToast,
} from '../../../shared/ui';
import { deleteLead, setLeadStatus } from '../application/leadMutations';
import { type LeadStatus, MANUAL_STATUS_TRANSITIONS } from '../domain/leadStatus';

interface LeadDetailViewModel {
  authorName: string | undefined;
  jobId: string | undefined;
  canEdit: boolean;
  contactActions: Action[];
  menuActions: MenuAction[];
  statusSheet: Disclosure;
  statusOptions: SelectOption<LeadStatus>[];
  changeStatus(status: LeadStatus): void;
  editLead(): void;
}

export function useLeadDetail(lead: Lead): LeadDetailViewModel {
  const { t } = useTranslation(['leads', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();
  const statusSheet = useDisclosure();
  const canEdit = usePermission('manageSales');
  const quotes = useRecordsBy('quote', 'leadId', lead.id);
  const [job] = useRecordsBy('job', 'leadId', lead.id);
  const authorName = useMemberName(lead.createdBy);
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
    const isWithdrawingQuote = status === 'lost' && quotes.some(quote => quote.status === 'sent');
    const warning = {
      title: t('detail.loseTitle', { name: lead.name }),
      message: t('detail.loseMessage'),
      confirmLabel: t('detail.loseConfirm'),
      isDestructive: true,
    };
    if (!isWithdrawingQuote || (await confirm(warning))) {
      await mutate(setLeadStatus, { id: lead.id, status, expectedStatus: lead.status });
    }
  });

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
    authorName,
    jobId: job?.id,
    canEdit,
    contactActions,
    menuActions: canEdit ? menuActions : [],
    statusSheet,
    statusOptions,
    changeStatus: statusChange.run,
    editLead,
  };
}
