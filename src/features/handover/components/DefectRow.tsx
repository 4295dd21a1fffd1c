import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Defect } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useIsPending, useRecord } from '../../../shared/sync';
import { IconTile, ListRow, Photo } from '../../../shared/ui';
import { RequestStatusPill } from '../../maintenance';
import { DefectSheet } from './DefectSheet';
import { DefectStatusPill } from './DefectStatusPill';

/** A defect that became a maintenance request shows that request's status, and opens it. */
export const DefectRow = memo(function DefectRow({
  defect,
  canEdit,
}: {
  defect: Defect;
  canEdit: boolean;
}): ReactNode {
  const { t } = useTranslation(['handover', 'common']);
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const request = useRecord('maintenanceRequest', defect.requestId);
  // Shown in the subtitle: PendingPill would hide which defects are fixed during an inspection without signal.
  const isPending = useIsPending(defect.id);
  const [photoPath] = defect.photoPaths;
  return (
    <>
      <ListRow
        title={defect.description}
        subtitle={joinDetails(
          defect.area,
          request && t('defects.nowRequest'),
          isPending && t('common:states.waitingToSend'),
        )}
        maxLineCount={4}
        leading={
          photoPath ? (
            <Photo path={photoPath} className="size-11 rounded-xl" />
          ) : (
            <IconTile icon={Wrench} tone="neutral" />
          )
        }
        summary={request ? <RequestStatusPill request={request} /> : <DefectStatusPill defect={defect} />}
        onPress={request ? () => navigation.navigate('RequestDetail', { requestId: request.id }) : sheet.open}
      />
      {sheet.isOpen && <DefectSheet defect={defect} canEdit={canEdit} onClose={sheet.close} />}
    </>
  );
});
