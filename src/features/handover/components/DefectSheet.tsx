import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Defect } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { BottomSheet, Button, PhotoGrid, Text } from '../../../shared/ui';
import { useDefectActions } from '../hooks/useDefectActions';
import { DefectStatusPill } from './DefectStatusPill';

interface DefectSheetProps {
  defect: Defect;
  canEdit: boolean;
  onClose(): void;
}

export function DefectSheet({ defect, canEdit, onClose }: DefectSheetProps): ReactNode {
  const { t } = useTranslation(['handover', 'common']);
  const { toggleFixed, editDefect, confirmDeletion } = useDefectActions(defect, onClose);
  const actions = (
    <>
      <Button
        label={t(defect.fixed ? 'defects.reopen' : 'defects.markFixed')}
        icon={defect.fixed ? RotateCcw : Check}
        variant={defect.fixed ? 'secondary' : 'primary'}
        onPress={toggleFixed}
      />
      <View className="flex-row gap-3">
        <Button
          label={t('common:actions.edit')}
          icon={Pencil}
          variant="secondary"
          className="flex-1"
          onPress={editDefect}
        />
        <Button
          label={t('common:actions.delete')}
          icon={Trash}
          variant="secondary"
          className="flex-1"
          onPress={confirmDeletion}
        />
      </View>
    </>
  );
  return (
    <BottomSheet title={t('defects.sheetTitle')} footer={canEdit && actions} onClose={onClose}>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text selectable variant="bodyStrong">
            {defect.description}
          </Text>
          <Text variant="secondary">
            {joinDetails(defect.area, t('defects.foundOn', { date: formatShortDate(defect.createdAt) }))}
          </Text>
        </View>
        <DefectStatusPill defect={defect} />
      </View>
      {defect.photoPaths.length > 0 && <PhotoGrid paths={defect.photoPaths} />}
    </BottomSheet>
  );
}
