import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReorderSheet } from '../../../shared/forms';
import {
  Button,
  DetailHeader,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  ListScreen,
  Notice,
} from '../../../shared/ui';
import { CategoryCard } from '../components/CategoryCard';
import { DeadlineSheet } from '../components/DeadlineSheet';
import { useCatalogueScreen } from '../hooks/useCatalogueScreen';

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation(['catalogue', 'imports']);
  const {
    categories,
    deadlineDays,
    canEdit,
    deadlineSheet,
    reorderSheet,
    addCategory,
    importOptions,
    saveOrder,
  } = useCatalogueScreen();
  const importAction = { label: t('imports:open'), icon: FileUp, onPress: importOptions };
  const reorderButton = canEdit && categories.length > 1 && (
    <Button label={t('list.reorder')} variant="link" onPress={reorderSheet.open} />
  );
  return (
    <ListScreen
      layout="cards"
      header={<DetailHeader title={t('list.title')} menuActions={canEdit ? [importAction] : []} />}
      footer={canEdit && <Button label={t('list.add')} icon={Plus} onPress={addCategory} />}
      sections={[
        {
          key: 'categories',
          title: t('list.categories', { count: categories.length }),
          action: reorderButton,
          data: categories,
        },
      ]}
      renderItem={category => <CategoryCard category={category} />}
      emptyState={
        <EmptyState
          icon={SwatchBook}
          title={t('list.emptyTitle')}
          message={t(canEdit ? 'list.emptyMessage' : 'list.emptyReadOnlyMessage')}
        >
          {canEdit && <Button {...importAction} variant="secondary" />}
        </EmptyState>
      }
    >
      {!canEdit && <Notice tone="neutral" message={t('list.readOnly')} />}
      <ListGroup>
        <ListRow
          title={t('deadline.title')}
          subtitle={t('deadline.summary', { count: deadlineDays })}
          leading={<IconTile icon={CalendarClock} />}
          onPress={canEdit ? deadlineSheet.open : undefined}
        />
      </ListGroup>
      {deadlineSheet.isOpen && <DeadlineSheet onClose={deadlineSheet.close} />}
      {reorderSheet.isOpen && (
        <ReorderSheet
          title={t('list.reorderTitle')}
          items={categories}
          onSave={saveOrder}
          onClose={reorderSheet.close}
        />
      )}
    </ListScreen>
  );
}
