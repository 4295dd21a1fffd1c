import { useState } from 'react';
import { buildRequest } from '../../../shared/api';
import { useSessionManager } from '../../../shared/session';
import { useAction } from '../../../shared/ui';

interface CompanySelection {
  openingCompanyId: string | null;
  selectCompany(companyId: string): void;
}

export function useCompanySelection(): CompanySelection {
  const sessionManager = useSessionManager();
  const [selectedCompanyId, setSelectedCompanyId] = useState<string | null>(null);

  const selection = useAction(async (companyId: string) => {
    setSelectedCompanyId(companyId);
    const request = buildRequest('post', '/auth/select-company', { body: { companyId } });
    await sessionManager.startSession(await sessionManager.createApiClient().sendRequest(request));
  });

  return { openingCompanyId: selection.isRunning ? selectedCompanyId : null, selectCompany: selection.run };
}
