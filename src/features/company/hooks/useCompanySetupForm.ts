import { useState } from 'react';
import { buildRequest } from '../../../shared/api';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useSessionManager } from '../../../shared/session';
import { type CompanySetupValues, createSetupSchema } from '../domain/companySchemas';
import { suggestRegionalSettings } from '../domain/regionalSettings';

export function useCompanySetupForm(): AppForm<CompanySetupValues> {
  const sessionManager = useSessionManager();
  // A retry after a lost response then signs in to the first request's company, and creates no second one.
  const [id] = useState(generateId);
  const form = useAppForm({
    schema: createSetupSchema(),
    defaultValues: {
      name: '',
      taxNumber: '',
      ...suggestRegionalSettings(new Intl.DateTimeFormat().resolvedOptions().timeZone),
      useStarterStages: true,
      useStarterColours: true,
    },
    async onSubmit(fields) {
      const request = buildRequest('post', '/companies', { body: { id, ...fields } });
      const session = await sessionManager.createApiClient().sendRequest(request);
      await sessionManager.startSession(session, { isNewCompany: true });
    },
  });
  useUnsavedChangesGuard(form);
  return form;
}
