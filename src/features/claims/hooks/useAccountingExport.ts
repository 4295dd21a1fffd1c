import Calendar from 'lucide-react-native/icons/calendar';
import Files from 'lucide-react-native/icons/files';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { generateId } from '../../../shared/lib/generateId';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useServices } from '../../../shared/ports';
import { useToday, useWorkspace } from '../../../shared/sync';
import { type MenuAction, useAction } from '../../../shared/ui';
import { type AccountingPeriod, listAccountingPeriods } from '../domain/receivables';

interface AccountingExportViewModel {
  periodSheet: Disclosure;
  periodActions: MenuAction[];
  isExporting: boolean;
}

export function useAccountingExport(): AccountingExportViewModel {
  const { t } = useTranslation('claims');
  const { engine, files } = useWorkspace();
  const { shareFile } = useServices();
  const today = useToday();

  const exportCsv = useAction(async (period?: AccountingPeriod) => {
    // The server writes the file, so it would lack any payment that is still queued.
    await engine.runCycle();
    const { url } = buildRequest('get', '/accounting.csv', {});
    const query = period ? `?startDate=${period.startDate}&endDate=${period.endDate}` : '';
    const uri = await files.getDocumentUri(url + query, `accounting-${generateId()}.csv`);
    const dates = period ? `${period.startDate}-to-${period.endDate}` : `to-${today}`;
    await shareFile({ uri, fileName: `invoices-and-payments-${dates}.csv`, mimeType: 'text/csv' });
  });

  return {
    periodSheet: useDisclosure(),
    periodActions: [
      ...listAccountingPeriods(today).map(period => ({
        label: t(`export.${period.key}`),
        icon: Calendar,
        onPress: () => exportCsv.run(period),
      })),
      { label: t('export.everything'), icon: Files, onPress: () => exportCsv.run() },
    ],
    isExporting: exportCsv.isRunning,
  };
}
