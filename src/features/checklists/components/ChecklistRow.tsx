import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChecklistItem } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatRelativeDate } from '../../../shared/i18n/formatDates';
import { useMemberName } from '../../../shared/sync';
import { CheckboxRow, IconButton } from '../../../shared/ui';

interface ChecklistRowProps {
  item: ChecklistItem;
  isEditable: boolean;
  onChange(isDone: boolean): void;
  onOpenOptions(): void;
}

export function ChecklistRow({ item, isEditable, onChange, onOpenOptions }: ChecklistRowProps): ReactNode {
  const { t } = useTranslation('checklists');
  const reason = item.notApplicableReason;
  const memberName = useMemberName(reason ? item.doneBy : null);
  const date = item.doneAt ? formatRelativeDate(item.doneAt) : undefined;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <CheckboxRow
          label={item.text}
          detail={
            reason ? `${t('item.notApplicableReason', { reason })}\n${joinDetails(memberName, date)}` : date
          }
          isChecked={item.done}
          isSkipped={reason !== null}
          onChange={isEditable ? onChange : undefined}
        />
      </View>
      {isEditable && (
        <View className="-ml-3 pr-1">
          <IconButton
            icon={Ellipsis}
            variant="subtle"
            label={t('item.options', { text: item.text })}
            onPress={onOpenOptions}
          />
        </View>
      )}
    </View>
  );
}
