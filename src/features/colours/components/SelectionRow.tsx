import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow, Text } from '../../../shared/ui';
import { Swatch, useUpgradeFormatter } from '../../catalogue';
import type { SelectionDetail } from '../domain/selectionDetails';
import { useChosenByText } from '../hooks/attributionHooks';

interface SelectionRowProps {
  selection: SelectionDetail;
  statusPill?: ReactNode;
  hasError?: boolean;
  onPress?(): void;
}

export function SelectionRow({ selection, statusPill, hasError, onPress }: SelectionRowProps): ReactNode {
  const { t } = useTranslation('colours');
  const formatUpgrade = useUpgradeFormatter();
  const { category, choice, isMissing } = selection;
  const chosenByText = useChosenByText(selection);
  const choiceText = choice && [choice.name, chosenByText].filter(Boolean).join('\n');
  return (
    <ListRow
      title={category.name}
      subtitle={choiceText ?? t(isMissing ? 'notChosen' : 'nothingToChoose')}
      maxLineCount={chosenByText ? 4 : 2}
      leading={
        choice ? (
          <Swatch
            hex={choice.hex}
            imagePath={choice.imagePath}
            className="size-11 rounded-xl border border-border"
          />
        ) : (
          <IconTile icon={hasError ? CircleAlert : Palette} tone={hasError ? 'danger' : 'neutral'} />
        )
      }
      summary={
        <>
          {statusPill}
          {choice && (
            <Text variant="secondary" isAmount>
              {formatUpgrade(choice.upgradePrice)}
            </Text>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
