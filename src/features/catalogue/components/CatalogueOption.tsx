import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColourOption } from '../../../shared/domain/records';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { ActionSheet, PendingPill } from '../../../shared/ui';
import { useOptionActions } from '../hooks/useOptionActions';
import { OptionCard } from './OptionCard';

export function CatalogueOption({ option, canEdit }: { option: ColourOption; canEdit: boolean }): ReactNode {
  const { t } = useTranslation('catalogue');
  const menu = useDisclosure();
  const actions = useOptionActions(option);
  return (
    <>
      <OptionCard
        option={option}
        statusLabel={option.active ? undefined : t('inactive')}
        onPress={canEdit ? menu.open : undefined}
      >
        <PendingPill recordId={option.id} />
      </OptionCard>
      {menu.isOpen && <ActionSheet title={option.name} actions={actions} onClose={menu.close} />}
    </>
  );
}
