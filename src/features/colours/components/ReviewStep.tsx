import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ListGroup, Notice, StatusPill, useIsCompactWindow } from '../../../shared/ui';
import { useSyncRefreshControl } from '../../../shared/ui/layout/useSyncRefreshControl';
import type { SelectionDetail } from '../domain/selectionDetails';
import { SelectionRow } from './SelectionRow';
import { SelectionStatusPill } from './SelectionStatusPill';

/** `children` scroll below the selections. */
interface ReviewStepProps extends PropsWithChildren {
  selections: SelectionDetail[];
  shouldFlagMissing: boolean;
  onOpenSelection(selectionId: string): void;
}

export function ReviewStep({
  selections,
  shouldFlagMissing,
  onOpenSelection,
  children,
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation('colours');
  const refreshControl = useSyncRefreshControl();
  // In a compact window, the pill of a missing choice would break the category name mid-word.
  const isCompact = useIsCompactWindow();
  const missingSelections = selections.filter(selection => selection.isMissing);
  const chosenSelections = selections.filter(selection => !selection.isMissing);
  const names = missingSelections.map(selection => selection.category.name).join(', ');
  const errorMessage = shouldFlagMissing && names ? t('review.missing', { names }) : undefined;

  return (
    <ScrollView refreshControl={refreshControl}>
      <View className="gap-3 px-5 pb-4 pt-1.5">
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <ListGroup>
          {missingSelections.map(selection => (
            <SelectionRow
              key={selection.id}
              selection={selection}
              hasError={shouldFlagMissing}
              statusPill={
                !isCompact && (
                  <StatusPill
                    label={t(shouldFlagMissing ? 'review.required' : 'review.toChoose')}
                    tone={shouldFlagMissing ? 'danger' : 'neutral'}
                  />
                )
              }
              onPress={() => onOpenSelection(selection.id)}
            />
          ))}
          {chosenSelections.map(selection => (
            <SelectionRow
              key={selection.id}
              selection={selection}
              statusPill={selection.status !== 'open' && <SelectionStatusPill selection={selection} />}
              onPress={() => onOpenSelection(selection.id)}
            />
          ))}
        </ListGroup>
        {children}
      </View>
    </ScrollView>
  );
}
