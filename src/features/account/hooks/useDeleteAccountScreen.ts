import { useTranslation } from 'react-i18next';
import { type AppForm, useAppForm } from '../../../shared/forms';
import { useServices } from '../../../shared/ports';
import { useSessionManager, useSessionState } from '../../../shared/session';
import { useConfirm, useOpenUrl } from '../../../shared/ui';
import { createDeletionSchema, type DeletionValues } from '../domain/accountSchemas';
import { useMemberships } from './useMemberships';

interface DeleteAccountViewModel {
  form: AppForm<DeletionValues>;
  email: string;
  adminCompanyNames: string[];
  unsentCount: number;
  openDeletionPage(): void;
}

export function useDeleteAccountScreen(): DeleteAccountViewModel {
  const { t } = useTranslation('account');
  const { apiUrl } = useServices();
  const sessionManager = useSessionManager();
  const state = useSessionState();
  const memberships = useMemberships();
  const confirm = useConfirm();
  const openUrl = useOpenUrl();

  const form = useAppForm({
    schema: createDeletionSchema(),
    defaultValues: { currentPassword: '' },
    async onSubmit({ currentPassword }) {
      const isConfirmed = await confirm({
        title: t('deletion.confirmTitle'),
        message: t('deletion.confirmMessage'),
        confirmLabel: t('deletion.confirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await sessionManager.deleteAccount(currentPassword);
      }
    },
  });

  return {
    form,
    email: state.status === 'signedIn' ? state.session.account.email : '',
    adminCompanyNames: memberships
      .filter(({ role }) => role === 'admin')
      .map(({ companyName }) => companyName),
    unsentCount: memberships.reduce((count, membership) => count + membership.unsentCount, 0),
    openDeletionPage: () => openUrl(`${apiUrl}/account-deletion`),
  };
}
