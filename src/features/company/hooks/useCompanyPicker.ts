import { useState } from 'react';
import { buildRequest } from '../../../shared/api';
import { useAppNavigation } from '../../../shared/navigation';
import { type Membership, useSessionManager, useSessionState } from '../../../shared/session';
import { useAction } from '../../../shared/ui';

interface CompanyPickerViewModel {
  memberships: Membership[];
  openingCompanyId: string | null;
  revokedCompanyName: string | undefined;
  selectCompany(companyId: string): void;
  openSetup(): void;
}

export function useCompanyPicker(): CompanyPickerViewModel {
  const navigation = useAppNavigation();
  const sessionManager = useSessionManager();
  const state = useSessionState();
  const [selectedCompanyId, setSelectedCompanyId] = useState<string | null>(null);

  const selection = useAction(async (companyId: string) => {
    setSelectedCompanyId(companyId);
    const request = buildRequest('post', '/auth/select-company', { body: { companyId } });
    await sessionManager.startSession(await sessionManager.createApiClient().sendRequest(request));
  });

  return {
    memberships: state.status === 'signedIn' ? state.session.memberships : [],
    openingCompanyId: selection.isRunning ? selectedCompanyId : null,
    revokedCompanyName: state.status === 'signedIn' ? state.revokedCompanyName : undefined,
    selectCompany: selection.run,
    openSetup: () => navigation.navigate('CompanySetup', { isFromPicker: true }),
  };
}
