import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { buildRequest } from '../../../shared/api';
import { translateError } from '../../../shared/i18n/translateError';
import { useServices } from '../../../shared/ports';
import { useCompany, usePermission, useQueueEntries, useWorkspace } from '../../../shared/sync';
import { type AsyncAction, useAction, useToast } from '../../../shared/ui';
import type { CompanyExport } from '../domain/companyExport';
import { useExports } from './useExports';

export interface DataExportViewModel {
  state: 'forbidden' | 'loading' | 'unavailable' | 'loaded';
  companyName: string;
  /** Why the latest load or poll failed, or an empty string. */
  errorMessage: string;
  latestExport: CompanyExport | undefined;
  /** A ready export, while the latest is pending or has failed. */
  previousExport: CompanyExport | undefined;
  /** Refused changes, which exist only on this phone. */
  unsentCount: number;
  reloadExports(): void;
  requestExport: AsyncAction;
  downloadExport: AsyncAction<[exportId: string]>;
}

export function useDataExportScreen(): DataExportViewModel {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { apiUrl } = useServices();
  const showToast = useToast();
  const company = useCompany();
  const queueEntries = useQueueEntries();
  const isAdmin = usePermission('manageCompany');
  const { data: exports, error, isFetching, refetch } = useExports(isAdmin);
  const [latestExport, ...earlierExports] = exports ?? [];

  const requestExport = useAction(async () => {
    await workspace.sendOnline(buildRequest('post', '/exports', { body: {} }));
    await refetch();
  });

  const downloadExport = useAction(async (exportId: string) => {
    const request = buildRequest('get', '/exports/{export_id}/link', { path: { export_id: exportId } });
    // A refusal means that the export has expired or been replaced, which the list must then show.
    const link = await workspace.api.sendRequest(request).finally(() => void refetch());
    await Linking.openURL(apiUrl + link.path).catch(() => showToast(t('contact.noApp'), 'error'));
  });

  function getState(): DataExportViewModel['state'] {
    if (!isAdmin) {
      return 'forbidden';
    }
    if (exports) {
      return 'loaded';
    }
    return isFetching ? 'loading' : 'unavailable';
  }

  return {
    state: getState(),
    companyName: company.name,
    errorMessage: error ? translateError(error) : '',
    latestExport,
    previousExport: earlierExports.find(({ status }) => status === 'ready'),
    unsentCount: queueEntries.filter(({ status }) => status === 'rejected').length,
    reloadExports: () => void refetch(),
    requestExport,
    downloadExport,
  };
}
