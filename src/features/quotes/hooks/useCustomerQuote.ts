import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import type { PortalQuote } from '../../../shared/domain/records';
import { useObservable } from '../../../shared/lib/Observable';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useCompany, useMoneyFormatter, useWorkspace } from '../../../shared/sync';
import {
  type Action,
  type AsyncAction,
  useAction,
  useConfirm,
  useContactActions,
  useToast,
} from '../../../shared/ui';

interface CustomerQuoteViewModel {
  companyName: string;
  contactActions: Action[];
  isOffline: boolean;
  declineSheet: Disclosure;
  acceptQuote: AsyncAction;
  declineQuote(reason: string): Promise<void>;
}

export function useCustomerQuote(quote: PortalQuote): CustomerQuoteViewModel {
  const { t } = useTranslation('quotes');
  const workspace = useWorkspace();
  const company = useCompany();
  const formatMoney = useMoneyFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const declineSheet = useDisclosure();
  const contactActions = useContactActions({ phone: company.phone, email: company.email });
  const isOffline = useObservable(workspace.engine.failure) === 'offline';
  const path = { quote_id: quote.id };

  const acceptQuote = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('customer.acceptTitle'),
      message: t('customer.acceptMessage', {
        version: quote.version,
        total: formatMoney(quote.total),
        company: company.name,
      }),
      confirmLabel: t('customer.acceptConfirm'),
    });
    if (isConfirmed) {
      await workspace.sendOnline(buildRequest('post', '/quotes/{quote_id}/accept', { path }));
      showToast(t('customer.acceptedToast'));
    }
  });

  async function declineQuote(reason: string): Promise<void> {
    await workspace.sendOnline(
      buildRequest('post', '/quotes/{quote_id}/decline', { path, body: { reason } }),
    );
    declineSheet.close();
    showToast(t('customer.declinedToast'));
  }

  return { companyName: company.name, contactActions, isOffline, declineSheet, acceptQuote, declineQuote };
}
