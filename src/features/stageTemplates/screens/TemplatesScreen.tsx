import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReorderSheet } from '../../../shared/forms';
import { ActionSheet, Button, DetailHeader, EmptyState, ListScreen, Notice } from '../../../shared/ui';
import { CompanyScheduleRow } from '../../claims';
import { TemplateCard, type TemplateMenu } from '../components/TemplateCard';
import { useTemplatesScreen } from '../hooks/useTemplatesScreen';

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation('stageTemplates');
  const { activeTemplates, archivedTemplates, canEdit, reorderSheet, addTemplate, saveOrder } =
    useTemplatesScreen();
  const [menu, setMenu] = useState<TemplateMenu | null>(null);
  const activeCount = activeTemplates.length;
  const archivedCount = archivedTemplates.length;
  return (
    <ListScreen
      layout="cards"
      header={<DetailHeader title={t('list.title')} />}
      footer={canEdit && <Button label={t('list.add')} icon={Plus} onPress={addTemplate} />}
      sections={[
        {
          key: 'active',
          title: t('list.stages', { count: activeCount }),
          action: canEdit && activeCount > 1 && (
            <Button label={t('list.reorder')} variant="link" onPress={reorderSheet.open} />
          ),
          data: activeTemplates,
        },
        { key: 'archived', title: t('list.archived', { count: archivedCount }), data: archivedTemplates },
      ]}
      renderItem={template => (
        <TemplateCard
          template={template}
          position={activeTemplates.indexOf(template) + 1}
          canEdit={canEdit}
          onOpenMenu={setMenu}
        />
      )}
      emptyState={
        <EmptyState
          housePhase="frame"
          title={t('list.emptyTitle')}
          message={t(canEdit ? 'list.emptyMessage' : 'list.emptyReadOnlyMessage')}
        />
      }
    >
      {activeCount > 0 && (
        <Notice tone="neutral" message={t(canEdit ? 'list.explanation' : 'list.readOnly')} />
      )}
      {activeCount > 0 && <CompanyScheduleRow />}
      {activeCount === 0 && archivedCount > 0 && <Notice tone="warning" message={t('list.allArchived')} />}
      {menu && <ActionSheet {...menu} onClose={() => setMenu(null)} />}
      {reorderSheet.isOpen && (
        <ReorderSheet
          title={t('list.reorderTitle')}
          items={activeTemplates}
          onSave={saveOrder}
          onClose={reorderSheet.close}
        />
      )}
    </ListScreen>
  );
}
