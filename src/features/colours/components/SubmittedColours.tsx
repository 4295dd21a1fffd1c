import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalJob } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany, useMoneyFormatter } from '../../../shared/sync';
import { IconButton, ListScreen, Notice, TabHeader } from '../../../shared/ui';
import { JobSwitcher } from '../../customerJob';
import { PaperworkLink } from '../../documents';
import { isApplicable } from '../domain/selectionDetails';
import { useSubmittedByText } from '../hooks/attributionHooks';
import { useSelectionDetails, useUpgradeTotal } from '../hooks/selectionHooks';
import { HousePreview } from './HousePreview';
import { SelectionRow } from './SelectionRow';
import { SelectionStatusPill } from './SelectionStatusPill';
import { UpgradeFooter } from './UpgradeFooter';

export function SubmittedColours({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('colours');
  const navigation = useAppNavigation();
  const builder = useCompany().name;
  const formatMoney = useMoneyFormatter();
  const selections = useSelectionDetails(job.id).filter(isApplicable);
  const upgradeTotal = useUpgradeTotal(job.id);
  const submittedByText = useSubmittedByText(selections);
  const isQueued = selections.some(selection => selection.status === 'submitted');
  const canRequestChange = !isQueued && !job.handoverDate;
  return (
    <ListScreen
      header={<TabHeader title={t('title')} subtitle={splitAddress(job.address).street} />}
      footer={
        <UpgradeFooter label={t('upgradeTotal')} totalText={formatMoney(upgradeTotal)}>
          {canRequestChange && (
            <IconButton
              icon={MessageCircle}
              variant="tinted"
              label={t('locked.requestChange')}
              onPress={() => navigation.navigate('JobMessages', { jobId: job.id })}
            />
          )}
        </UpgradeFooter>
      }
      sections={[{ key: 'selections', data: selections }]}
      renderItem={selection => (
        <SelectionRow
          selection={selection}
          statusPill={isQueued && <SelectionStatusPill selection={selection} />}
        />
      )}
    >
      <JobSwitcher />
      <HousePreview jobId={job.id} />
      {isQueued ? (
        <Notice
          tone="warning"
          icon={Clock}
          title={t('submitted.title')}
          message={t('submitted.message', { builder })}
        />
      ) : (
        <Notice
          tone="success"
          icon={Lock}
          title={t('locked.title')}
          message={[
            submittedByText,
            t(canRequestChange ? 'locked.message' : 'locked.handedOverMessage', { builder }),
          ]
            .filter(Boolean)
            .join(' ')}
        />
      )}
      <PaperworkLink jobId={job.id} kind="colourSchedule" />
    </ListScreen>
  );
}
