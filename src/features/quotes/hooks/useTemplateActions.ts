import House from 'lucide-react-native/icons/house';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { useTranslation } from 'react-i18next';
import type { HouseTemplate } from '../../../shared/domain/records';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useRecords } from '../../../shared/sync';
import { type MenuAction, useConfirm } from '../../../shared/ui';
import { copyTemplate } from '../domain/quoteFields';
import { useBlankQuote } from './useBlankQuote';
import type { WorkingCopy } from './useWorkingCopy';

export interface TemplateActions {
  pickerSheet: Disclosure;
  saveSheet: Disclosure;
  menuActions: MenuAction[];
  applyTemplate(template: HouseTemplate): Promise<void>;
}

export function useTemplateActions({ fields, editFields }: WorkingCopy): TemplateActions {
  const { t } = useTranslation('quotes');
  const confirm = useConfirm();
  const blankQuote = useBlankQuote();
  const pickerSheet = useDisclosure();
  const saveSheet = useDisclosure();
  const hasTemplates = useRecords('houseTemplate').length > 0;
  const itemCount = fields.items.length;

  async function applyTemplate(template: HouseTemplate): Promise<void> {
    const warning = {
      title: t('template.replaceTitle', { name: template.name }),
      message: t('template.replaceMessage', { count: itemCount }),
      confirmLabel: t('template.replaceConfirm'),
      isDestructive: true,
    };
    if (itemCount === 0 || (await confirm(warning))) {
      editFields(copyTemplate(template, blankQuote));
    }
  }

  const menuActions = [
    ...(hasTemplates ? [{ label: t('template.use'), icon: House, onPress: pickerSheet.open }] : []),
    ...(itemCount > 0 ? [{ label: t('template.save'), icon: HousePlus, onPress: saveSheet.open }] : []),
  ];
  return { pickerSheet, saveSheet, menuActions, applyTemplate };
}
