import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchMatcher, normalizeForSearch } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  EmptyState,
  ListScreen,
  NoMatchesState,
  SearchField,
  Text,
} from '../../../shared/ui';
import { TemplateRow } from '../components/TemplateRow';
import { useTemplateSummaries } from '../hooks/useTemplateSummaries';

export function HouseTemplatesScreen(): ReactNode {
  const { t } = useTranslation('houseTemplates');
  const navigation = useAppNavigation();
  const canEdit = usePermission('manageSales');
  const templates = useTemplateSummaries();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const hasTemplates = templates.length > 0;
  const addButton = canEdit && (
    <Button label={t('list.add')} icon={Plus} onPress={() => navigation.navigate('HouseTemplate', {})} />
  );
  const noTemplatesState = (
    <EmptyState
      housePhase="frame"
      title={t('list.emptyTitle')}
      message={t(canEdit ? 'list.emptyMessage' : 'list.emptyReadOnlyMessage')}
    >
      {addButton}
    </EmptyState>
  );
  return (
    <ListScreen
      header={<DetailHeader title={t('list.title')} />}
      footer={hasTemplates && addButton}
      sections={[
        { key: 'templates', data: templates.filter(({ name }) => matchesQuery(normalizeForSearch(name))) },
      ]}
      renderItem={template => (
        <TemplateRow
          template={template}
          onPress={() => navigation.navigate('HouseTemplate', { templateId: template.id })}
        />
      )}
      emptyState={hasTemplates ? <NoMatchesState /> : noTemplatesState}
      trailingContent={hasTemplates && canEdit && <Text variant="secondary">{t('list.hint')}</Text>}
    >
      {hasTemplates && (
        <SearchField placeholder={t('list.search')} initialValue={query} onChange={setQuery} />
      )}
    </ListScreen>
  );
}
