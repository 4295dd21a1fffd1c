import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColourOption } from '../../../shared/domain/records';
import { useCompany, useRecordsBy } from '../../../shared/sync';
import { Notice } from '../../../shared/ui';
import { OptionCard, OptionGrid, sortOptions } from '../../catalogue';
import type { SelectionDetail } from '../domain/selectionDetails';
import { listOfferedOptions } from '../domain/selectionRules';
import { useChooseOption } from '../hooks/useChooseOption';

/** `children` scroll above the options. */
export function CategoryStep({
  selection,
  children,
}: PropsWithChildren<{ selection: SelectionDetail }>): ReactNode {
  const { t } = useTranslation('colours');
  const company = useCompany();
  const options = useRecordsBy('colourOption', 'categoryId', selection.categoryId);
  const chooseOption = useChooseOption(selection.id);
  const isOpen = selection.status === 'open';

  function renderOption(option: ColourOption): ReactNode {
    return (
      <OptionCard
        option={selection.lockedOption ?? option}
        statusLabel={isOpen && !option.active ? t('picker.discontinued') : undefined}
        isSelected={option.id === selection.optionId}
        onPress={isOpen ? () => chooseOption(option) : undefined}
      />
    );
  }

  function renderNotice(): ReactNode {
    const names = { builder: company.name, category: selection.category.name };
    if (!isOpen) {
      return <Notice tone="neutral" icon={Lock} message={t('picker.locked', names)} />;
    }
    if (!selection.unlockReason) {
      return null;
    }
    const title = t('picker.unlocked', names);
    return <Notice tone="warning" icon={LockOpen} title={title} message={selection.unlockReason} />;
  }

  const notice = renderNotice();
  return (
    <OptionGrid options={sortOptions(listOfferedOptions(selection, options))} renderOption={renderOption}>
      {(notice || children) && (
        <>
          {notice}
          {children}
        </>
      )}
    </OptionGrid>
  );
}
