import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton, TextField } from '../../../shared/forms';
import type { RouteParams } from '../../../shared/navigation';
import { DetailHeader } from '../../../shared/ui';
import { calculateSubtotal, LineItemList, TotalBanner } from '../../lineItems';
import { useTemplateEditor } from '../hooks/useTemplateEditor';
import { ItemsErrorNotice } from './ItemsErrorNotice';
import { SaveAsTemplateSheet } from './SaveAsTemplateSheet';
import { ScopeRow } from './ScopeRow';

export function TemplateEditor({ params }: { params: RouteParams['HouseTemplate'] }): ReactNode {
  const { t } = useTranslation('houseTemplates');
  const { form, items, scope, menuActions, copySheet, setItems, setScope } = useTemplateEditor(params);
  return (
    <>
      <LineItemList
        items={items}
        onChange={setItems}
        header={<DetailHeader title={t('editor.title')} menuActions={menuActions} />}
        footer={
          <>
            <ItemsErrorNotice form={form} />
            <TotalBanner total={calculateSubtotal(items)} />
            <SubmitButton form={form} label={t('editor.save')} />
          </>
        }
      >
        <TextField
          form={form}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <ScopeRow scope={scope} onChange={setScope} />
      </LineItemList>
      {copySheet.isOpen && <SaveAsTemplateSheet source={{ items, ...scope }} onClose={copySheet.close} />}
    </>
  );
}
